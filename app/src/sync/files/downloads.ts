import type { Id } from '@hvac/core/records/common';
import { concatBytes } from '@noble/hashes/utils.js';
import { call, type Api } from '../../api/client';
import { NoSignal } from '../../api/failures';

/** Long enough that the round trip between two pieces costs little. */
const PIECE_MS = 8_000;
/** What has come of this many files is kept in memory until they are asked for again. */
const MOST_UNFINISHED = 8;

/** Fetches sealed files in pieces sized to the link, so that a cut loses one piece and not the file. */
export class Downloads {
  private readonly unfinished = new Map<Id, Uint8Array[]>();

  constructor(private readonly api: Api) {}

  async fetch(id: Id): Promise<Uint8Array> {
    const pieces = this.unfinished.get(id) ?? [];
    this.unfinished.delete(id);
    for (;;) {
      const held = pieces.length;
      try {
        return await this.finish(id, pieces);
      } catch (error) {
        if (!(error instanceof NoSignal) || pieces.length === 0) throw error;
        if (pieces.length > held) continue;
        this.unfinished.set(id, pieces);
        for (const old of [...this.unfinished.keys()].slice(0, -MOST_UNFINISHED)) this.unfinished.delete(old);
        throw error;
      }
    }
  }

  private async finish(id: Id, pieces: Uint8Array[]): Promise<Uint8Array> {
    for (;;) {
      const start = pieces.reduce((sum, { length }) => sum + length, 0);
      const bytes = this.api.link.fit('down', PIECE_MS);
      const piece = await call(this.api, 'GET /media/:key', { params: { key: id }, query: { start, bytes } });
      pieces.push(piece);
      if (piece.length !== bytes) return concatBytes(...pieces);
    }
  }
}

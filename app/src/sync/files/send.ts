import type { UploadQuery } from '@hvac/core/protocol/account';
import { without, type Span } from '@hvac/core/protocol/spans';
import { bytesToHex } from '@noble/hashes/utils.js';
import { call, type Api } from '../../api/client';
import { isRefusal, NoSignal } from '../../api/failures';

/** How long a piece should take. Little is lost with one, and records never wait long behind it. */
const PIECE_MS = 5_000;
/** The next sets off while the last awaits its answer, so that the link does not idle for a round trip. */
const AT_ONCE = 2;
/** The most is within a common proxy's default limit. */
const PIECE = { least: 4_000, afterFailure: 16_000, most: 1_000_000 } as const;
const RECOVERY = 1.25;
/** Times that a server may say that it lacks bytes which it had answered for. */
const REPEATS = 2;

/** Lowered when a piece is refused or cut, since something on the way may have a limit of its own. */
const ceilings = new WeakMap<Api, number>();

/** The most bytes that are now sent in one request. */
export function pieceBytes(api: Api): number {
  return Math.floor(Math.min(Math.max(PIECE.least, api.link.fit('up', PIECE_MS)), ceilings.get(api) ?? PIECE.most));
}

/** Resolves after that long or when `early` does, and leaves no timer behind. */
async function pause(ms: number, early: Promise<unknown>): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  await Promise.race([early, new Promise((resolve) => (timer = setTimeout(resolve, ms)))]);
  clearTimeout(timer);
}

class Sending {
  /** As far as is known. */
  private missing: Span[];
  private lastHeard: Span[] = [];
  private stored = false;
  private readonly flying = new Map<Span, Promise<void>>();
  private failure: unknown;
  /** A piece has arrived since the last failure, or the next will be smaller: either is worth a try at once. */
  private hopeful = false;

  constructor(
    private readonly api: Api,
    private readonly query: UploadQuery,
    private readonly sealed: Uint8Array,
  ) {
    this.missing = [[0, sealed.length]];
  }

  async run(resuming: boolean): Promise<void> {
    // The answer to any piece says what the server lacks.
    if (resuming) this.heard(await this.send([0, 1]));
    for (let repeats = 0; !this.stored;) {
      const [next] = without(this.missing, [...this.flying.keys()]);
      if (next && !this.failure && this.flying.size < AT_ONCE) {
        this.launch([next[0], Math.min(next[1], next[0] + pieceBytes(this.api))]);
        await pause(PIECE_MS / AT_ONCE, this.untilIdle());
      } else if (this.flying.size > 0) await Promise.race(this.flying.values());
      else if (this.failure) {
        if (!this.hopeful) throw this.failure;
        [this.failure, this.hopeful] = [undefined, false];
      } else if (repeats++ < REPEATS) this.missing = this.lastHeard;
      else throw new NoSignal();
    }
    await this.untilIdle();
  }

  private untilIdle(): Promise<unknown> {
    return Promise.all(this.flying.values());
  }

  private launch(span: Span): void {
    const { api } = this;
    const bytes = span[1] - span[0];
    const flight = this.send(span).then(
      (missing) => {
        ceilings.set(api, Math.min(PIECE.most, Math.max(ceilings.get(api) ?? PIECE.most, bytes * RECOVERY)));
        this.missing = without(this.missing, [span]);
        this.heard(missing);
        this.hopeful ||= !this.failure;
      },
      (error: unknown) => {
        const tooLarge = isRefusal(error, 'tooLarge');
        const ceiling = Math.max(tooLarge ? PIECE.least : PIECE.afterFailure, bytes / 4);
        ceilings.set(api, ceiling);
        this.failure = error;
        this.hopeful = (tooLarge || error instanceof NoSignal) && (this.hopeful || (tooLarge && ceiling < bytes));
      },
    );
    this.flying.set(
      span,
      flight.finally(() => this.flying.delete(span)),
    );
  }

  /** Answers can overtake each other, so one only ever narrows what is missing. */
  private heard(missing: Span[]): void {
    this.missing = without(this.missing, without([[0, this.sealed.length]], missing));
    this.lastHeard = missing;
    this.stored ||= missing.length === 0;
  }

  private async send([start, end]: Span): Promise<Span[]> {
    const { api, query, sealed } = this;
    if (end - start === sealed.length) return call(api, 'POST /media', { query, body: sealed }).then(() => []);
    // The tag that ends sealed bytes is theirs alone.
    const piece = { ...query, size: sealed.length, start, upload: bytesToHex(sealed.subarray(-16)) };
    return (await call(api, 'POST /media/pieces', { query: piece, body: sealed.subarray(start, end) })).missing;
  }
}

/**
 * Uploads sealed bytes: whole if the link would carry them in a few seconds, and otherwise in pieces. It carries on through
 * failures while it is getting somewhere. `resuming` says that the server may have some of these very bytes.
 */
export function sendFile(api: Api, query: UploadQuery, sealed: Uint8Array, resuming: boolean = false): Promise<void> {
  return new Sending(api, query, sealed).run(resuming);
}

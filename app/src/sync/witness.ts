import { NO_STAMP, STAMP_HEADER, type Stamp } from '@hvac/core/protocol/stamps';
import { readCursor } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';
import type { Issue } from '@hvac/core/records/kinds';
import type { AxiosResponseTransformer } from 'axios';
import type { Api } from '../api/client';
import type { Transaction } from '../data/transaction';
import type { Reader } from '../data/types';

const SETTING = 'sync.stamp';

/** What a device that has no stamp yet shows instead. */
async function lastReceipt(reader: Reader): Promise<string> {
  const [last] = await reader.query<{ id: Id; op: Id; issue: string }>(
    'SELECT id, op, issue FROM accepted WHERE issue IS NOT NULL ORDER BY seq DESC LIMIT 1',
  );
  if (!last) return NO_STAMP;
  const { number, issuedAt, receipt } = JSON.parse(last.issue) as Issue;
  const text = [NO_STAMP, last.id, last.op, number, issuedAt, receipt].join(' ');
  // It came from a server or a saved copy, and must be fit for a header.
  return /^[ -~]{1,300}$/.test(text) ? text : NO_STAMP;
}

/** Keeps the server's latest stamp and shows it on every request, so that a server which went back in time finds out. */
export class Witness {
  private constructor(public shown: string) {}

  static async open(reader: Reader, api: Api): Promise<Witness> {
    const witness = new Witness((await reader.setting<Stamp>(SETTING)) ?? (await lastReceipt(reader)));
    const hear: AxiosResponseTransformer = (data: unknown, headers) => {
      witness.note(headers[STAMP_HEADER] as Stamp | undefined);
      return data;
    };
    api.interceptors.request.use(
      (request) => {
        request.headers.set(STAMP_HEADER, witness.shown);
        return Object.assign(request, { transformResponse: [request.transformResponse ?? [], hear].flat() });
      },
      null,
      { synchronous: true },
    );
    return witness;
  }

  /** Replies and frames can overtake each other. */
  note(stamp: Stamp | undefined): void {
    if (!stamp) return;
    const [held, given] = [readCursor(this.shown), readCursor(stamp)];
    if (given.epoch !== held.epoch || given.position >= held.position) this.shown = stamp;
  }

  /** With whatever came from the server, so that the stored stamp covers all that is stored. */
  async save(tx: Transaction): Promise<void> {
    if (!this.shown.startsWith(NO_STAMP)) await tx.remember(SETTING, this.shown);
  }
}

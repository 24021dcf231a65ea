import { runningTimers, type RunningTimer } from '@hvac/core/certificates/stages/timers';
import type { Id } from '@hvac/core/records/common';
import { deleteRows, insertRows } from '../rows';
import type { Projection, Reader } from '../types';

export interface TimerRow extends RunningTimer {
  certificateId: Id;
  customer: string;
}

/** The standing tests and vacuum holds that are running on drafts. */
export const timersProjection: Projection = {
  name: 'timers',
  version: 1,
  kinds: ['certificate'],
  tables: ['timers'],
  schema: 'CREATE TABLE timers (certificateId TEXT, at TEXT, title TEXT, memberId TEXT, endsAt TEXT, customer TEXT);',

  async apply(sql, written, removed) {
    const rows = written.flatMap(({ kind, id, body }): TimerRow[] =>
      kind === 'certificate'
        ? runningTimers(body).map((timer) => ({ ...timer, certificateId: id, customer: body.customer.name }))
        : [],
    );
    const touched = [...written, ...removed].map(({ id }) => id);
    await deleteRows(sql, 'timers', 'certificateId', touched);
    await insertRows(sql, 'timers', rows);
  },
};

/** Soonest first. */
export function timersStartedBy(reader: Reader, memberId: Id): Promise<TimerRow[]> {
  return reader.query('SELECT * FROM timers WHERE memberId = ? ORDER BY endsAt, at', [memberId]);
}

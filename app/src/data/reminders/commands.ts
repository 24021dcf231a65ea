import { localDate } from '@hvac/core/dates/dates';
import type { Id, Instant, IsoDate } from '@hvac/core/records/common';
import type { Unit } from '@hvac/core/customers/records';
import { bookableDate, snoozedUntil, type SnoozeSpan } from '@hvac/core/reminders/dueDates';
import type { DueUnit } from '@hvac/core/reminders/dueUnit';
import { getSurvivor } from '../customers/survivors';
import { RecordGone } from '../errors';
import type { Records } from '../types';
import { dueUnitsById } from './queries';
import { issuedVisits } from './units';

/** Works from the dates as they are when it commits, not as a screen last showed them. */
function change(
  records: Records,
  ids: readonly Id[],
  now: Date,
  fields: (due: DueUnit, at: Instant) => Partial<Unit>,
): Promise<void> {
  return records.transaction(async (writer) => {
    // It comes after the visits that this device knows of, even if a colleague's clock is ahead.
    const finished = (await issuedVisits(writer.query, ids)).map(({ finishedAt }) => Date.parse(finishedAt) + 1);
    const at = new Date(Math.max(now.getTime(), ...finished));
    for (const due of await dueUnitsById(writer, ids))
      await writer.patch('unit', due.id, fields(due, at.toISOString()));
  });
}

/** Null takes the booking off. */
export function book(records: Records, ids: readonly Id[], bookedFor: IsoDate | null, now: Date): Promise<void> {
  return change(records, ids, now, (due, at) => {
    const dueOn = bookableDate(due);
    return { booking: bookedFor && dueOn ? { dueOn, bookedFor, at } : null };
  });
}

/** Puts each service back. Null undoes it. */
export function snooze(records: Records, ids: readonly Id[], span: SnoozeSpan | null, now: Date): Promise<void> {
  return change(records, ids, now, ({ serviceOn, snoozedFrom }) => ({
    snooze:
      span && serviceOn
        ? { dueOn: snoozedFrom ?? serviceOn, until: snoozedUntil(serviceOn, span, localDate(now)) }
        : null,
  }));
}

export function stopReminding(records: Records, ids: readonly Id[], reason: string, now: Date): Promise<void> {
  return change(records, ids, now, (_, at) => ({ retired: { on: localDate(now), reason, at } }));
}

export function resumeReminding(records: Records, id: Id): Promise<void> {
  return records.patch('unit', id, { retired: null });
}

/** Null takes the mark off. */
export function registerWarranty(
  records: Records,
  ids: readonly Id[],
  reference: string | null,
  now: Date,
): Promise<void> {
  return records.transaction(async (writer) => {
    for (const id of ids) {
      const unit = await getSurvivor(writer, 'unit', id);
      if (!unit) throw new RecordGone();
      const on = unit.body.warrantyRegistered?.on ?? localDate(now);
      await writer.patch('unit', unit.id, { warrantyRegistered: reference === null ? null : { reference, on } });
    }
  });
}

import { daysAfter } from '@hvac/core/dates/dates';
import type { Id, IsoDate } from '@hvac/core/records/common';
import type { Unit } from '@hvac/core/customers/records';
import { bookableDate } from '@hvac/core/reminders/dueDates';
import type { DueUnit } from '@hvac/core/reminders/dueUnit';
import type { Records } from '../types';
import { dueUnitsById } from './queries';

/** Works from the dates as they are when it commits, not as a screen last showed them. */
function change(records: Records, ids: readonly Id[], fields: (due: DueUnit) => Partial<Unit>): Promise<void> {
  return records.transaction(async (writer) => {
    for (const due of await dueUnitsById(writer, ids)) await writer.patch('unit', due.id, fields(due));
  });
}

/** Null takes the booking off. */
export function book(records: Records, ids: readonly Id[], bookedFor: IsoDate | null): Promise<void> {
  return change(records, ids, (due) => {
    const dueOn = bookableDate(due);
    return { booking: bookedFor && dueOn ? { dueOn, bookedFor } : null };
  });
}

/** Puts each service back by that many days from its date, or from today if it is late. Null undoes it. */
export function snooze(records: Records, ids: readonly Id[], days: number | null, today: IsoDate): Promise<void> {
  return change(records, ids, ({ serviceOn, snoozedFrom }) => ({
    snooze:
      days && serviceOn
        ? { dueOn: snoozedFrom ?? serviceOn, until: daysAfter(serviceOn > today ? serviceOn : today, days) }
        : null,
  }));
}

export function stopReminding(records: Records, ids: readonly Id[], reason: string, today: IsoDate): Promise<void> {
  return change(records, ids, () => ({ retired: { on: today, reason } }));
}

export function resumeReminding(records: Records, id: Id): Promise<void> {
  return records.patch('unit', id, { retired: null });
}

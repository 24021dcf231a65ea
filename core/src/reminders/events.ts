import { formatDate } from '../dates/dates';
import type { Id, Instant, IsoDate } from '../records/common';
import type { Job } from '../jobs/records';
import { nextVisitOn } from './dueDates';
import type { DueUnit } from './dueUnit';
import { alertsOf, dutiesByDay, dutyNames, mayBeExempt } from './duties';
import { dayOf } from './periods';
import { oneLine, unitDetail, unitName } from './wording';

const JOB_MS = 60 * 60_000;

export interface CalendarEvent {
  /** Stays the same when the date moves. Letters, digits and hyphens. */
  key: string;
  title: string;
  location: string;
  notes: string;
  when: { day: IsoDate } | { start: Instant; end: Instant };
}

const lines = (...parts: (string | false | null)[]): string => parts.filter(Boolean).join('\n');

/** One for each day on which the unit is due for something. */
export function dueEvents(due: DueUnit, today: IsoDate): CalendarEvent[] {
  return dutiesByDay(due).map((duties) => ({
    key: `${duties[0].kind}-${due.id}`,
    title: `${dutyNames(duties)} due: ${due.customer.name}`,
    location: oneLine(due.address),
    notes: lines(
      unitName(due.unit),
      unitDetail(due.unit),
      due.customer.phone,
      ...alertsOf(due),
      duties.some(({ legal }) => legal) && !mayBeExempt(due) && 'Legal deadline under the F-Gas regulations.',
      duties[0].kind !== 'warranty' &&
        duties[0].on === nextVisitOn(due) &&
        due.bookedFor &&
        `Booked for ${formatDate(due.bookedFor)}.`,
    ),
    when: { day: dayOf(duties[0].on, today) },
  }));
}

export function jobEvents(id: Id, job: Job, customer: DueUnit['customer'] | undefined): CalendarEvent[] {
  if (!job.scheduledAt) return [];
  const end = new Date(Date.parse(job.scheduledAt) + JOB_MS).toISOString();
  return [
    {
      key: `job-${id}`,
      title: customer ? `${job.title}: ${customer.name}` : job.title,
      location: '',
      notes: lines(job.notes, customer?.phone ?? null),
      when: { start: job.scheduledAt, end },
    },
  ];
}

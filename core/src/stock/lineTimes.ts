import type { Certificate } from '../certificates/records';
import { daysAfter, localMoment } from '../dates/dates';
import type { Id, Instant, IsoDate } from '../records/common';

/* When gas or a part moved: on the day that is given for it, and within that day when it was entered. */

export const startOf = (day: IsoDate): Instant => localMoment(day).toISOString();
export const shifted = (at: Instant, ms: number): Instant => new Date(Date.parse(at) + ms).toISOString();

/** Paperwork done after the day is dated to the end of that day. */
export function notAfter(day: IsoDate | null, at: Instant): Instant {
  const end = day && shifted(startOf(daysAfter(day, 1)), -1);
  return end && end < at ? end : at;
}

interface Line {
  at: Instant | null;
}

export function lineTime(line: Line, { visitDate, updatedAt }: Certificate): Instant {
  return notAfter(visitDate, line.at ?? updatedAt);
}

/** Dates each line the first time that it moves stock. One that was prepared before the visit is dated again on the day. */
export function stampLines(certificate: Certificate, now: Instant): Certificate {
  const { gasLines, parts, visitDate } = certificate;
  const early = (at: Instant): boolean => visitDate !== null && at < startOf(visitDate);
  function stamped<L extends Line>(lines: L[], moves: (line: L) => Id | number | null): L[] {
    const due = (line: L): boolean => Boolean(moves(line)) && (!line.at || (early(line.at) && !early(now)));
    return lines.some(due) ? lines.map((line) => (due(line) ? { ...line, at: now } : line)) : lines;
  }
  return {
    ...certificate,
    gasLines: stamped(gasLines, ({ cylinderId, grams }) => cylinderId && grams),
    parts: stamped(parts, ({ stockItemId, qty }) => stockItemId && qty),
  };
}

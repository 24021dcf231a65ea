import type { Certificate, GasLine } from '../certificates/records';
import { chargingOf } from '../certificates/stages/stages';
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

type Line = Pick<GasLine, 'at'> & Partial<Pick<GasLine, 'direction' | 'reason'>>;

export function lineTime(line: Line, certificate: Certificate): Instant {
  const at = line.at ?? certificate.updatedAt;
  const charged = chargingOf(certificate, line)?.doneOn;
  if (!charged) return notAfter(certificate.visitDate, at);
  return at < startOf(charged) ? startOf(charged) : notAfter(charged, at);
}

/** Dates each line the first time that it moves stock. One that was prepared before its day is dated again on the day. */
export function stampLines(certificate: Certificate, now: Instant): Certificate {
  const { gasLines, parts, visitDate } = certificate;
  function early(line: Line, at: Instant): boolean {
    const day = chargingOf(certificate, line)?.doneOn ?? visitDate;
    return day !== null && at < startOf(day);
  }
  function stamped<L extends Line>(lines: L[], moves: (line: L) => Id | number | null): L[] {
    const due = (line: L): boolean => Boolean(moves(line)) && (!line.at || (early(line, line.at) && !early(line, now)));
    return lines.some(due) ? lines.map((line) => (due(line) ? { ...line, at: now } : line)) : lines;
  }
  return {
    ...certificate,
    gasLines: stamped(gasLines, ({ cylinderId, grams }) => cylinderId && grams),
    parts: stamped(parts, ({ stockItemId, qty }) => stockItemId && qty),
  };
}

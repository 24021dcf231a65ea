import { formatDate, localDate } from '../dates/dates';
import type { Instant, IsoDate } from '../records/common';
import type { KnownProblems } from './problems';
import type { Certificate } from './records';
import { CertificateRefusal } from './transitions';

/** A certificate says what happened, so its visit cannot be still to come. */
export function futureVisitProblems(visitDate: IsoDate | null, today: IsoDate): KnownProblems {
  return visitDate && visitDate > today ? { visitDate: `Cannot be in the future. Today is ${formatDate(today)}` } : {};
}

export function requireVisitMade({ visitDate }: Pick<Certificate, 'visitDate'>, now: Instant): void {
  const problem = futureVisitProblems(visitDate, localDate(new Date(now))).visitDate;
  if (problem) throw new CertificateRefusal(`Visit date: ${problem}.`);
}

import { formatDate, localDate } from '../dates/dates';
import type { Instant, IsoDate } from '../records/common';
import type { Path } from './paths';
import { problemsOf, type KnownProblems } from './problems';
import type { Certificate } from './records';
import { timedTests } from './stages/timers';
import { CertificateRefusal } from './transitions';

function workDays(certificate: Certificate): [Path, IsoDate | null][] {
  const { first, second, finalOn } = certificate.vacuum.pulls;
  const dayOf = (at: Instant | null): IsoDate | null => at && localDate(new Date(at));
  return [
    ['visitDate', certificate.visitDate],
    ['vacuum.pulls.first.on', first.on],
    ['vacuum.pulls.second.on', second.on],
    ['vacuum.pulls.finalOn', finalOn],
    ...timedTests(certificate).flatMap(({ at, startedAt, endedAt }): [Path, IsoDate | null][] => [
      [`${at}.startedAt`, dayOf(startedAt)],
      [`${at}.endedAt`, dayOf(endedAt)],
    ]),
  ];
}

/** A certificate says what happened, so neither its visit nor any of its tests can be still to come. */
export function futureVisitProblems(certificate: Certificate, today: IsoDate): KnownProblems {
  const toCome = workDays(certificate).filter(([, day]) => day !== null && day > today);
  return Object.fromEntries(toCome.map(([path]) => [path, `Cannot be in the future. Today is ${formatDate(today)}`]));
}

/** Only what its engineer can see counts, and with `within`, only the paths that start so. */
export function requireVisitMade(certificate: Certificate, now: Instant, within: string = ''): void {
  const known = futureVisitProblems(certificate, localDate(new Date(now)));
  const problem = problemsOf(certificate, known).find(({ path }) => path in known && path.startsWith(within));
  if (problem) throw new CertificateRefusal(`${problem.name}: ${problem.message}.`);
}

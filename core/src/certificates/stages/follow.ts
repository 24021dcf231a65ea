import { valueAt, withStored } from '../paths';
import type { Certificate } from '../records';
import { dropOf, minutesOf, runsOf } from './runs';
import { minutesPath, timedTests } from './timers';

/** The end pressure gives the drop, and the times give the duration. */
export function followTests(before: Certificate, after: Certificate): Certificate {
  if (before.pressure === after.pressure && before.vacuum === after.vacuum) return after;
  let next = after;
  const earlier = runsOf(before.pressure);
  for (const { at, run } of runsOf(after.pressure)) {
    const was = earlier.find((each) => each.at === at)?.run;
    if (!was) continue;
    const drop = dropOf(run);
    // Deleting the end pressure a digit at a time must not leave behind the drop that its first digit gave.
    const stale = run.dropBar === dropOf(was);
    if (drop !== dropOf(was) && (drop !== null || stale)) next = withStored(next, `${at}.dropBar`, drop);
  }
  for (const { at, ...times } of timedTests(after)) {
    const minutes = minutesOf(times);
    const was = minutesOf({ startedAt: valueAt(before, `${at}.startedAt`), endedAt: valueAt(before, `${at}.endedAt`) });
    if (minutes !== null && minutes >= 0 && minutes !== was) next = withStored(next, minutesPath(at), minutes);
  }
  return next;
}

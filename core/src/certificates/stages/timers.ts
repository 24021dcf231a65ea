import type { Id, Instant } from '../../records/common';
import { withStored } from '../paths';
import type { Certificate, PressureRun } from '../records';
import { hasOutcome, runsOf, type RunPath } from './runs';

/* A timer holds only who started it and how long they meant it to run. The test's own start and end are what is recorded. */

export type TimedPath = RunPath | 'vacuum';

export interface TimedTest extends Pick<PressureRun, 'startedAt' | 'endedAt' | 'timer'> {
  at: TimedPath;
  title: string;
  minutes: number | null;
  isOver: boolean;
}

export interface RunningTimer {
  at: TimedPath;
  title: string;
  memberId: Id;
  endsAt: Instant;
}

export const minutesPath = (at: TimedPath): `${RunPath}.durationMin` | 'vacuum.holdMin' =>
  at === 'vacuum' ? 'vacuum.holdMin' : `${at}.durationMin`;

/** The test whose duration is at that path, if any. */
export function timedBy(path: string): TimedPath | null {
  if (path === 'vacuum.holdMin') return 'vacuum';
  return (/^(pressure\..+)\.durationMin$/.exec(path)?.[1] as RunPath | undefined) ?? null;
}

export function timedTests({ type, pressure, vacuum }: Certificate): TimedTest[] {
  if (type === 'serviceQuick') return [];
  const tests = (pressure.performed ? runsOf(pressure) : []).map(({ at, title, run }): TimedTest => {
    return { ...run, at, title, minutes: run.durationMin, isOver: hasOutcome(run) };
  });
  if (!vacuum.performed) return tests;
  const isOver = vacuum.riseMicrons !== null || vacuum.passed !== null;
  return [...tests, { ...vacuum, at: 'vacuum', title: 'Vacuum hold', minutes: vacuum.holdMin, isOver }];
}

/** A test that has an end or a duration is over, however it came by them. */
export function timerOf({ at, title, timer, startedAt, endedAt, minutes }: TimedTest): RunningTimer | null {
  if (!timer || !startedAt || endedAt || minutes !== null) return null;
  const endsAt = new Date(Date.parse(startedAt) + timer.minutes * 60_000).toISOString();
  return { at, title, memberId: timer.memberId, endsAt };
}

export const runningTimers = (certificate: Certificate): RunningTimer[] =>
  certificate.status === 'draft' ? timedTests(certificate).flatMap((test) => timerOf(test) ?? []) : [];

/** Any duration that was typed beforehand was a plan, so it goes. */
export function startTimer(draft: Certificate, at: TimedPath, timer: PressureRun['timer'], now: Instant): Certificate {
  const started = withStored(withStored(draft, `${at}.startedAt`, now), `${at}.endedAt`, null);
  return withStored(withStored(started, `${at}.timer`, timer), minutesPath(at), null);
}

/** The duration then follows from the two times. */
export const finishTimer = (draft: Certificate, at: TimedPath, now: Instant): Certificate =>
  withStored(withStored(draft, `${at}.timer`, null), `${at}.endedAt`, now);

export const cancelTimer = (draft: Certificate, at: TimedPath): Certificate =>
  withStored(withStored(draft, `${at}.timer`, null), `${at}.startedAt`, null);

/** "45 min", "24 h", "1 h 30 min" */
export function lengthText(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours && `${hours} h`, rest && `${rest} min`].filter(Boolean).join(' ');
}

/** Null once the time is up. */
export function timeLeft(endsAt: Instant, now: Date): string | null {
  const minutes = Math.ceil((Date.parse(endsAt) - now.getTime()) / 60_000);
  return minutes > 0 ? `${lengthText(minutes)} left` : null;
}

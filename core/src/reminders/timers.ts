import type { Id, Instant } from '../records/common';
import { WINDOW } from './plan';

/** It shows on the lock screen, so it names nobody. */
export interface TimerNotification {
  /** The draft's id, a space, and the test's place in it. */
  key: string;
  at: Instant;
  title: string;
  body: string;
}

/** The phone's pending notifications of tests. Scheduling a key again replaces it. */
export interface TimerScheduler {
  pending(): Promise<string[]>;
  schedule(notification: TimerNotification): Promise<void>;
  cancel(key: string): Promise<void>;
}

export interface TimerDue {
  certificateId: Id;
  at: string;
  title: string;
  endsAt: Instant;
}

/** The places that due visits leave free. */
const SPARE = 3;
const MOST = 20;

/** How many days of due visits fit beside that many timers. */
export const windowBeside = (timers: number): number => WINDOW - Math.max(0, Math.min(timers, MOST) - SPARE);

export const draftOfTimer = (key: string): Id => key.split(' ')[0] ?? '';

/** Makes the phone's list match `timers`, which come soonest first. The phone fires by its own clock, `aheadMs` ahead of `now`. */
export async function refillTimers(
  scheduler: TimerScheduler,
  timers: readonly TimerDue[],
  now: Date,
  aheadMs: number,
): Promise<void> {
  const keyOf = ({ certificateId, at }: TimerDue): string => `${certificateId} ${at}`;
  const coming = timers.filter(({ endsAt }) => new Date(endsAt) > now);
  // Android may deliver late, so one that is up is left to arrive.
  const kept = new Set(timers.filter((timer) => !coming.slice(MOST).includes(timer)).map(keyOf));
  for (const key of await scheduler.pending()) if (!kept.has(key)) await scheduler.cancel(key);
  for (const timer of coming.slice(0, MOST)) {
    await scheduler.schedule({
      key: keyOf(timer),
      at: new Date(Date.parse(timer.endsAt) + aheadMs).toISOString(),
      title: `${timer.title}: time is up`,
      body: 'Read the gauge, then tap to finish the test.',
    });
  }
}

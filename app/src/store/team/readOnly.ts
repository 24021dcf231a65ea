import { trialDaysLeft } from '@hvac/core/team/plans';
import { useSyncExternalStore } from 'react';
import { getClient } from '../client';

const CHECK_MS = 60_000;

/** A trial can end with no word from the server, so the clock is watched as well as the standing. */
function watchTrial(listener: () => void): () => void {
  const { standing, clock } = getClient();
  const stops = [standing.subscribe(listener), clock.subscribe(listener)];
  const timer = setInterval(listener, CHECK_MS);
  return () => {
    for (const stop of stops) stop();
    clearInterval(timer);
  };
}

/** True after the trial or with no session, when records can be read and exported but not changed. */
export function useReadOnly(): boolean {
  return useSyncExternalStore(watchTrial, getClient().isReadOnly);
}

/** Null on a paid plan. */
export function useTrialDaysLeft(): number | null {
  const { standing, clock } = getClient();
  return useSyncExternalStore(watchTrial, () => trialDaysLeft(standing.getState(), clock.now()));
}

import { daysAfter, localDate, localMoment } from '@hvac/core/dates/dates';
import type { IsoDate } from '@hvac/core/records/common';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getClient } from './client';

export function today(): IsoDate {
  return localDate(getClient().clock.now());
}

/** Calls when the app comes to the front, when the server corrects the time, and at midnight. */
export function onWake(listener: () => void): () => void {
  const { clock } = getClient();
  let timer: ReturnType<typeof setTimeout>;
  function awaitMidnight(): void {
    const now = clock.now();
    timer = setTimeout(
      () => {
        awaitMidnight();
        listener();
      },
      localMoment(daysAfter(localDate(now), 1)).getTime() - now.getTime(),
    );
  }
  awaitMidnight();
  const appState = AppState.addEventListener('change', (state) => state === 'active' && listener());
  const stopClock = clock.subscribe(() => {
    clearTimeout(timer);
    awaitMidnight();
    listener();
  });
  return () => {
    stopClock();
    clearTimeout(timer);
    appState.remove();
  };
}

export function useToday(): IsoDate {
  return useSyncExternalStore(onWake, today);
}

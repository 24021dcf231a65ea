import { useEffect } from 'react';
import { onDemand } from '../onDemand';
import { watchChancesToSync } from '../platform/connectivity';
import type { Taps } from '../platform/notifications';
import { getClient } from './client';
import { showError } from './feedback';

export const loadBackgroundWork = onDemand(() => import('./backgroundWork'));

const AFTER_FIRST_SCREEN_MS = 250;

/** Runs the work that goes on while an account is open. `taps` answer a tapped reminder. */
export function useServices(taps: Taps): void {
  useEffect(() => {
    const client = getClient();
    if (client.detached) return;
    let open = true;
    let stopWork: (() => void) | undefined;
    async function start(): Promise<void> {
      const { startBackgroundWork } = await loadBackgroundWork();
      if (open) stopWork ??= startBackgroundWork(client, taps);
    }
    const timer = setTimeout(() => start().catch(showError), AFTER_FIRST_SCREEN_MS);
    const stopWatching = watchChancesToSync((signalChanged) => {
      void (signalChanged ? client.sync.reconnect() : client.sync.run());
      // In case its code could not be fetched before, which has been reported.
      start().catch(() => undefined);
    });
    return () => {
      open = false;
      clearTimeout(timer);
      stopWatching();
      stopWork?.();
    };
  }, [taps]);
}

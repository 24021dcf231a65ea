import { useEffect } from 'react';
import type { Client } from '../sync/types';
import { getClient } from './client';
import { showError } from './feedback';
import { syncOnReturn } from './syncing';

/** Work that goes on while an account is open. Returns the function that stops it. */
export type Service = (client: Client) => () => void;

const services: readonly (() => Promise<{ default: Service }>)[] = [
  () => import('./team/firstLogo'),
  () => import('./account/keyService'),
  () => import('./reminders/service'),
  () => import('./certificates/unsavedDrafts'),
];

const AFTER_FIRST_SCREEN_MS = 250;

export function useServices(): void {
  useEffect(() => {
    const client = getClient();
    const stops = [syncOnReturn(client)];
    let open = true;
    const timer = setTimeout(() => {
      for (const load of services) {
        load()
          .then(({ default: start }) => open && stops.push(start(client)))
          .catch(showError);
      }
    }, AFTER_FIRST_SCREEN_MS);
    return () => {
      open = false;
      clearTimeout(timer);
      for (const stop of stops) stop();
    };
  }, []);
}

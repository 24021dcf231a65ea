import { AppState } from 'react-native';
import { call } from '../api/client';
import type { Client } from '../sync/types';

const CHECK_MS = 5000;

/** An open socket needs no requests, so the server is asked the time whenever the device's clock jumps. */
export function keepClockTrue({ api, clock }: Client): () => void {
  function check(): void {
    // With no signal, the first request after it returns will tell.
    if (clock.jumped()) call(api, 'GET /account').catch(() => undefined);
  }
  const timer = setInterval(check, CHECK_MS);
  const appState = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

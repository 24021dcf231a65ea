import type * as Phone from './connectivity';

// In Chromium netinfo listens to `navigator.connection` alone, which can stay silent when the page comes online.
export const watchChancesToSync: typeof Phone.watchChancesToSync = (listener) => {
  const watching = new AbortController();
  for (const change of ['online', 'offline']) window.addEventListener(change, () => listener(true), watching);
  document.addEventListener('visibilitychange', () => document.hidden || listener(false), watching);
  return () => watching.abort();
};

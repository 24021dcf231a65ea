import type * as Phone from './offline';

export const keepForOffline: typeof Phone.keepForOffline = () => {
  if (__DEV__) return;
  // Registering fails while the server is away, and the copy from last time then serves.
  window.addEventListener(
    'load',
    () => void navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined),
  );
};

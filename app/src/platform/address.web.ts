import type * as Phone from './address';

export const serverUrl: typeof Phone.serverUrl = location.origin;

export const watchLinks: typeof Phone.watchLinks = (listener) => {
  const report = (): void => listener(location.href);
  report();
  addEventListener('hashchange', report);
  return () => removeEventListener('hashchange', report);
};

export const resetAddress: typeof Phone.resetAddress = () => history.replaceState(null, '', '/');

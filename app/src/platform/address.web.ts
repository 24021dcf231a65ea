import { WEB_RETURN_PATH } from '@hvac/core/protocol/terms';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type * as Phone from './address';

export const serverUrl: typeof Phone.serverUrl = location.origin;

export const watchLinks: typeof Phone.watchLinks = (listener) => {
  const report = (): void => listener(location.href);
  report();
  addEventListener('hashchange', report);
  return () => removeEventListener('hashchange', report);
};

export const resetAddress: typeof Phone.resetAddress = () => history.replaceState(null, '', '/');

export const finishSignInWindow: typeof Phone.finishSignInWindow = () => {
  if (location.pathname !== WEB_RETURN_PATH) return false;
  if (maybeCompleteAuthSession().type === 'success') return true;
  resetAddress();
  return false;
};

import { Linking } from 'react-native';

/** Fixed when the app is built. */
export const serverUrl: string = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');

/** Calls back with the link that opened the app, and with each one that arrives later. */
export function watchLinks(listener: (url: string) => void): () => void {
  void Linking.getInitialURL().then((url) => url && listener(url));
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

/** Only a browser has an address bar that goes on showing an invite or a former account's screen. */
export function resetAddress(): void {}

/** True in the window that a browser opened for signing in, once it has handed the reply to the app's own tab. */
export function finishSignInWindow(): boolean {
  return false;
}

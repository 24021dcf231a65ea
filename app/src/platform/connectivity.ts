import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Calls back when a sync is worth trying at once: the signal has returned, or the app has come to the front. */
export function watchChancesToSync(listener: () => void): () => void {
  // By default the library polls a Google address. Only our own server's answer matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let connected = true;
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !connected) listener();
    connected = Boolean(isConnected);
  });
  const appState = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => {
    stopNetwork();
    appState.remove();
  };
}

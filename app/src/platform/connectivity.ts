import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/**
 * Calls back when a sync is worth trying at once: the app has come to the front, or the signal has come or gone. A try
 * that fails is what turns the status to Offline.
 */
export function watchChancesToSync(listener: () => void): () => void {
  // By default the library polls a Google address. Only our own server's answer matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let connected = true;
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (Boolean(isConnected) !== connected) listener();
    connected = Boolean(isConnected);
  });
  const appState = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => {
    stopNetwork();
    appState.remove();
  };
}

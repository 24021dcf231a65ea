import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/**
 * Calls back when a sync is worth trying at once: the app has come to the front, or the signal has come, gone or moved to another network. A try
 * that fails is what turns the status to Offline.
 */
export function watchChancesToSync(listener: (signalChanged: boolean) => void): () => void {
  // By default the library polls a Google address. Only our own server's answer matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let network: string | undefined;
  const stopNetwork = NetInfo.addEventListener(({ isConnected, type }) => {
    const now = isConnected ? type : 'none';
    if (network === undefined ? !isConnected : now !== network) listener(true);
    network = now;
  });
  const appState = AppState.addEventListener('change', (state) => state === 'active' && listener(false));
  return () => {
    stopNetwork();
    appState.remove();
  };
}

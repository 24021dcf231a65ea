import { Linking } from 'react-native';

/** Where a refused permission can be given after all. */
export function openSettings(): Promise<void> {
  return Linking.openSettings();
}

import { Linking } from 'react-native';

/** Where a refused permission can be given after all. `needs` reads as in a sentence: "the camera". */
export function openSettings(_needs: string): Promise<void> {
  return Linking.openSettings();
}

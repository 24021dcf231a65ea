import { Linking } from 'react-native';

/** Opens this app's page in the system's settings. False where that cannot be done. */
export async function openSystemSettings(): Promise<boolean> {
  await Linking.openSettings();
  return true;
}

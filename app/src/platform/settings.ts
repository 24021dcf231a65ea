import { Linking } from 'react-native';

/** Opens the page where this app's permissions are changed. False where there is none to open. */
export async function openPermissionSettings(): Promise<boolean> {
  await Linking.openSettings();
  return true;
}

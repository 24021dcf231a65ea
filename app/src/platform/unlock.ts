import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

/** Asks for the owner's face or fingerprint, or else the passcode. A phone with no screen lock has nothing to ask. */
export async function unlock(): Promise<boolean> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
  const { success } = await authenticateAsync({ promptMessage: 'Unlock HVAC Certificates' });
  return success;
}

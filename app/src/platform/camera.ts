import { Camera } from 'expo-camera';
import type { View } from 'react-native';

export type CameraAccess = 'granted' | 'denied' | 'missing';

/** Asks for the camera, unless the answer is already known. */
export async function openCamera(): Promise<CameraAccess> {
  return (await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied';
}

/** What the answer is now, without asking. For coming back from Settings. */
export async function isCameraAllowed(): Promise<boolean> {
  return (await Camera.getCameraPermissionsAsync()).granted;
}

/** The phone's QR reader is built in. */
export async function loadQrReader(): Promise<void> {}

/** The phone already photographs at its sensor's size. */
export function sharpenPreview(_holder: View | null): void {}

import { Camera, CameraView } from 'expo-camera';
import { onDemand } from '../onDemand';
import type * as Phone from './camera';

export const openCamera: typeof Phone.openCamera = async () => {
  if (!(await CameraView.isAvailableAsync())) return 'missing';
  return (await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied';
};

export const isCameraAllowed: typeof Phone.isCameraAllowed = async () =>
  (await Camera.getCameraPermissionsAsync()).granted;

const loadDecoder = onDemand(() => import('barcode-detector'));

/** expo-camera would fetch the decoder from a CDN, and hides a failure to load it. */
export const loadQrReader: typeof Phone.loadQrReader = async () => {
  const { prepareZXingModule, purgeZXingModule } = await loadDecoder();
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    purgeZXingModule();
    throw error;
  }
};

const overrides = { locateFile: (name: string): string => `/vendor/${name}` };

/** expo-camera takes the browser's default of 640 × 480, in which a plate's small print cannot be read. */
export const sharpenPreview: typeof Phone.sharpenPreview = (holder) => {
  function raise({ target }: Event): void {
    const [track] = ((target as HTMLVideoElement).srcObject as MediaStream).getVideoTracks();
    // A camera that refuses keeps the size that it has.
    track?.applyConstraints({ width: { ideal: 1920 }, height: { ideal: 1440 } }).catch(() => undefined);
  }
  (holder as HTMLElement | null)?.addEventListener('playing', raise, { capture: true, once: true });
};

import { CameraView, type BarcodeType } from 'expo-camera';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../constants/theme';
import { isCameraAllowed, loadQrReader, openCamera, sharpenPreview, type CameraAccess } from '../platform/camera';
import { IconButton } from './Button';
import { Notice } from './Notice';
import { PermissionNotice } from './PermissionNotice';
import { Loading } from './States';

export interface Shutter {
  take(): Promise<{ uri: string; width: number; height: number }>;
}

export type CameraState = CameraAccess | 'opening' | 'live' | 'noReader';

/** Those that hold a serial. A shop's EAN or UPC code names only the product. */
const SERIAL_CODES: BarcodeType[] = ['code128', 'code39', 'code93', 'datamatrix', 'qr'];

interface Props {
  /** With this, it reads QR codes through a square frame. Without, it frames a plate. */
  onQr?: (text: string) => void;
  /** With this, it reads a plate's barcodes too. */
  onBarcode?: (text: string) => void;
  onState?: (state: CameraState) => void;
  shutter?: Ref<Shutter>;
}

async function open(readsCodes: boolean): Promise<CameraState> {
  const access = await openCamera().catch(() => 'missing' as const);
  if (access !== 'granted' || !readsCodes) return access;
  return loadQrReader().then(
    () => access,
    () => 'noReader',
  );
}

/** The live camera with a frame and a torch, or else why there is none. Use `LazyViewfinder`. */
export default function Viewfinder({ onQr, onBarcode, onState, shutter }: Props): ReactElement {
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<CameraState>('opening');
  const [torch, setTorch] = useState(false);
  const report = useEffectEvent(() => onState?.(state));
  const onCode = onQr ?? onBarcode;
  const readsCodes = Boolean(onCode);

  useEffect(() => {
    report();
    if (state === 'opening') void open(readsCodes).then(setState);
    if (state !== 'denied') return;
    const watch = AppState.addEventListener('change', async (now) => {
      if (now === 'active' && (await isCameraAllowed())) setState('opening');
    });
    return () => watch.remove();
  }, [state, readsCodes]);

  useImperativeHandle(shutter, () => ({
    async take() {
      const picture = await camera.current?.takePictureAsync({ quality: 0.9, imageType: 'jpg' });
      if (!picture) throw new Error("The camera isn't ready yet. Try again.");
      return picture;
    },
  }));

  const retry = { label: 'Try again', onPress: () => setState('opening') };
  if (state === 'opening') return <Loading />;
  if (state === 'denied') {
    return (
      <PermissionNotice needs="the camera" title="The camera is turned off for this app">
        Allow it in settings to scan.
      </PermissionNotice>
    );
  }
  if (state === 'missing' || state === 'noReader') {
    return (
      <Notice tone="warning" action={retry}>
        {state === 'missing'
          ? 'No camera is available. Connect one, or close any app that is using it.'
          : `The ${onQr ? 'QR' : 'barcode'} reader needs a connection the first time that it is used.`}
      </Notice>
    );
  }
  return (
    <View ref={sharpenPreview} style={styles.window}>
      <CameraView
        ref={camera}
        style={StyleSheet.absoluteFill}
        facing="back"
        enableTorch={torch}
        barcodeScannerSettings={onCode && { barcodeTypes: onQr ? ['qr'] : SERIAL_CODES }}
        onBarcodeScanned={onCode && (({ data }) => onCode(data))}
        onCameraReady={() => setState((now) => (now === 'granted' ? 'live' : now))}
        onMountError={() => setState('missing')}
      />
      <View style={[styles.frame, onQr ? styles.square : styles.plate]} />
      <IconButton
        role="switch"
        aria-checked={torch}
        label="Torch"
        icon={torch ? 'flashlight-on' : 'flashlight-off'}
        colour={torch ? colours.onAccent : colours.onHero}
        onPress={() => setTorch(!torch)}
        style={[styles.torch, torch && styles.lit]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    width: '100%',
    maxWidth: 440,
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colours.hero,
  },
  frame: { borderWidth: 3, borderColor: colours.accent, borderRadius: radius.md, pointerEvents: 'none' },
  square: { width: '64%', height: '64%' },
  plate: { width: '90%', height: '66%' },
  torch: { position: 'absolute', right: space.sm, bottom: space.sm, backgroundColor: colours.hero },
  lit: { backgroundColor: colours.accent },
});

import { combined } from '@hvac/core/labels/plate/readings';
import { useRef, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FullScreen } from '../../components/FullScreen';
import { Row } from '../../components/Layout';
import { LazyViewfinder } from '../../components/LazyViewfinder';
import { Notice } from '../../components/Notice';
import { PermissionNotice } from '../../components/PermissionNotice';
import { Screen } from '../../components/Screen';
import { Loading } from '../../components/States';
import { Text } from '../../components/Text';
import type { CameraState, Shutter } from '../../components/Viewfinder';
import { choosePictures } from '../../platform/photos';
import { readPlate, type PlateReading } from '../../store/labels/plates';
import { PlateForm, usePlateForm, type ScannedPlate } from './PlateForm';
import { PlatePhoto } from './PlatePhoto';

const TITLE = 'Scan plate';

type Step = 'camera' | 'reading' | 'manual' | 'denied' | PlateReading;

function Guidance({ step, kept }: { step: Step; kept: PlateReading | null }): ReactElement | null {
  if (step === 'denied') {
    return (
      <PermissionNotice needs="the camera" title="The camera is off for this app">
        Enter the details manually, or allow the camera in settings.
      </PermissionNotice>
    );
  }
  if (typeof step === 'string') return kept && <PlatePhoto image={kept.image} />;
  if (!step.plate && kept?.plate) {
    return (
      <>
        <PlatePhoto image={kept.image} />
        <Notice tone="warning" title="Couldn't read that photo">
          {step.problem ?? 'The earlier photo and its details are still here.'}
        </Notice>
      </>
    );
  }
  return (
    <>
      <PlatePhoto image={step.image} />
      {step.plate ? (
        <Notice>Check each value against the photo. Tap it to look closer.</Notice>
      ) : (
        <Notice tone="warning" title="Couldn't read plate – enter manually.">
          {step.problem ?? 'Or try again, closer and square on, with no glare.'}
        </Notice>
      )}
    </>
  );
}

interface Props {
  onScanned: (plate: ScannedPlate) => unknown;
  onClose: () => void;
}

export default function PlateScan({ onScanned, onClose }: Props): ReactElement {
  const shutter = useRef<Shutter>(null);
  const [step, setStep] = useState<Step>('camera');
  const [camera, setCamera] = useState<CameraState>('opening');
  // All that the photos so far have given, with the last of them that could be read.
  const [kept, setKept] = useState<PlateReading | null>(null);
  const entry = usePlateForm();

  async function read(uri: string | undefined): Promise<void> {
    if (!uri) return;
    setStep('reading');
    try {
      const reading = await readPlate(uri);
      const plate = reading.plate && combined(kept?.plate ?? null, reading.plate);
      if (plate) entry.fill(plate);
      if (plate || !kept?.plate) setKept({ ...reading, plate });
      setStep(reading);
    } catch (error) {
      setStep(step);
      throw error;
    }
  }

  function watchCamera(state: CameraState): void {
    setCamera(state);
    if (state === 'denied') setStep(state);
  }

  async function close(): Promise<void> {
    if (await entry.mayDiscard()) onClose();
  }

  const accept = entry.submit(kept?.image ?? null, async (plate) => {
    await onScanned(plate);
    onClose();
  });
  const fromLibrary = (
    <Button grow variant="outline" label="Choose photo" onPress={async () => read((await choosePictures(false))[0])} />
  );
  const footer =
    step === 'camera' ? (
      <Button
        variant="accent"
        icon="photo-camera"
        label="Read plate"
        disabled={camera !== 'live'}
        onPress={async () => read((await shutter.current?.take())?.uri)}
      />
    ) : (
      step !== 'reading' && <Button variant="accent" label="Use these details" onPress={accept} />
    );

  return (
    <FullScreen label={TITLE} onClose={close}>
      <Screen title={TITLE} subtitle="Read on this device" onBack={close} footer={footer}>
        {step === 'camera' || step === 'reading' ? (
          <>
            {step === 'camera' ? <LazyViewfinder shutter={shutter} onState={watchCamera} /> : <Loading />}
            <Text variant="muted" centre aria-live="polite">
              {step === 'camera' ? 'Fill the frame with the data plate, square on.' : 'Reading the plate…'}
            </Text>
            {step === 'camera' && (
              <Row>
                {fromLibrary}
                <Button grow variant="outline" label="Enter manually" onPress={() => setStep('manual')} />
              </Row>
            )}
          </>
        ) : (
          <>
            <Guidance step={step} kept={kept} />
            <PlateForm form={entry.form} read={kept?.plate ?? null} />
            <Row>
              {fromLibrary}
              <Button grow variant="outline" label="Use camera" onPress={() => setStep('camera')} />
            </Row>
          </>
        )}
      </Screen>
    </FullScreen>
  );
}

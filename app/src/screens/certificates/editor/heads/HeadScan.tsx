import { headName, listed } from '@hvac/core/certificates/heads/naming';
import { hasSerial } from '@hvac/core/certificates/heads/parts';
import { isModel, nextUnscanned, serialsIn, withScanned, type Scanned } from '@hvac/core/certificates/heads/scanning';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../../components/Button';
import { FullScreen } from '../../../../components/FullScreen';
import { Row, Stack } from '../../../../components/Layout';
import { LazyViewfinder } from '../../../../components/LazyViewfinder';
import { Notice } from '../../../../components/Notice';
import { Screen } from '../../../../components/Screen';
import { Text } from '../../../../components/Text';
import { TextField } from '../../../../components/TextField';
import type { CameraState, Shutter } from '../../../../components/Viewfinder';
import { readPlate } from '../../../../store/labels/plates';
import { useDraft, useEditor } from '../context';

const TITLE = 'Scan indoor units';
/** A label often carries a barcode for its model as well as for its serial. */
const MOST_CODES = 3;

/** The camera stays open from head to head. A person accepts each reading, since a barcode does not say what it is. */
export default function HeadScan({ onClose }: { onClose(): void }): ReactElement {
  const { change, get } = useEditor();
  const { equipment } = useDraft();
  const shutter = useRef<Shutter>(null);
  const [camera, setCamera] = useState<CameraState>('opening');
  const [index, setIndex] = useState(() => nextUnscanned(get().equipment));
  const [seen, setSeen] = useState<Scanned[]>([]);
  const [unreadable, setUnreadable] = useState(false);
  const [typed, setTyped] = useState('');
  const heads = equipment.indoorUnits;
  const head = heads[index];

  // In the browser, expo-camera keeps calling the first handler that it was given, so this reads no state.
  function see(code: string): void {
    const serials = serialsIn(code).filter((serial) => !isModel(get().equipment, serial));
    setSeen((last) => {
      const fresh = serials.filter((serial) => !last.some((each) => each.serial === serial));
      return fresh.length > 0 ? [...fresh.map((serial) => ({ serial })), ...last].slice(0, MOST_CODES * 4) : last;
    });
  }

  async function photograph(): Promise<void> {
    const picture = await shutter.current?.take();
    const { serial, model } = (picture && (await readPlate(picture.uri)).plate) ?? {};
    setUnreadable(!serial);
    if (serial) setSeen([{ serial, ...(model && { model }) }]);
  }

  function moveTo(next: number): void {
    setIndex(next);
    setSeen([]);
    setUnreadable(false);
    setTyped('');
  }

  async function accept(scanned: Scanned): Promise<void> {
    if (scanned.serial.trim() === '' || hasSerial(get().equipment, scanned.serial)) return;
    await change((draft, newId) => withScanned(draft, head?.id ?? null, scanned, newId));
    if (hasSerial(get().equipment, scanned.serial)) moveTo(nextUnscanned(get().equipment, index + 1));
  }

  const offered = seen.filter(({ serial }) => !hasSerial(equipment, serial)).slice(0, MOST_CODES);
  const entered = offered.length === 0 && seen[0]?.serial;
  const manual = unreadable || ['denied', 'missing', 'noReader'].includes(camera);
  const verb = head?.serial ? 'Replace with' : 'Use';
  const footer = (
    <>
      {entered ? <Text variant="muted" centre role="status">{`${entered} is already entered.`}</Text> : null}
      {offered.map((scanned) => (
        <Button
          key={scanned.serial}
          variant="accent"
          label={listed([`${verb} ${scanned.serial}`, scanned.model && `model ${scanned.model}`])}
          onPress={() => accept(scanned)}
        />
      ))}
      <Row>
        <Button grow variant="outline" label="Read plate" disabled={camera !== 'live'} onPress={photograph} />
        <Button grow label="Done" onPress={onClose} />
      </Row>
    </>
  );

  return (
    <FullScreen label={TITLE} onClose={onClose}>
      <Screen title={TITLE} subtitle="Point at a barcode, or read the plate" onBack={onClose} footer={footer}>
        <Row spread>
          <IconButton
            icon="chevron-left"
            label="Previous indoor unit"
            disabled={index === 0}
            onPress={() => moveTo(index - 1)}
          />
          <Stack gap="none" grow aria-live="polite">
            <Text variant="heading" centre numberOfLines={1}>
              {head ? listed([!head.tag && 'Unit', headName(head, index)], ' ') : 'A new indoor unit'}
            </Text>
            <Text variant="muted" centre numberOfLines={1}>
              {head?.serial || `${heads.filter(({ serial }) => serial !== '').length} of ${heads.length} have a serial`}
            </Text>
          </Stack>
          <IconButton
            icon="chevron-right"
            label="Next indoor unit"
            disabled={!head}
            onPress={() => moveTo(index + 1)}
          />
        </Row>
        {unreadable && <Notice tone="warning">{"Couldn't read plate – enter manually."}</Notice>}
        {manual && (
          <Stack gap="sm">
            <TextField
              label="Serial number"
              entry="code"
              maxLength={80}
              value={typed}
              error={typed.trim() !== '' && hasSerial(equipment, typed) ? 'This serial is already entered' : undefined}
              onChangeText={setTyped}
              submitBehavior="submit"
              blurOnSubmit={false}
              onSubmitEditing={() => accept({ serial: typed })}
            />
            <Button variant="outline" label="Save and go to the next" onPress={() => accept({ serial: typed })} />
          </Stack>
        )}
        <View style={camera === 'live' && styles.camera}>
          <LazyViewfinder shutter={shutter} onBarcode={see} onState={setCamera} />
        </View>
      </Screen>
    </FullScreen>
  );
}

const styles = StyleSheet.create({ camera: { width: '100%', maxWidth: 300, alignSelf: 'center' } });

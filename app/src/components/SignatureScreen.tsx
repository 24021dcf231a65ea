import type { Signature } from '@hvac/core/certificates/records';
import { base64 } from '@scure/base';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours } from '../constants/theme';
import { encodeImage } from '../platform/images';
import { SignaturePad, type SignaturePadHandle } from '../platform/SignaturePad';
import { getClient } from '../store/client';
import { showError } from '../store/feedback';
import { Button } from './Button';
import { FieldMessage, inputStyles } from './Field';
import { FullScreen } from './FullScreen';
import { Row, surfaces } from './Layout';
import { Screen } from './Screen';
import { Text } from './Text';
import { TextField } from './TextField';

/** A signature travels inside its record, so it is kept small: 200 dots an inch at its printed size. */
const MAX_SIDE = 420;

interface Props {
  title: string;
  name: string;
  statement?: string;
  onSigned(signature: Signature): void;
  onClose(): void;
}

/** It does not scroll, so a stroke is never taken for a swipe. */
export function SignatureScreen({ title, name, statement, onSigned, onClose }: Props): ReactElement {
  const pad = useRef<SignaturePadHandle>(null);
  // `name` may arrive after the screen opens.
  const [typedName, setPrintedName] = useState<string>();
  const printedName = typedName ?? name;
  const [errors, setErrors] = useState<{ name?: string; ink?: string }>({});

  async function finish(dataUrl: string | null): Promise<void> {
    const signer = printedName.trim();
    setErrors({ name: signer ? undefined : "Enter the signer's name.", ink: dataUrl ? undefined : 'Sign in the box.' });
    if (!signer || !dataUrl) return;
    const { bytes, width, height } = await encodeImage(dataUrl, { maxSide: MAX_SIDE, type: 'png' });
    onSigned({
      png: base64.encode(bytes),
      width,
      height,
      printedName: signer,
      signedAt: getClient().clock.now().toISOString(),
    });
  }

  const footer = (
    <Row>
      <Button grow variant="outline" label="Clear" onPress={() => pad.current?.clear()} />
      <Button grow variant="accent" label="Save signature" onPress={() => pad.current?.read()} />
    </Row>
  );
  return (
    <FullScreen label={title} onClose={onClose}>
      <Screen title={title} subtitle="Sign in the box" onBack={onClose} scroll={false} footer={footer}>
        <View style={[surfaces.column, styles.fill]}>
          <TextField
            label="Printed name"
            entry="name"
            value={printedName}
            onChangeText={setPrintedName}
            maxLength={100}
            error={errors.name}
          />
          {statement ? (
            <Text variant="muted" maxFontSizeMultiplier={1.2}>
              {statement}
            </Text>
          ) : null}
          <View style={[inputStyles.box, styles.pad, errors.ink ? inputStyles.invalid : null]}>
            <SignaturePad ref={pad} onRead={(dataUrl) => void finish(dataUrl).catch(showError)} />
          </View>
          <FieldMessage error={errors.ink} />
        </View>
      </Screen>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  pad: {
    flex: 1,
    // Large text and the keyboard would otherwise squeeze it to nothing.
    minHeight: 120,
    maxHeight: 320,
    paddingHorizontal: 0,
    paddingVertical: 0,
    overflow: 'hidden',
    backgroundColor: colours.paper,
  },
});

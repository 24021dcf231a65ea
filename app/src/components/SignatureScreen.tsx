import type { Signature } from '@hvac/core/certificates/records';
import { traced, type PadStroke } from '@hvac/core/certificates/tracing';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours } from '../constants/theme';
import { SignaturePad, type SignaturePadHandle } from '../platform/SignaturePad';
import { getClient } from '../store/client';
import { Button } from './Button';
import { FieldMessage, inputStyles } from './Field';
import { FullScreen } from './FullScreen';
import { Row, surfaces } from './Layout';
import { Screen } from './Screen';
import { Text } from './Text';
import { TextField } from './TextField';

interface Props {
  title: string;
  /** Cannot be typed over. */
  signerName?: string;
  name: string;
  statement?: string;
  onSigned(signature: Signature): void;
  onClose(): void;
}

/** It does not scroll, so a stroke is never taken for a swipe. */
export function SignatureScreen({ title, signerName, name, statement, onSigned, onClose }: Props): ReactElement {
  const pad = useRef<SignaturePadHandle>(null);
  const [typedName, setPrintedName] = useState(name);
  const printedName = signerName || typedName;
  const [errors, setErrors] = useState<{ name?: string; ink?: string }>({});

  function finish(drawn: readonly PadStroke[]): void {
    const [signer, ink] = [printedName.trim(), traced(drawn)];
    setErrors({ name: signer ? undefined : "Enter the signer's name.", ink: ink ? undefined : 'Sign in the box.' });
    if (signer && ink) onSigned({ ...ink, printedName: signer, signedAt: getClient().clock.now().toISOString() });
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
          {signerName ? (
            <Text variant="heading">{`Signing as ${signerName}`}</Text>
          ) : (
            <TextField
              label="Printed name"
              entry="name"
              value={printedName}
              onChangeText={setPrintedName}
              maxLength={100}
              error={errors.name}
            />
          )}
          {statement ? (
            <Text variant="muted" maxFontSizeMultiplier={1.2}>
              {statement}
            </Text>
          ) : null}
          <View style={[inputStyles.box, styles.pad, errors.ink ? inputStyles.invalid : null]}>
            <SignaturePad ref={pad} onRead={finish} />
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

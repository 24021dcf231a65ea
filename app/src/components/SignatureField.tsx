import { formatInstant } from '@hvac/core/dates/dates';
import type { Signature } from '@hvac/core/certificates/records';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colours, radius, space } from '../constants/theme';
import { Field, inputStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { SignatureInk } from './SignatureInk';
import { SignatureScreen } from './SignatureScreen';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends FieldProps {
  value: Signature | null;
  /** For a member, who signs only as themselves. Anyone else types their name. */
  signerName?: string;
  /** Filled in for a signer who has already been named. */
  expectedName?: string;
  /** What the signer confirms, shown above the pad. */
  statement?: string;
  onChange(signature: Signature): void;
}

export function SignatureField({
  value,
  signerName,
  expectedName = '',
  statement,
  onChange,
  ...field
}: Props): ReactElement {
  const [signing, setSigning] = useState(false);
  const hint = value ? `${value.printedName} · ${formatInstant(value.signedAt)}` : field.hint;
  return (
    <Field {...field} hint={hint}>
      <Touchable
        label={`${field.label}: ${value ? 'signed, tap to sign again' : 'tap to sign'}`}
        onPress={() => setSigning(true)}
        style={[
          inputStyles.box,
          styles.box,
          value ? styles.signed : styles.blank,
          field.error ? inputStyles.invalid : null,
        ]}
      >
        {value ? (
          <SignatureInk signature={value} />
        ) : (
          <>
            <Icon name="draw" size={28} />
            <Text variant="label">Tap to sign</Text>
          </>
        )}
      </Touchable>
      {signing && (
        <SignatureScreen
          title={field.label}
          signerName={signerName}
          name={value?.printedName ?? expectedName}
          statement={statement}
          onClose={() => setSigning(false)}
          onSigned={(signature) => {
            setSigning(false);
            onChange(signature);
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 104, alignItems: 'center', justifyContent: 'center', gap: space.xs, borderRadius: radius.md },
  blank: { borderStyle: 'dashed', borderColor: colours.heading, backgroundColor: colours.inset },
  signed: { backgroundColor: colours.paper },
});

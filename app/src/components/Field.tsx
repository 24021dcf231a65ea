import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { colours, radius, size, space } from '../constants/theme';
import { Stack } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldMessage({ hint, error }: Omit<FieldProps, 'label'>): ReactElement | null {
  if (error) {
    return (
      <Text variant="label" role="alert" colour={colours.danger}>
        {error}
      </Text>
    );
  }
  return hint ? <Text variant="muted">{hint}</Text> : null;
}

/** A label above a control, and its hint or error beneath. */
export function Field({ label, children, ...message }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      <FieldMessage {...message} />
    </Stack>
  );
}

const CONTAINED = { display: 'block', width: '100%', contain: 'strict' };

export const inputStyles = StyleSheet.create({
  /** For an input in an `InputHolder`. */
  held: Platform.OS === 'web' ? (CONTAINED as object) : {},
  box: {
    minHeight: size.control,
    borderWidth: size.outline,
    borderColor: colours.inputBorder,
    borderRadius: radius.md,
    backgroundColor: colours.card,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
  },
  text: { fontSize: 16, color: colours.text },
  invalid: { borderColor: colours.danger, borderWidth: 2 },
});

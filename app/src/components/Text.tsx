import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colours } from '../constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  colour?: string;
  centre?: boolean;
}

export function Text({ variant = 'body', colour, centre, style, ...rest }: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[styles.base, variants[variant], colour ? { color: colour } : null, centre && styles.centre, style]}
    />
  );
}

const variants = StyleSheet.create({
  title: { fontSize: 26, lineHeight: 32, fontWeight: '800', color: colours.heading },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '800', color: colours.heading },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700', color: colours.text },
  body: { fontSize: 16, lineHeight: 22, color: colours.text },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700', color: colours.text },
  muted: { fontSize: 14, lineHeight: 20, color: colours.muted },
  small: { fontSize: 12, lineHeight: 16, color: colours.muted },
  caps: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '800',
    letterSpacing: 1.1,
    textTransform: 'uppercase',
    color: colours.heading,
  },
});

// Without its two bounds, a browser lets one long word push text out of its row or chip.
const styles = StyleSheet.create({
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centre: { textAlign: 'center' },
});

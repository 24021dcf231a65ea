import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions, type ViewProps } from 'react-native';
import { cardShadow, colours, radius, size, space } from '../constants/theme';
import { Text } from './Text';

interface BoxProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that is left. */
  grow?: boolean;
}

export function Stack({ gap = 'md', grow, style, ...rest }: BoxProps): ReactElement {
  return <View {...rest} style={[{ gap: gap === 'none' ? 0 : space[gap] }, grow && styles.grow, style]} />;
}

export function Row({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...rest
}: BoxProps & { wrap?: boolean; spread?: boolean }): ReactElement {
  return <Stack gap={gap} {...rest} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} />;
}

export function Card({ style, ...rest }: BoxProps): ReactElement {
  return <Stack {...rest} style={[surfaces.card, style]} />;
}

/** The grey panel inside a card. */
export function Inset({ gap = 'xs', style, ...rest }: BoxProps): ReactElement {
  return <Stack gap={gap} {...rest} style={[styles.inset, style]} />;
}

export function Divider({ colour = colours.border }: { colour?: string }): ReactElement {
  return <View style={{ height: 1, backgroundColor: colour }} />;
}

export function Section({
  title,
  aside,
  children,
}: {
  title: string;
  aside?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Stack gap="sm" style={styles.section}>
      <Row spread>
        <Text variant="caps" role="heading" aria-level={2}>
          {title}
        </Text>
        {aside}
      </Row>
      {children}
    </Stack>
  );
}

/** An office-sized window, which gets the sidebar and lists beside their detail. */
export function useWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= size.wide && height >= 500;
}

export const surfaces = StyleSheet.create({
  card: {
    backgroundColor: colours.card,
    borderColor: colours.border,
    borderWidth: size.outline,
    borderRadius: radius.md,
    padding: space.md,
    boxShadow: cardShadow,
  },
  /** The padded, centred column that a screen's content stands in. */
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', padding: space.md, gap: space.md },
});

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  inset: { backgroundColor: colours.inset, borderRadius: radius.sm, padding: 12 },
  section: { marginTop: space.xs },
});

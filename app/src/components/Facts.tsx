import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export type Fact = readonly [label: string, value: string | null | undefined];

/** Labels on the left and values on the right. Blank values are left out. */
export function Facts({ facts }: { facts: readonly Fact[] }): ReactElement {
  return (
    <Stack gap="sm">
      {facts
        .filter(([, value]) => value)
        .map(([label, value], index) => (
          <Row key={index} gap="md" spread style={styles.row}>
            <Text variant="muted" style={styles.label}>
              {label}
            </Text>
            <Text variant="label" selectable style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { flexShrink: 0, maxWidth: '55%' },
  value: { flex: 1, minWidth: 0, textAlign: 'right' },
});

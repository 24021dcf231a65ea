import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Card, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './useAction';

export interface TimelineEntry {
  key: string;
  title: string;
  caption: string;
  detail?: string;
  icon?: IconName;
  /** Drawn in orange. */
  current?: boolean;
  onPress?: Action;
}

function Entry({ entry, last }: { entry: TimelineEntry; last: boolean }): ReactElement {
  const { title, caption, detail, icon = 'check', current, onPress } = entry;
  const content = (
    <>
      <View style={styles.rail}>
        <View style={[styles.dot, current && styles.current]}>
          <Icon name={icon} size={14} colour={current ? colours.onAccent : colours.onPrimary} />
        </View>
        {!last && <View style={styles.line} />}
      </View>
      <Stack gap="none" grow style={!last && styles.spaced}>
        <Text variant="strong">{title}</Text>
        <Text variant="muted">{caption}</Text>
        {detail ? <Text variant="muted">{detail}</Text> : null}
      </Stack>
      {onPress && <Icon name="chevron-right" colour={colours.muted} />}
    </>
  );
  if (!onPress) return <View style={styles.entry}>{content}</View>;
  return (
    <Touchable label={`${title}, ${caption}`} onPress={onPress} style={styles.entry}>
      {content}
    </Touchable>
  );
}

export function Timeline({ entries }: { entries: readonly TimelineEntry[] }): ReactElement {
  return (
    <Card gap="none">
      {entries.map((entry, index) => (
        <Entry key={entry.key} entry={entry} last={index === entries.length - 1} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  dot: { padding: 5, borderRadius: radius.pill, backgroundColor: colours.primary },
  current: { backgroundColor: colours.accent },
  line: { flex: 1, width: 2, marginVertical: 3, backgroundColor: colours.primary },
  spaced: { paddingBottom: space.md },
});

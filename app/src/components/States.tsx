import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../constants/theme';
import type { Live } from '../store/live';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import type { Action } from './useAction';

interface EmptyProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: Action };
}

export function EmptyState({ icon, title, message, action }: EmptyProps): ReactElement {
  return (
    <Stack gap="sm" style={styles.centre}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} colour={colours.accentText} />
      </View>
      <Text variant="heading" centre>
        {title}
      </Text>
      <Text variant="muted" centre style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </Stack>
  );
}

export function Loading(): ReactElement {
  return (
    <View style={styles.centre}>
      <ActivityIndicator aria-label="Loading" size="large" color={colours.accent} />
    </View>
  );
}

export interface LoadedProps<T> {
  live: Live<T>;
  /** What to call the record when the query finds nothing: "customer". */
  what?: string;
  children: (data: NonNullable<T>) => ReactNode;
}

/** A query's loading, failed and not-found states, or else its content. */
export function Loaded<T>({ live, what = 'record', children }: LoadedProps<T>): ReactNode {
  if (live.error) {
    const action = { label: 'Try again', onPress: live.reload };
    return <EmptyState icon="error-outline" title="Couldn't load this" message={live.error.message} action={action} />;
  }
  if (live.data === undefined) return <Loading />;
  if (live.data === null) {
    const message = 'It has been deleted, or has not reached this device yet.';
    return <EmptyState icon="search-off" title={`This ${what} isn't here`} message={message} />;
  }
  return children(live.data);
}

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <Stack gap="xs">
      <Text variant="muted">{label}</Text>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuenow={percent}
        aria-valuemin={0}
        aria-valuemax={100}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', paddingVertical: space.xl, paddingHorizontal: space.md },
  disc: { padding: space.md, borderRadius: radius.pill, backgroundColor: colours.accentTint, marginBottom: space.xs },
  message: { maxWidth: 340 },
  action: { marginTop: space.sm, minWidth: 160 },
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colours.border, overflow: 'hidden' },
  bar: { height: 8, backgroundColor: colours.accent },
});

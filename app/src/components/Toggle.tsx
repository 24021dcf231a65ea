import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius } from '../constants/theme';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

function Caption({ label, hint }: Props): ReactElement {
  return (
    <Stack gap="none" grow>
      <Text variant="strong">{label}</Text>
      {hint ? <Text variant="muted">{hint}</Text> : null}
    </Stack>
  );
}

/** A setting that takes effect at once. The whole row is the target, for gloves. */
export function Toggle(props: Props): ReactElement {
  const { label, value, onChange, disabled } = props;
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={label}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Caption {...props} />
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

export function Checkbox(props: Props): ReactElement {
  const { label, value, onChange, disabled } = props;
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      label={label}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon
        name={value ? 'check-box' : 'check-box-outline-blank'}
        size={28}
        colour={value ? colours.success : colours.inputBorder}
      />
      <Caption {...props} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  track: { width: 52, padding: 3, borderRadius: radius.pill, backgroundColor: colours.inputBorder },
  on: { alignItems: 'flex-end', backgroundColor: colours.success },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: colours.card },
});

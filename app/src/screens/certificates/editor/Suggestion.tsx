import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Action } from '../../../components/useAction';
import { radius, space, tones, type Tone } from '../../../constants/theme';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  tone?: Tone;
  onPress: Action;
}

/** A tinted row that does something in one tap. */
export function Suggestion({ icon, title, detail, tone = 'info', onPress }: Props): ReactElement {
  const { text, fill } = tones[tone];
  return (
    <Touchable
      label={[title, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, { backgroundColor: fill }]}
    >
      <Icon name={icon} size={20} colour={text} />
      <Stack gap="none" grow>
        <Text variant="label" colour={text}>
          {title}
        </Text>
        {detail ? (
          <Text variant="muted" colour={text}>
            {detail}
          </Text>
        ) : null}
      </Stack>
      <Icon name="chevron-right" size={20} colour={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, tones, type Tone } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './useAction';

export const toneIcons: Record<Tone, IconName> = {
  info: 'info',
  warning: 'warning',
  success: 'check-circle',
  danger: 'error',
  neutral: 'info',
};

interface Props {
  tone?: Tone;
  title?: string;
  children: string;
  action?: { label: string; onPress: Action };
}

/** A message that stays in the page. */
export function Notice({ tone = 'info', title, children, action }: Props): ReactElement {
  const { text, fill } = tones[tone];
  return (
    <Row role={tone === 'danger' ? 'alert' : undefined} style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={toneIcons[tone]} size={20} colour={text} />
      <Stack gap="none" grow>
        {title ? (
          <Text variant="label" colour={text}>
            {title}
          </Text>
        ) : null}
        <Text variant="muted" colour={text}>
          {children}
        </Text>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="label" colour={text} style={styles.actionText}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', borderRadius: radius.md, padding: 12 },
  action: { alignSelf: 'flex-start', justifyContent: 'center', marginTop: -4, marginBottom: -12 },
  actionText: { textDecorationLine: 'underline' },
});

import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../constants/theme';
import { Badge, type BadgeProps } from './Badge';
import { Icon, type IconName } from './Icon';
import { Card, Divider, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './useAction';

/** One card of rows, with a line between them. */
export function MenuGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card gap="none" style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface RowProps {
  icon: IconName;
  label: string;
  detail?: string;
  badge?: BadgeProps;
  danger?: boolean;
  disabled?: boolean;
  onPress: Action;
}

export function MenuRow({ icon, label, detail, badge, danger, ...press }: RowProps): ReactElement {
  const colour = danger ? colours.danger : colours.heading;
  return (
    <Touchable label={[label, detail, badge?.label].filter(Boolean).join(', ')} {...press} style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} size={20} colour={colour} />
      </View>
      <Stack gap="none" grow>
        <Text variant="strong" colour={colour}>
          {label}
        </Text>
        {detail ? <Text variant="muted">{detail}</Text> : null}
      </Stack>
      {badge && <Badge {...badge} />}
      <Icon name="chevron-right" size={20} colour={colours.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: space.md, paddingVertical: 11 },
  icon: { padding: space.sm, borderRadius: radius.sm, backgroundColor: colours.inset },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colours, space } from '../constants/theme';
import { Badge, type BadgeProps } from './Badge';
import { Icon, type IconName } from './Icon';
import { Inset, Row, Stack, surfaces } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './useAction';

interface Props {
  /** The small grey line above the title: a number or a category. */
  reference?: string;
  title: string;
  badge?: BadgeProps;
  /** Lines of the grey inset. Blank ones are left out. */
  lines?: readonly { icon: IconName; text: string }[];
  selected?: boolean;
  /** Makes the card a tick box. */
  ticked?: boolean;
  onPress: Action;
  /** Nothing tappable: the card is one button. */
  children?: ReactNode;
}

export function ListCard(props: Props): ReactElement {
  const { reference, title, badge, lines = [], selected, ticked, onPress, children } = props;
  const isBox = ticked !== undefined;
  const shown = lines.filter(({ text }) => text);
  const label = [reference, title, badge?.label, ...shown.map(({ text }) => text)].filter(Boolean).join(', ');
  const heading = (
    <Text variant="heading" numberOfLines={2}>
      {title}
    </Text>
  );
  return (
    <Touchable
      label={label}
      onPress={onPress}
      {...(isBox && { role: 'checkbox', 'aria-checked': ticked })}
      style={[surfaces.card, styles.card, (ticked ?? selected) && styles.selected]}
    >
      <Row spread>
        {isBox && (
          <Icon
            name={ticked ? 'check-box' : 'check-box-outline-blank'}
            size={24}
            colour={ticked ? colours.accentText : colours.muted}
          />
        )}
        <Stack grow>
          {reference ? (
            <Text variant="label" colour={colours.muted} numberOfLines={1}>
              {reference}
            </Text>
          ) : (
            heading
          )}
        </Stack>
        {badge && <Badge {...badge} />}
      </Row>
      {reference ? heading : null}
      {shown.length > 0 && (
        <Inset>
          {shown.map(({ icon, text }, index) => (
            <Row key={index}>
              <Icon name={icon} size={16} colour={colours.muted} />
              <Text variant="muted" numberOfLines={2}>
                {text}
              </Text>
            </Row>
          ))}
        </Inset>
      )}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm }, selected: { borderColor: colours.accent } });

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colours, radius, size, space } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const looks = {
  primary: { fill: colours.primary, edge: colours.primary, text: colours.onPrimary },
  /** Orange: the one action that finishes a screen's job. */
  accent: { fill: colours.accent, edge: colours.accent, text: colours.onAccent },
  outline: { fill: colours.card, edge: colours.inputBorder, text: colours.heading },
  danger: { fill: colours.card, edge: colours.danger, text: colours.danger },
  link: { fill: 'transparent', edge: 'transparent', text: colours.accentText },
};

export type ButtonVariant = keyof typeof looks;

interface Props extends Omit<TouchableProps, 'children'> {
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

export function Button({ label, variant = 'primary', icon, grow, style, ...rest }: Props): ReactElement {
  const { fill, edge, text } = looks[variant];
  const shape = [styles.button, variant === 'link' && styles.link, grow && styles.grow];
  return (
    <Touchable label={label} {...rest} style={[shape, { backgroundColor: fill, borderColor: edge }, style]}>
      {(busy) => (
        <>
          {busy ? (
            <ActivityIndicator aria-hidden size="small" color={text} />
          ) : (
            icon && <Icon name={icon} size={20} colour={text} />
          )}
          <Text variant="strong" colour={text} centre>
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  colour?: string;
}

export function IconButton({ icon, colour, style, ...rest }: IconButtonProps): ReactElement {
  return (
    <Touchable {...rest} style={[styles.icon, style]}>
      <Icon name={icon} size={24} colour={colour} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: size.outline,
  },
  link: { minHeight: size.target, paddingHorizontal: space.xs },
  grow: { flex: 1 },
  icon: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
});

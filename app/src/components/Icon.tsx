import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { colours } from '../constants/theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  colour?: string;
}

/** Decorative: whatever holds it carries the label. It keeps its room while the font loads. */
export function Icon({ name, size = 22, colour = colours.heading }: Props): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialIcons name={name} size={size} color={colour} allowFontScaling={false} />
    </View>
  );
}

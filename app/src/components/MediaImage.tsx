import type { MediaRef } from '@hvac/core/records/common';
import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colours, radius } from '../constants/theme';
import { useMediaUri } from '../store/images';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  image: MediaRef;
  label: string;
  fit?: 'cover' | 'contain';
  /** Gives it its size. */
  style: StyleProp<ViewStyle>;
}

export function MediaImage({ image, label, fit = 'cover', style }: Props): ReactElement {
  const uri = useMediaUri(image);
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          alt={label}
          accessibilityLabel={label}
          resizeMode={fit}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {uri === undefined && <ActivityIndicator aria-hidden color={colours.muted} />}
      {uri === null && (
        <>
          <Icon name="cloud-off" colour={colours.muted} />
          <Text variant="small" centre>
            Not on this device yet
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colours.inset,
  },
});

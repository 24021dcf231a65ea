import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { colours, radius } from '../../constants/theme';
import { holdBytes, type ImageBytes } from '../../platform/images';

const LABEL = 'Photo of the data plate';

export function PlatePhoto({ image }: { image: ImageBytes }): ReactElement {
  const [held] = useState(() => holdBytes(image.bytes, image.mime));
  useEffect(() => () => void held.release(), [held]);
  const aspectRatio = Math.max(1, image.width / image.height);
  return (
    <Image
      source={{ uri: held.uri }}
      alt={LABEL}
      accessibilityLabel={LABEL}
      resizeMode="contain"
      style={[styles.photo, { aspectRatio }]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', maxWidth: 520, alignSelf: 'center', borderRadius: radius.md, backgroundColor: colours.hero },
});

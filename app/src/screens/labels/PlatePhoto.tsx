import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, type GestureResponderEvent } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { colours, radius } from '../../constants/theme';
import { holdBytes, type ImageBytes } from '../../platform/images';

const ZOOM = 2.5;

/** A tap magnifies the place under the finger, and another shows the whole again. */
export function PlatePhoto({ image }: { image: ImageBytes }): ReactElement {
  const [held] = useState(() => holdBytes(image.bytes, image.mime));
  const [touched, setTouched] = useState<string>('center');
  const [zoomed, setZoomed] = useState(false);
  useEffect(() => () => void held.release(), [held]);

  function aim({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    // A key press has no place.
    if (!zoomed) setTouched(locationX ? `${Math.round(locationX)}px ${Math.round(locationY)}px` : 'center');
  }

  return (
    <Touchable
      label={zoomed ? 'Show the whole plate' : 'Magnify the photo of the plate'}
      onPressIn={aim}
      onPress={() => setZoomed(!zoomed)}
      style={[styles.frame, { aspectRatio: Math.max(1, image.width / image.height) }]}
    >
      <Image
        source={{ uri: held.uri }}
        alt=""
        resizeMode="contain"
        style={[StyleSheet.absoluteFill, zoomed && { transformOrigin: touched, transform: [{ scale: ZOOM }] }]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colours.hero,
  },
});

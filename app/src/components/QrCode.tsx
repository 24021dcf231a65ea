import { Suspense, lazy, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../constants/theme';

const Drawing = lazy(() => import('./qrDrawing'));

interface Props {
  text: string;
  /** What a screen reader says. */
  label: string;
  size?: number;
}

/** Dark on white in both colour schemes, with the margin that a reader needs. */
export function QrCode({ text, label, size = 200 }: Props): ReactElement {
  return (
    <View role="img" accessible aria-label={label} style={styles.paper}>
      <View style={{ width: size, height: size }}>
        <Suspense>
          <Drawing value={text} size={size} color={colours.ink} backgroundColor={colours.paper} />
        </Suspense>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { alignSelf: 'center', padding: space.md, borderRadius: radius.md, backgroundColor: colours.paper },
});

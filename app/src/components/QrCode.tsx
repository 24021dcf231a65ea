import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../constants/theme';
import { loadQrDrawing } from '../platform/qr';
import { deferred } from './deferred';

const Drawing = deferred(loadQrDrawing, (code) => code.QrSvg);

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
        <Drawing value={text} size={size} color={colours.ink} backgroundColor={colours.paper} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { alignSelf: 'center', padding: space.md, borderRadius: radius.md, backgroundColor: colours.paper },
});

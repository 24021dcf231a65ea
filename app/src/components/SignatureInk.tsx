import { curvedPath, INK_BOX, PEN_WIDTH, readStrokes } from '@hvac/core/certificates/ink';
import type { Signature } from '@hvac/core/certificates/records';
import { useMemo, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colours } from '../constants/theme';

/** For a paper-coloured ground. Whatever holds it says whose it is. */
export function SignatureInk({ signature }: { signature: Signature }): ReactElement {
  const { png, strokes = '', width, height } = signature;
  const path = useMemo(() => readStrokes(strokes).map(curvedPath).join(''), [strokes]);
  if (png) {
    return (
      <Image aria-hidden source={{ uri: `data:image/png;base64,${png}` }} resizeMode="contain" style={styles.ink} />
    );
  }
  const viewBox = `0 ${(height - INK_BOX.height) / 2} ${width} ${INK_BOX.height}`;
  return (
    <Svg aria-hidden viewBox={viewBox} {...styles.ink}>
      <Path
        d={path}
        fill="none"
        stroke={colours.ink}
        strokeWidth={PEN_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ ink: { width: '100%', height: 80 } });

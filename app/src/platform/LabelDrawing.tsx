import type { LabelLayout } from '@hvac/core/labels/layout';
import { labelShapes, LABEL_FONT } from '@hvac/core/labels/page';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

/** A phone takes one family, and not a list. */
const FONT = Platform.select({ ios: 'Menlo', android: 'monospace', default: LABEL_FONT });

/** Drawn from its parts, because `SvgXml` shows an escaped character as its entity. */
export function LabelDrawing({ layout }: { layout: LabelLayout }): ReactElement {
  const { viewBox, path, texts } = labelShapes(layout);
  return (
    <Svg viewBox={viewBox} width="100%" height="100%">
      <Path d={path} fill="#000" />
      {texts.map(({ words, ...lettering }) => (
        <Text key={lettering.transform} {...lettering} fontFamily={FONT} fill="#000">
          {words}
        </Text>
      ))}
    </Svg>
  );
}

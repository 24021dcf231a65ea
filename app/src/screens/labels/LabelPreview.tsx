import { LABEL_SIZES, type LabelLayout } from '@hvac/core/labels/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { deferred } from '../../components/deferred';
import { cardShadow, colours, radius, size } from '../../constants/theme';
import { loadQrDrawing } from '../../platform/qr';

const Picture = deferred(loadQrDrawing, (code) => code.LabelDrawing);

export function LabelPreview({ layout }: { layout: LabelLayout }): ReactElement {
  const { width, height } = LABEL_SIZES[layout.size];
  const label = `Label: ${layout.runs.map(({ text }) => text).join(', ')}`;
  return (
    <View role="img" accessible aria-label={label} style={[styles.paper, { aspectRatio: width / height }]}>
      <Picture layout={layout} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    borderWidth: size.outline,
    borderColor: colours.border,
    borderRadius: radius.md,
    backgroundColor: colours.paper,
    boxShadow: cardShadow,
  },
});

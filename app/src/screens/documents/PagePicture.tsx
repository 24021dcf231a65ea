import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loading } from '../../components/States';
import { colours, radius, size } from '../../constants/theme';
import { PagesView } from '../../platform/PagesView';

interface Props {
  html: string | undefined;
  /** Shows only the head of the page. */
  cropped?: boolean;
}

/** One page, as a picture that takes no touches. */
export function PagePicture({ html, cropped }: Props): ReactElement {
  return (
    <View style={[styles.paper, { aspectRatio: cropped ? 595 / 415 : 595 / 836 }]}>
      {html ? <PagesView label="First page of the certificate" html={html} /> : <Loading />}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    width: '100%',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colours.paper,
    borderColor: colours.border,
    borderWidth: size.outline,
    borderRadius: radius.md,
  },
});

import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, radius, space } from '../constants/theme';
import { IconButton } from './Button';
import { FeedbackHost } from './FeedbackHost';
import { FormScroll } from './FormScroll';
import { Layer } from './Layer';
import { Row, Stack, useWide } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

/** A panel over the screen, from the bottom on a phone. Render it only while it is open. */
export function Sheet({ title, onClose, footer, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const wide = useWide();
  return (
    <Layer label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, wide && styles.middle, { paddingTop: insets.top + space.lg }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.panel, wide && styles.floating, { paddingBottom: insets.bottom + space.md }]}>
          <Row spread style={styles.head}>
            <Text variant="heading" role="heading" aria-level={2}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <FormScroll contentContainerStyle={styles.body}>{children}</FormScroll>
          {footer ? (
            <Stack gap="sm" style={styles.foot}>
              {footer}
            </Stack>
          ) : null}
        </View>
      </KeyboardAvoidingView>
      <FeedbackHost toastsAtTop />
    </Layer>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colours.scrim },
  middle: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    backgroundColor: colours.card,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  floating: { borderRadius: radius.xl, marginBottom: space.lg },
  head: { paddingLeft: space.md, paddingRight: space.xs, paddingTop: space.sm },
  body: { paddingHorizontal: space.md, paddingVertical: space.xs, gap: space.md },
  foot: { paddingHorizontal: space.md, paddingTop: space.md },
});

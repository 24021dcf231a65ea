import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, space } from '../constants/theme';
import { usePlacement } from '../navigation/placement';
import { FormScroll } from './FormScroll';
import { Header, type HeaderProps } from './Header';
import { surfaces } from './Layout';

interface Props extends HeaderProps {
  /** Stays under the header while the content scrolls. */
  top?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the content is a list or fills the screen itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  onScroll?: () => void;
  children: ReactNode;
}

export function Screen({ top, footer, scroll = true, scrollRef, onScroll, children, ...header }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { aboveTabBar } = usePlacement();
  const edges = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
  };
  return (
    // Android draws edge to edge, so its window no longer shrinks for the keyboard and needs the padding too.
    // The keyboard covers the home bar, so the room kept for that is given back.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-edges.paddingBottom} style={styles.page}>
      <Header {...header} />
      <View style={[styles.fill, footer ? styles.white : null, edges]}>
        {top}
        {scroll ? (
          <FormScroll
            ref={scrollRef}
            onScroll={onScroll}
            scrollEventThrottle={onScroll && 32}
            tabIndex={0}
            style={styles.page}
            contentContainerStyle={[surfaces.column, styles.content]}
          >
            {children}
          </FormScroll>
        ) : (
          <View style={styles.page}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footer}>
            <View style={[surfaces.column, styles.footerColumn]}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, backgroundColor: colours.page },
  white: { backgroundColor: colours.card },
  content: { paddingBottom: space.xl },
  footer: { borderTopWidth: 1, borderTopColor: colours.border },
  footerColumn: { paddingVertical: 10, gap: space.sm },
});

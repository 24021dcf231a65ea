import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, space } from '../constants/theme';
import { usePlacement } from '../navigation/placement';
import { useNav } from '../navigation/useNav';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { SyncDot } from './SyncDot';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** Stands where the sync status otherwise does. */
  subtitle?: string;
  /** Icon buttons on the right. */
  actions?: ReactNode;
  /** Replaces going back, and gives a back button to a screen outside the navigator. */
  onBack?: () => void;
}

export function Header({ title, subtitle, actions, onBack }: HeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const nav = useNav();
  const { canGoBack } = usePlacement();
  const back = onBack ?? (canGoBack ? nav.back : undefined);
  return (
    <View style={[styles.bar, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <Row gap="xs" style={[styles.row, !back && styles.indent, !actions && styles.margin]}>
        {back && <IconButton icon="arrow-back" label="Back" onPress={back} />}
        <Stack gap="none" grow>
          <Text variant="heading" role="heading" aria-level={1} numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : (
            <SyncDot />
          )}
        </Stack>
        {actions}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colours.card, borderBottomWidth: 1, borderBottomColor: colours.border },
  row: { minHeight: 60, padding: space.xs },
  margin: { paddingRight: space.md },
  indent: { paddingLeft: space.md },
});

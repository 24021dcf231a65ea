import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours } from '../constants/theme';
import { PlacementContext, type Placement } from '../navigation/placement';
import { FeedbackHost } from './FeedbackHost';
import { Layer } from './Layer';

const ALONE: Placement = { canGoBack: false, aboveTabBar: false };

/** Lays a `Screen` over everything, for a task that hands back a result. Render it only while it is open. */
export function FullScreen({
  label,
  onClose,
  children,
}: {
  label: string;
  onClose(): void;
  children: ReactNode;
}): ReactElement {
  return (
    <Layer label={label} onClose={onClose}>
      {/* Focus here must not scroll the screen beneath. */}
      <View style={styles.page} onFocus={(event) => event.stopPropagation()}>
        <PlacementContext value={ALONE}>{children}</PlacementContext>
      </View>
      <FeedbackHost />
    </Layer>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colours.page } });

import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PlacementContext, type Placement } from '../navigation/placement';
import { FeedbackHost } from './FeedbackHost';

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
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      <SafeAreaProvider>
        <PlacementContext value={ALONE}>{children}</PlacementContext>
        <FeedbackHost />
      </SafeAreaProvider>
    </Modal>
  );
}

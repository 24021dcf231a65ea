import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View, type ModalProps } from 'react-native';
import { create } from 'zustand';

/** iOS finishes dismissing a modal some frames after it has left the tree, and gives no word of it. */
const DISMISSAL_MS = 100;
/** Left to itself, an iPhone turns upright for a modal. */
const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'portrait-upside-down', 'landscape'];

interface Props {
  label: string;
  /** Android's Back, or Escape. */
  onClose(): void;
  children: ReactNode;
}

let dismissedAt = -Infinity;

/** iOS drops a modal that is presented while another is being dismissed, and React Native never tries again. */
function useTurn(): boolean {
  const [ready, setReady] = useState(Platform.OS !== 'ios');
  useLayoutEffect(() => {
    if (Platform.OS !== 'ios') return;
    const timer = setTimeout(() => setReady(true), Math.max(0, dismissedAt + DISMISSAL_MS - performance.now()));
    return () => {
      clearTimeout(timer);
      dismissedAt = performance.now();
    };
  }, []);
  return ready;
}

const useOpenLayers = create<number>(() => 0);

/** Whether anything is open over the screens. */
export const useIsCovered = (): boolean => useOpenLayers((count) => count > 0);

function useCovering(): void {
  useLayoutEffect(() => {
    // The keyboard would stay up over whatever has just opened.
    if (Platform.OS !== 'web') Keyboard.dismiss();
    useOpenLayers.setState((count) => count + 1);
    return () => useOpenLayers.setState((count) => count - 1);
  }, []);
}

/** The app's only modal: see-through, and edge to edge. Render it only while it is open. */
export function Layer({ label, onClose, children }: Props): ReactElement {
  useCovering();
  return (
    <Modal
      visible={useTurn()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

function Sibling({ children }: Props): ReactElement {
  useCovering();
  return (
    <View aria-modal collapsable={false} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

/**
 * Covers the app, or the layer whose last child it is. On iOS it is no modal. An answer often closes the sheet beneath
 * or opens the camera, and a modal that is dismissed while it presents something stays, invisible, over the whole app.
 */
export const Cover: (props: Props) => ReactElement = Platform.OS === 'ios' ? Sibling : Layer;

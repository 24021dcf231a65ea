import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { IconButton } from '../../components/Button';
import { colours, radius } from '../../constants/theme';
import type { VoiceNoteControl } from './useVoiceNote';

const HOLD_MS = 250;
const CANCEL_PX = 90;

/** Hold to record and lift to send, or slide left to discard. A plain press records until it is pressed again. */
export function RecordButton({ mode, refused, start, finish }: VoiceNoteControl): ReactElement {
  const slide = useSharedValue(0);
  const swell = useSharedValue(1);
  const moving = useAnimatedStyle(() => ({ transform: [{ translateX: slide.get() }, { scale: swell.get() }] }));
  const hold = Gesture.Pan()
    .enabled(!refused && mode !== 'locked')
    .activateAfterLongPress(HOLD_MS)
    .runOnJS(true)
    .onStart(() => {
      swell.set(withTiming(1.25, { duration: 120 }));
      start('held');
    })
    .onUpdate(({ translationX }) => {
      slide.set(Math.max(-CANCEL_PX, Math.min(0, translationX)));
      if (translationX <= -CANCEL_PX) finish(false);
    })
    .onEnd((_, lifted) => {
      swell.set(withTiming(1));
      slide.set(withTiming(0));
      finish(lifted);
    });

  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={hold}>
        <Animated.View style={moving}>
          <IconButton
            icon={mode === 'locked' ? 'send' : refused ? 'mic-off' : 'mic'}
            label={mode === 'locked' ? 'Send voice note' : 'Record voice note'}
            colour={mode ? colours.onAccent : colours.onPrimary}
            disabled={refused}
            onPress={() => (mode === 'locked' ? finish(true) : start('locked'))}
            // With a long-press handler, the end of a hold is not also a press.
            onLongPress={mode === 'locked' ? undefined : () => undefined}
            delayLongPress={HOLD_MS}
            style={[styles.button, mode && styles.live]}
          />
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  button: { borderRadius: radius.pill, backgroundColor: colours.primary },
  live: { backgroundColor: colours.accent },
});

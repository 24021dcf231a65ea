import { STEP_TITLES, type Step } from '@hvac/core/certificates/form';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colours, radius, size, space, tones } from '../../../constants/theme';
import { sameData } from './entries';

const STEP_WIDTH = 70;

export interface StepMark {
  step: Step;
  /** How many of its fields block submit. */
  missing: number;
  /** The engineer has been there, or has tried to submit. */
  seen: boolean;
  done: boolean;
}

interface Props {
  marks: StepMark[];
  current: Step;
  /** Must not change between draws. */
  onChoose(step: Step): void;
}

function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return shown;
}

function Mark({
  step,
  missing,
  seen,
  done,
  number,
  current,
  onChoose,
}: StepMark & Omit<Props, 'marks'> & { number: number }): ReactElement {
  const here = step === current;
  const ticked = done && !here;
  const label = [STEP_TITLES[step], missing > 0 && `${missing} to put right`, done && 'done']
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable role="tab" aria-selected={here} label={label} onPress={() => onChoose(step)} style={styles.step}>
      <View style={[styles.circle, ticked && styles.ticked, here && styles.here]}>
        {ticked ? (
          <Icon name="check" size={18} colour={colours.success} />
        ) : (
          <Text variant="label" maxFontSizeMultiplier={1.2} colour={here ? colours.onAccent : colours.muted}>
            {number}
          </Text>
        )}
      </View>
      {missing > 0 && (
        <View style={seen ? styles.alarm : styles.dot}>
          {seen && <Icon name="priority-high" size={12} colour={colours.card} />}
        </View>
      )}
      <Text
        variant="small"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        colour={here ? colours.accentText : colours.muted}
        style={styles.bold}
      >
        {STEP_TITLES[step]}
      </Text>
    </Touchable>
  );
}

/** Numbered circles that go to any step. On a phone it gives up its room to the keyboard. */
export const StepBar = memo(function StepBar({ marks, ...rest }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const hidden = useKeyboardShown();
  const index = marks.findIndex(({ step }) => step === rest.current);
  useEffect(() => {
    if (width > 0) scroller.current?.scrollTo({ x: (index + 0.5) * STEP_WIDTH - width / 2, animated: false });
  }, [index, width, hidden]);
  return (
    <View
      style={[styles.bar, hidden && styles.hidden]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.centred}
      >
        <View role="tablist" aria-label="Steps" style={styles.steps}>
          {marks.map((mark, at) => (
            <Mark key={mark.step} {...mark} {...rest} number={at + 1} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}, sameData);

const badge = {
  position: 'absolute',
  left: STEP_WIDTH / 2 + 7,
  borderRadius: radius.pill,
  borderWidth: 2,
  borderColor: colours.card,
} as const;

const styles = StyleSheet.create({
  bar: { backgroundColor: colours.card, borderBottomWidth: 1, borderBottomColor: colours.border },
  hidden: { display: 'none' },
  centred: { flexGrow: 1, justifyContent: 'center' },
  steps: { flexDirection: 'row' },
  step: { width: STEP_WIDTH, alignItems: 'center', gap: 2, paddingTop: space.sm, paddingBottom: 6 },
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: size.outline,
    borderColor: colours.inputBorder,
  },
  here: { backgroundColor: colours.accent, borderColor: colours.accent },
  ticked: { backgroundColor: tones.success.fill, borderColor: colours.success },
  dot: { ...badge, top: 6, padding: 4, backgroundColor: colours.accentText },
  alarm: { ...badge, top: 2, padding: 2, backgroundColor: colours.danger },
  bold: { fontWeight: '700' },
});

import { useEffect, useId, type ReactElement } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cardShadow, colours, radius, space, tones } from '../constants/theme';
import { registerHost, useFeedback, type Question, type Toast } from '../store/feedback';
import { useLocked } from '../store/account/lock';
import { Button } from './Button';
import { Icon } from './Icon';
import { Cover } from './Layer';
import { Card, Row } from './Layout';
import { LockCover } from './LockCover';
import { toneIcons } from './Notice';
import { Text } from './Text';

function Dialog({ title, message, answers, cancelLabel, settle }: Question): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const clear = { paddingTop: top + space.lg, paddingBottom: bottom + space.lg };
  return (
    <Cover label={title} onClose={() => settle(null)}>
      <ScrollView style={styles.scrim} contentContainerStyle={[styles.middle, clear]}>
        {/* It takes the focus from a harmful first answer, which a space typed just then would press. */}
        <Card gap="sm" style={styles.dialog} tabIndex={answers[0]?.danger ? -1 : undefined}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {message ? <Text style={styles.message}>{message}</Text> : null}
          {answers.map(({ label, danger }, index) => (
            <Button
              key={label}
              label={label}
              variant={danger ? 'danger' : index === 0 ? 'primary' : 'outline'}
              onPress={() => settle(index)}
            />
          ))}
          <Button label={cancelLabel} variant="outline" onPress={() => settle(null)} />
        </Card>
      </ScrollView>
    </Cover>
  );
}

/** Clears a tab bar, or a footer of a line and a row of buttons. */
const ABOVE_FOOTER = 108;

/** Always drawn, so that it knows of a keyboard that is already up, and a screen reader is already listening. */
function ToastPlace({ toast, atTop }: { toast: Toast | null; atTop?: boolean }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const margins = { marginTop: top + space.sm, marginBottom: bottom + ABOVE_FOOTER };
  useEffect(() => {
    // iOS has no live regions.
    if (toast && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-live="polite"
      style={[StyleSheet.absoluteFill, styles.toastPlace, !atTop && styles.atFoot]}
    >
      {toast && (
        <Row
          role={toast.tone === 'danger' ? 'alert' : undefined}
          style={[styles.toast, margins, { backgroundColor: tones[toast.tone].text }]}
        >
          <Icon name={toneIcons[toast.tone]} size={20} colour={colours.card} />
          <Text variant="label" colour={colours.card}>
            {toast.message}
          </Text>
        </Row>
      )}
    </KeyboardAvoidingView>
  );
}

/** Shows questions, toasts and the lock. The app has one and so has each modal, which nothing outside can cover. */
export function FeedbackHost({ toastsAtTop }: { toastsAtTop?: boolean }): ReactElement | null {
  const id = useId();
  useEffect(() => registerHost(id), [id]);
  const { hosts, question, toast } = useFeedback();
  const locked = useLocked();
  if (hosts.at(-1) !== id) return null;
  if (locked) return <LockCover />;
  return (
    <>
      {question && <Dialog {...question} />}
      <ToastPlace toast={toast} atTop={toastsAtTop} />
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colours.scrim },
  middle: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.lg },
  dialog: { width: '100%', maxWidth: 420, alignSelf: 'center', borderRadius: radius.lg, padding: 20 },
  message: { marginBottom: space.sm },
  toastPlace: { paddingHorizontal: space.md, alignItems: 'center', pointerEvents: 'none' },
  atFoot: { justifyContent: 'flex-end' },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderRadius: radius.md,
    boxShadow: cardShadow,
  },
});

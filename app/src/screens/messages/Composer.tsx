import type { Id } from '@hvac/core/records/common';
import { useEffect, type ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputKeyPressEvent, type TextStyle } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { inputStyles } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Row, useWide } from '../../components/Layout';
import { Text } from '../../components/Text';
import { colours, radius, size, space } from '../../constants/theme';
import { sendPhotos, useUnsentText } from '../../store/messages/composing';
import { choose, showError } from '../../store/feedback';
import { openSettings } from '../../store/permissions';
import { RecordButton } from './RecordButton';
import { useVoiceNote, type VoiceNoteControl } from './useVoiceNote';
import { clockTime } from './wording';

const SOURCES = [
  { value: 'camera', label: 'Take photo' },
  { value: 'library', label: 'Choose photos' },
] as const;

function RecordingBar({ mode, seconds, stopped, finish }: VoiceNoteControl): ReactElement {
  return (
    <Row grow style={styles.bar}>
      {mode === 'locked' && (
        <IconButton icon="delete" label="Discard voice note" colour={colours.danger} onPress={() => finish(false)} />
      )}
      <Icon name={stopped ? 'stop' : 'fiber-manual-record'} size={16} colour={colours.danger} />
      <Text variant="strong" role="timer">
        {seconds === null ? '…' : clockTime(seconds)}
      </Text>
      <Text variant="muted" role="alert" numberOfLines={1}>
        {mode === 'held' ? '‹ Slide to discard' : stopped ? 'Stopped' : 'Recording'}
      </Text>
    </Row>
  );
}

export function Composer({ conversationId }: { conversationId: Id }): ReactElement {
  const { text, type, send } = useUnsentText(conversationId);
  const voice = useVoiceNote(conversationId);
  const wide = useWide();
  useEffect(() => void sendPhotos(conversationId, 'interrupted').catch(showError), [conversationId]);

  async function attach(): Promise<void> {
    const source = await choose({ title: 'Send a photo', answers: SOURCES });
    if (source) await sendPhotos(conversationId, source);
  }

  function pressSend(): Promise<void> {
    voice.noteSend();
    return send();
  }

  /** At a desk, Enter sends and Shift+Enter starts a line. */
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send().catch(showError);
  }

  return (
    <>
      {voice.refused && (
        <Row spread style={styles.refused}>
          <Text variant="muted">The microphone is off.</Text>
          <Button variant="link" label="Open settings" onPress={() => openSettings('the microphone')} />
        </Row>
      )}
      <Row style={styles.row}>
        {voice.mode ? (
          <RecordingBar {...voice} />
        ) : (
          <Row grow gap="xs" style={styles.row}>
            <IconButton icon="add-a-photo" label="Send a photo" onPress={attach} style={styles.attach} />
            <TextInput
              multiline
              aria-label="Message"
              placeholder="Message"
              placeholderTextColor={colours.muted}
              maxFontSizeMultiplier={2}
              value={text}
              onChangeText={type}
              onKeyPress={wide && Platform.OS === 'web' ? sendOnEnter : undefined}
              style={[inputStyles.box, inputStyles.text, styles.input]}
            />
          </Row>
        )}
        {text.trim() && !voice.mode ? (
          <IconButton icon="send" label="Send" colour={colours.onAccent} onPress={pressSend} style={styles.send} />
        ) : (
          <RecordButton {...voice} />
        )}
      </Row>
    </>
  );
}

/** A phone's text box grows with its text unasked. */
const growing = Platform.select({ web: { fieldSizing: 'content' } as TextStyle });

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  bar: { minHeight: size.target },
  refused: { marginVertical: -space.sm },
  attach: { marginLeft: -space.sm },
  input: {
    flex: 1,
    minHeight: size.target,
    maxHeight: 132,
    paddingVertical: 12,
    paddingHorizontal: space.md,
    borderRadius: radius.xl,
    ...growing,
  },
  send: { borderRadius: radius.pill, backgroundColor: colours.accent },
});

import { localTime } from '@hvac/core/dates/dates';
import type { ImageRef } from '@hvac/core/records/common';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/Field';
import { FullScreen } from '../../components/FullScreen';
import { Icon, type IconName } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { MediaImage } from '../../components/MediaImage';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colours, radius, size, space } from '../../constants/theme';
import type { Delivery, ThreadMessage } from '../../data/messages/threads';
import { confirm } from '../../store/feedback';
import { discardMessage, retryMessage } from '../../store/messages/messages';
import { VoicePlayer } from './VoicePlayer';

const TICKS: Record<Delivery, { icon: IconName; word: string }> = {
  queued: { icon: 'schedule', word: 'Queued' },
  failed: { icon: 'error', word: 'Failed' },
  sent: { icon: 'done', word: 'Sent' },
  read: { icon: 'done-all', word: 'Read' },
};

function Picture({ image, label }: { image: ImageRef; label: string }): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const aspectRatio = Math.min(2, Math.max(0.75, image.width / image.height));
  return (
    <>
      <Touchable label={`Open ${label}`} onPress={() => setOpen(true)}>
        <MediaImage image={image} label={label} style={[styles.picture, { aspectRatio }]} />
      </Touchable>
      {open && (
        <FullScreen label={label} onClose={close}>
          <Screen title="Photo" scroll={false} onBack={close}>
            <MediaImage image={image} label={label} fit="contain" style={styles.whole} />
          </Screen>
        </FullScreen>
      )}
    </>
  );
}

function Failure({ id, body, refusal }: ThreadMessage): ReactElement {
  async function discard(): Promise<void> {
    if (await confirm({ title: 'Delete this unsent message?', label: 'Delete', danger: true }))
      await discardMessage(id);
  }
  return (
    <View style={styles.failure}>
      <FieldMessage error={refusal ?? undefined} />
      <Row>
        <Button variant="link" label="Delete" onPress={discard} />
        <Button variant="link" icon="refresh" label="Retry" onPress={() => retryMessage(id, body.conversationId)} />
      </Row>
    </View>
  );
}

interface Props {
  message: ThreadMessage;
  isGroup: boolean;
  /** Stands above it. */
  children: ReactNode;
}

export function Bubble({ message, isGroup, children }: Props): ReactElement {
  const { body, from, delivery, readBy } = message;
  const [ink, faint] = from ? [colours.text, colours.muted] : [colours.onHero, colours.onHeroMuted];
  const sender = from?.name ?? 'you';
  return (
    <Stack gap="xs">
      {children}
      <View role="group" aria-label={`From ${sender}`} style={[styles.bubble, from ? styles.theirs : styles.mine]}>
        {isGroup && from && (
          <Text variant="label" colour={colours.accentText} numberOfLines={1}>
            {from.name}
          </Text>
        )}
        {body.type === 'text' && (
          <Text selectable colour={ink}>
            {body.text}
          </Text>
        )}
        {body.type === 'photo' && <Picture image={body.image} label={`photo from ${sender}`} />}
        {body.type === 'voice' && <VoicePlayer audio={body.audio} seconds={body.durationS} ink={ink} faint={faint} />}
        <Row gap="xs" style={styles.foot}>
          <Text variant="small" colour={faint}>
            {localTime(new Date(body.sentAt))}
          </Text>
          {delivery && (
            <>
              <Icon name={TICKS[delivery].icon} size={16} colour={delivery === 'read' ? colours.accent : faint} />
              <Text variant="small" colour={faint}>
                {delivery === 'sent' && readBy > 0 ? `Read by ${readBy}` : TICKS[delivery].word}
              </Text>
            </>
          )}
        </Row>
      </View>
      {delivery === 'failed' && <Failure {...message} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '84%', gap: space.xs, paddingHorizontal: 12, paddingVertical: space.sm, borderRadius: radius.lg },
  mine: { alignSelf: 'flex-end', borderBottomRightRadius: radius.xs, backgroundColor: colours.hero },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: radius.xs,
    borderWidth: size.outline,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  foot: { alignSelf: 'flex-end' },
  failure: { alignItems: 'flex-end' },
  picture: { width: 220, maxWidth: '100%', marginTop: space.xs },
  whole: { flex: 1, borderRadius: 0 },
});

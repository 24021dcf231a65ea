import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row, Stack, surfaces } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colours, radius, size } from '../../constants/theme';
import type { ChatRow } from '../../data/messages/threads';
import { summaryOf, timeOrDay } from './wording';

function initials(name: string): string {
  const words = name.split(/\s+/).filter(Boolean);
  return [words[0], words.length > 1 ? words.at(-1) : '']
    .map((word) => [...(word ?? '')][0] ?? '')
    .join('')
    .toUpperCase();
}

function preview({ last, isGroup, others }: ChatRow): string {
  if (!last) return 'No messages yet';
  const sender = others.find(({ id }) => id === last.author);
  const prefix = sender ? (isGroup ? `${sender.name}: ` : '') : 'You: ';
  return prefix + summaryOf(last.body);
}

interface Props {
  chat: ChatRow;
  online: boolean;
  selected: boolean;
  onPress(): void;
}

export function ChatLine({ chat, online, selected, onPress }: Props): ReactElement {
  const { title, isGroup, unread, last } = chat;
  const when = last ? timeOrDay(last.body.sentAt) : '';
  const label = [title, unread > 0 && `${unread} unread`, online && 'online', preview(chat), when]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable label={label} onPress={onPress} style={[surfaces.card, styles.line, selected && styles.selected]}>
      <View style={styles.avatar}>
        {isGroup ? (
          <Icon name="groups" colour={colours.onHero} />
        ) : (
          <Text variant="strong" colour={colours.onHero} allowFontScaling={false}>
            {initials(title)}
          </Text>
        )}
        {online && <View style={styles.online} />}
      </View>
      <Stack gap="none" grow>
        <Row spread>
          <Text variant="strong" colour={colours.heading} numberOfLines={1}>
            {title}
          </Text>
          <Text variant="small" style={styles.fixed}>
            {when}
          </Text>
        </Row>
        <Row spread>
          <Text variant={unread > 0 ? 'label' : 'muted'} numberOfLines={1}>
            {preview(chat)}
          </Text>
          {unread > 0 && (
            <View style={styles.count}>
              <Text variant="label" colour={colours.onAccent} centre>
                {unread}
              </Text>
            </View>
          )}
        </Row>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  selected: { borderColor: colours.accent },
  fixed: { flexShrink: 0 },
  avatar: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colours.hero,
  },
  online: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 15,
    height: 15,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colours.card,
    backgroundColor: colours.success,
  },
  count: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colours.accent,
  },
});

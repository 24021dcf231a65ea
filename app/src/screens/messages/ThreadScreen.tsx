import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import type { Thread } from '../../data/messages/threads';
import { useParams } from '../../navigation/useNav';
import { useLeaverWatch, useOnlineMembers, useThread } from '../../store/messages/messages';
import { useReadOnly } from '../../store/team/readOnly';
import { Bubble } from './Bubble';
import { Composer } from './Composer';
import { useReading } from './useReading';
import { dayOf } from './wording';

const PAGE = 40;

function Messages({ thread, onMore }: { thread: Thread; onMore(): void }): ReactElement {
  const { messages, isGroup } = thread;
  const reading = useReading(thread);
  if (messages.length === 0) {
    return (
      <EmptyState icon="lock" title="No messages yet" message="Only the people in this chat receive what you send." />
    );
  }
  const days = messages.map(({ body }) => dayOf(body.sentAt));
  return (
    <List
      {...reading}
      inverted
      tabIndex={0}
      data={messages}
      initialNumToRender={14}
      onEndReached={onMore}
      contentContainerStyle={styles.list}
      renderItem={({ item, index }) => (
        <Bubble message={item} isGroup={isGroup}>
          {days[index] !== days[index + 1] && (
            <Text variant="small" centre style={styles.day}>
              {days[index]}
            </Text>
          )}
        </Bubble>
      )}
    />
  );
}

function Footer({ thread }: { thread: Thread }): ReactElement {
  if (useReadOnly()) return <ReadOnlyNotice />;
  if (thread.others.some(({ hasLeft }) => !hasLeft)) return <Composer conversationId={thread.id} />;
  return (
    <Notice tone="neutral">{`${thread.isGroup ? 'Everyone else here' : thread.title} has left the company.`}</Notice>
  );
}

export default function ThreadScreen(): ReactElement {
  const { id } = useParams('Thread');
  const [limit, setLimit] = useState(PAGE);
  const live = useThread(id, limit);
  const online = useOnlineMembers();
  const thread = live.data;
  useLeaverWatch();

  const present = thread?.others.filter(({ hasLeft }) => !hasLeft) ?? [];
  const members = [...present.map(({ name }) => name), 'you'].join(', ');
  const subtitle = thread?.isGroup ? members : present.some((other) => online.has(other.id)) ? 'Online' : undefined;
  return (
    <Screen
      title={thread?.title ?? 'Chat'}
      subtitle={subtitle}
      scroll={false}
      footer={thread && <Footer thread={thread} />}
    >
      <Loaded live={live} what="chat">
        {(loaded) => (
          <Messages thread={loaded} onMore={() => loaded.messages.length === limit && setLimit(limit + PAGE)} />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm }, day: { paddingVertical: space.xs, fontWeight: '700' } });

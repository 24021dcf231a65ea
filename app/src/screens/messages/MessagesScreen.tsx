import type { ReactElement } from 'react';
import { IconButton } from '../../components/Button';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/States';
import { ListDetail } from '../../components/ListDetail';
import { useNav } from '../../navigation/useNav';
import { useChats, useLeaverWatch, useOnlineMembers } from '../../store/messages/messages';
import { useReadOnly } from '../../store/team/readOnly';
import { ChatLine } from './ChatLine';

export default function MessagesScreen(): ReactElement {
  const nav = useNav();
  const live = useChats();
  const online = useOnlineMembers();
  const start = useReadOnly() ? undefined : { label: 'New chat', onPress: () => nav.go('NewChat') };
  useLeaverWatch();
  const empty = (
    <EmptyState
      icon="forum"
      title="No messages yet"
      message="Send text, photos and voice notes to anyone in your company."
      action={start}
    />
  );
  return (
    <ListDetail detail="Thread" prompt="Choose a chat to read it here.">
      {(open, selected) => (
        <Screen title="Messages" scroll={false} actions={start && <IconButton icon="add-comment" {...start} />}>
          <Loaded live={live}>
            {(chats) => (
              <List
                data={chats}
                initialNumToRender={12}
                extraData={[online, selected]}
                ListEmptyComponent={empty}
                renderItem={({ item }) => (
                  <ChatLine
                    chat={item}
                    online={!item.isGroup && item.others.some(({ id }) => online.has(id))}
                    selected={item.id === selected}
                    onPress={() => open(item.id)}
                  />
                )}
              />
            )}
          </Loaded>
        </Screen>
      )}
    </ListDetail>
  );
}

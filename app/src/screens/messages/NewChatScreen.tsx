import type { ReactElement } from 'react';
import { Section } from '../../components/Layout';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/States';
import { useNav } from '../../navigation/useNav';
import { useStanding } from '../../store/client';
import { openDirectChat, useColleagues, useOnlineMembers } from '../../store/messages/messages';

export default function NewChatScreen(): ReactElement {
  const nav = useNav();
  const live = useColleagues();
  const online = useOnlineMembers();
  const invite =
    useStanding().role === 'master' ? { label: 'Invite a member', onPress: () => nav.replace('Team') } : undefined;
  return (
    <Screen title="New chat">
      <Loaded live={live}>
        {(colleagues) =>
          colleagues.length === 0 ? (
            <EmptyState
              icon="group-add"
              title="Nobody to message yet"
              message="Colleagues appear here once they join your company."
              action={invite}
            />
          ) : (
            <>
              <MenuGroup>
                <MenuRow icon="groups" label="New group" onPress={() => nav.replace('NewGroup')} />
              </MenuGroup>
              <Section title="Colleagues">
                <MenuGroup>
                  {colleagues.map(({ id, name }) => (
                    <MenuRow
                      key={id}
                      icon="person"
                      label={name}
                      badge={online.has(id) ? { label: 'Online', tone: 'success' } : undefined}
                      onPress={async () => nav.replace('Thread', { id: await openDirectChat(id) })}
                    />
                  ))}
                </MenuGroup>
              </Section>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

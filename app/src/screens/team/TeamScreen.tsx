import { formatInstant } from '@hvac/core/dates/dates';
import { inGroups } from '@hvac/core/account/keys/codes';
import { PLANS, hasFreeSeat, type Role } from '@hvac/core/team/plans';
import type { OpenInvite } from '@hvac/core/protocol/company';
import type { Id } from '@hvac/core/records/common';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Layout';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { Screen } from '../../components/Screen';
import { Loaded, ProgressBar } from '../../components/States';
import { Text } from '../../components/Text';
import { getClient, useStanding } from '../../store/client';
import { choose, confirm } from '../../store/feedback';
import { useReadOnly } from '../../store/team/readOnly';
import { cancelInvite, invite, useTeam } from '../../store/team/team';
import type { NewInvite } from '../../sync/account/invites';
import type { Team } from '../../sync/account/roster';
import { InviteSheet } from './InviteSheet';
import { MastersOnly } from './MastersOnly';
import { MemberSheet } from './MemberSheet';
import { ROLE_LABELS, nameOf } from './names';
import { promptUpgrade } from './upgradePrompt';

const TITLE = 'Team and invites';

function Members({ team, onOpen }: { team: Team; onOpen: (id: Id) => void }): ReactElement {
  const { memberId, sync } = getClient();
  const online = useStore(sync.presence);
  return (
    <Section title="Members">
      <MenuGroup>
        {team.members.map((member) => (
          <MenuRow
            key={member.id}
            icon={member.role === 'master' ? 'verified-user' : 'engineering'}
            label={nameOf(member)}
            detail={ROLE_LABELS[member.role] + (member.id === memberId ? ' (you)' : '')}
            badge={member.id !== memberId && online.has(member.id) ? { label: 'Online', tone: 'success' } : undefined}
            onPress={() => onOpen(member.id)}
          />
        ))}
      </MenuGroup>
    </Section>
  );
}

function Invites({ team, onChanged }: { team: Team; onChanged: () => void }): ReactElement | null {
  async function cancel({ code }: OpenInvite): Promise<void> {
    const message = 'It stops working at once. An invite cannot be shown twice, so make a new one if it was lost.';
    const answers = { label: 'Cancel invite', cancelLabel: 'Keep it', danger: true };
    if (!(await confirm({ title: `Cancel invite ${inGroups(code)}?`, message, ...answers }))) return;
    await cancelInvite(code).finally(onChanged);
  }
  const whom = ({ replaces, role }: OpenInvite): string =>
    replaces ? nameOf(team.members.find(({ id }) => id === replaces)) : ROLE_LABELS[role];

  if (team.invites.length === 0) return null;
  return (
    <Section title="Open invites">
      <MenuGroup>
        {team.invites.map((open) => (
          <MenuRow
            key={open.code}
            icon="schedule-send"
            label={`${whom(open)} · ${inGroups(open.code)}`}
            detail={`Until ${formatInstant(open.expiresAt)}`}
            onPress={() => cancel(open)}
          />
        ))}
      </MenuGroup>
    </Section>
  );
}

function TeamAndInvites(): ReactElement {
  const live = useTeam();
  const { plan } = useStanding();
  const readOnly = useReadOnly();
  const [openId, setOpenId] = useState<Id | null>(null);
  const [made, setMade] = useState<NewInvite | null>(null);
  const member = live.data?.members.find(({ id }) => id === openId);

  async function makeInvite(role: Role, replaces: Id | null): Promise<void> {
    const created = await invite(role, replaces).finally(live.reload);
    setOpenId(null);
    if (created) setMade(created);
    else await promptUpgrade(plan);
  }

  async function inviteSomeone(): Promise<void> {
    if (live.data && !hasFreeSeat(plan, live.data.seats.used)) return promptUpgrade(plan);
    const role = await choose({
      title: 'Invite as',
      message: 'Engineers send their certificates for approval. Masters approve them and manage the company.',
      answers: (['engineer', 'master'] as const).map((value) => ({ value, label: ROLE_LABELS[value] })),
    });
    if (role) await makeInvite(role, null);
  }

  const button = <Button variant="accent" icon="person-add" label="Invite a member" onPress={inviteSomeone} />;
  return (
    <Screen title={TITLE} footer={live.data && !readOnly && button}>
      <ReadOnlyNotice />
      <Loaded live={live}>
        {(team) => (
          <>
            <Card gap="xs">
              <Text variant="heading">{PLANS[plan].name}</Text>
              <ProgressBar
                label={`${team.seats.used} of ${team.seats.limit} ${team.seats.limit === 1 ? 'seat' : 'seats'} taken`}
                fraction={team.seats.used / team.seats.limit}
              />
            </Card>
            <Members team={team} onOpen={setOpenId} />
            <Invites team={team} onChanged={live.reload} />
          </>
        )}
      </Loaded>
      {/* One modal gives way to the next, since iOS will not present a second while the first is up. */}
      {made ? (
        <InviteSheet invite={made} onClose={() => setMade(null)} />
      ) : (
        member && (
          <MemberSheet
            member={member}
            onChanged={live.reload}
            onReinvite={() => makeInvite(member.role, member.id)}
            onClose={() => setOpenId(null)}
          />
        )
      )}
    </Screen>
  );
}

export default function TeamScreen(): ReactElement {
  return (
    <MastersOnly title={TITLE}>
      <TeamAndInvites />
    </MastersOnly>
  );
}

import { formatInstant } from '@hvac/core/dates/dates';
import type { Role } from '@hvac/core/team/plans';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Choice';
import { Facts } from '../../components/Facts';
import { Sheet } from '../../components/Sheet';
import { getClient } from '../../store/client';
import { confirm, toast } from '../../store/feedback';
import { removeFromCompany, setRole } from '../../store/team/team';
import type { Colleague } from '../../sync/account/roster';
import { ROLE_LABELS, nameOf } from './names';

const ROLES = (['engineer', 'master'] as const).map((value) => ({ value, label: ROLE_LABELS[value] }));

interface Props {
  member: Colleague;
  onChanged: () => void;
  onReinvite: () => Promise<void>;
  onClose: () => void;
}

export function MemberSheet({ member, onChanged, onReinvite, onClose }: Props): ReactElement {
  const name = nameOf(member);
  const isSelf = member.id === getClient().memberId;

  async function changeRole(role: Role): Promise<void> {
    if (role === member.role) return;
    const stepDown = {
      title: 'Stop being a master?',
      message: 'Only another master can undo this.',
      label: 'Step down',
    };
    if (isSelf && !(await confirm(stepDown))) return;
    await setRole(member.id, role);
    onChanged();
  }

  async function reinvite(): Promise<void> {
    const message = `For someone who has lost both phone and recovery code. It works only with ${name}'s own sign-in, and signs out their other devices.`;
    if (await confirm({ title: `Re-invite ${name}?`, message, label: 'Make invite' })) await onReinvite();
  }

  async function removeThem(): Promise<void> {
    const message =
      'They are signed out, and work that they have not sent is lost. Their certificates stay. The company key changes and open invites are cancelled.';
    if (!(await confirm({ title: `Remove ${name}?`, message, label: 'Remove', danger: true }))) return;
    await removeFromCompany(member.id);
    toast(`${name} has been removed`);
    onChanged();
    onClose();
  }

  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={
        !isSelf && (
          <>
            <Button variant="outline" icon="key" label="Re-invite" onPress={reinvite} />
            <Button variant="danger" icon="person-remove" label="Remove from company" onPress={removeThem} />
          </>
        )
      }
    >
      <Facts
        facts={[
          ['F-Gas operative number', member.profile?.fgasOperativeNo],
          ['Category', member.profile?.category],
          ['Joined', formatInstant(member.joinedAt)],
        ]}
      />
      <Chips
        label="Role"
        hint="A master approves certificates and manages the team, branding and plan."
        options={ROLES}
        value={member.role}
        onChange={changeRole}
      />
    </Sheet>
  );
}

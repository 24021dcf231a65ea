import { canHandOver, handOverOf } from '@hvac/core/certificates/handOver';
import { withValue } from '@hvac/core/certificates/paths';
import { formatInstant } from '@hvac/core/dates/dates';
import { isTeamPlan } from '@hvac/core/team/plans';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { MenuGroup, MenuRow } from '../../../components/Menu';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useNav } from '../../../navigation/useNav';
import { handOver } from '../../../store/certificates/handOver';
import { useStanding } from '../../../store/client';
import { toast } from '../../../store/feedback';
import { useColleagues } from '../../../store/messages/messages';
import { useToday } from '../../../store/today';
import { useDraft, useEditor } from './context';

const TITLE = 'Hand to an engineer';

function Engineers({ onClose }: { onClose(): void }): ReactElement {
  const nav = useNav();
  const editor = useEditor();
  const colleagues = useColleagues().data;
  async function choose(id: string, name: string): Promise<void> {
    await handOver(editor, id);
    onClose();
    toast(`Handed to ${name}.`);
    nav.backTo('Certificates');
  }
  return (
    <Sheet title={TITLE} onClose={onClose}>
      <Text variant="muted">
        {colleagues?.length === 0
          ? 'Nobody else is in the team yet. Invite them from More.'
          : 'It joins their drafts. Unless readings have been taken, it gets their instruments, and they set the visit date if you have not.'}
      </Text>
      {colleagues?.map(({ id, name }) => (
        <MenuGroup key={id}>
          <MenuRow icon="person" label={name} onPress={() => choose(id, name)} />
        </MenuGroup>
      ))}
    </Sheet>
  );
}

export function HandOverButton(): ReactElement | null {
  const { role, plan } = useStanding();
  const [open, setOpen] = useState(false);
  if (!canHandOver(useDraft()) || role !== 'master' || !isTeamPlan(plan)) return null;
  return (
    <>
      <Button variant="link" icon="assignment-ind" label={TITLE} onPress={() => setOpen(true)} />
      {open && <Engineers onClose={() => setOpen(false)} />}
    </>
  );
}

/** It stays on every step until the visit has a date. */
export function PreparedNotice({ always }: { always: boolean }): ReactElement | null {
  const draft = useDraft();
  const { change } = useEditor();
  const today = useToday();
  const entry = handOverOf(draft);
  if (!entry || (draft.visitDate && !always)) return null;
  const date = {
    label: 'The visit is today',
    onPress: () => change((latest) => withValue(latest, 'visitDate', today)),
  };
  return (
    <Notice title={`Prepared by ${entry.memberName}`} action={draft.visitDate ? undefined : date}>
      {`Handed ${entry.detail.replace(/^To/, 'to')}, ${formatInstant(entry.at)}.`}
    </Notice>
  );
}

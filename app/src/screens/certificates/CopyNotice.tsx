import type { Id } from '@hvac/core/records/common';
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useNav } from '../../navigation/useNav';
import { turnIntoCorrection, useRival } from '../../store/certificates/conflicts';
import { confirm } from '../../store/feedback';

interface Props {
  id: Id;
  conflictOf: Id | null;
  /** Given for a draft. It carries out `turn`, and goes wherever suits the screen. */
  onCorrect?(turn: () => Promise<void>): Promise<void>;
}

/** Says when a visit has more than one version, of which only one can be issued. */
export function CopyNotice({ id, conflictOf, onCorrect }: Props): ReactElement | null {
  const nav = useNav();
  const rival = useRival(id);
  const other = rival?.id ?? conflictOf;
  if (!other) return null;

  async function correct(): Promise<void> {
    const message = `It is signed again and gets a number of its own. ${rival?.number} is then marked as superseded.`;
    if (!(await confirm({ title: 'Make this a correction?', message, label: 'Make it a correction' }))) return;
    await onCorrect?.(() => turnIntoCorrection(id));
  }
  const action =
    rival?.number && onCorrect
      ? { label: `Correct ${rival.number} with this`, onPress: correct }
      : { label: 'Open the other version', onPress: () => nav.go('CertificateDetail', { id: other }) };
  return (
    <Notice tone="warning" title={conflictOf ? 'Conflict copy' : 'Another version exists'} action={action}>
      {rival?.text ?? 'This certificate was changed in two places at once. Only one version can be issued.'}
    </Notice>
  );
}

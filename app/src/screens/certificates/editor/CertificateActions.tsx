import { TYPE_LABELS } from '@hvac/core/certificates/state';
import type { Id } from '@hvac/core/records/common';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { MenuGroup, MenuRow } from '../../../components/Menu';
import { useNav } from '../../../navigation/useNav';
import type { CertificateDetail } from '../../../store/certificates/lists';
import {
  correctCertificate,
  discardDraft,
  duplicateCertificate,
  mayMove,
  reopenCertificate,
  startAnotherSystem,
} from '../../../store/certificates/commands';
import { choose, confirm } from '../../../store/feedback';
import { useReadOnly } from '../../../store/team/readOnly';

const SERVICES = (['serviceQuick', 'serviceFull'] as const).map((value) => ({ value, label: TYPE_LABELS[value] }));

/** The way back into a draft, or into a certificate that was sent back. */
export function EditButton({ certificate: { id, body } }: CertificateDetail): ReactElement | null {
  const nav = useNav();
  const readOnly = useReadOnly();
  const rejected = body.status === 'rejected';
  if (readOnly || !mayMove(body, 'draft') || !(rejected || body.status === 'draft')) return null;
  async function edit(): Promise<void> {
    if (rejected) await reopenCertificate(id);
    nav.go('Editor', { id });
  }
  return <Button variant="accent" icon="edit" label={rejected ? 'Edit' : 'Continue editing'} onPress={edit} />;
}

/** The certificates that can be started from this one, or for a draft, the way to be rid of it. */
export function CertificateActions({ certificate: { id, body }, row }: CertificateDetail): ReactElement | null {
  const nav = useNav();
  const open = async (draft: Promise<Id>): Promise<void> => nav.go('Editor', { id: await draft });
  const { unitId } = body;
  if (useReadOnly()) return null;

  async function duplicate(): Promise<void> {
    const message = 'The customer and equipment carry over. Readings, gas and signatures do not.';
    const type = await choose({ title: 'Which kind of service?', message, answers: SERVICES });
    if (type) await open(duplicateCertificate(id, type));
  }

  async function correct(): Promise<void> {
    const message = `You edit and sign a copy. It gets a number of its own, and ${row.number} is then marked as superseded.`;
    if (await confirm({ title: 'Correct this certificate?', message, label: 'Start a correction' }))
      await open(correctCertificate(id));
  }

  if (body.status === 'draft') {
    const discard = async (): Promise<unknown> => (await discardDraft(id, body)) && nav.back();
    return mayMove(body, 'discarded') ? (
      <Button variant="danger" icon="delete-outline" label="Discard draft" onPress={discard} />
    ) : null;
  }
  return (
    <MenuGroup>
      {unitId && (
        <MenuRow icon="history" label="Unit and service history" onPress={() => nav.go('Unit', { id: unitId })} />
      )}
      <MenuRow icon="content-copy" label="Duplicate as service" onPress={duplicate} />
      <MenuRow icon="add-home-work" label="Another system on this site" onPress={() => open(startAnotherSystem(id))} />
      {row.state === 'issued' && !row.supersededBy && (
        <MenuRow icon="edit-note" label="Correct this certificate" onPress={correct} />
      )}
    </MenuGroup>
  );
}

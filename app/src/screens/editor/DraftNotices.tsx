import type { Step } from '@hvac/core/certificate/form';
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useDraft } from './context';

/** Where this draft came from, and what a change to it would cost. */
export function DraftNotices({ step }: { step: Step }): ReactElement {
  const { rejectReason, corrects, conflictOf, engineerSignature, customerSignature } = useDraft();
  const signed = (engineerSignature ?? customerSignature) !== null && step !== 'sign' && step !== 'finish';
  return (
    <>
      {rejectReason ? (
        <Notice tone="warning" title="Sent back by a master">
          {rejectReason}
        </Notice>
      ) : null}
      {corrects && <Notice>{`Once issued, this supersedes ${corrects.number}.`}</Notice>}
      {conflictOf && (
        <Notice tone="warning">This is a copy, kept because the certificate was changed in two places at once.</Notice>
      )}
      {signed && <Notice tone="neutral">Signed. Changing anything here clears the signatures.</Notice>}
    </>
  );
}

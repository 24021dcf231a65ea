import type { Step } from '@hvac/core/certificates/form';
import { clearedByMerge } from '@hvac/core/certificates/merge';
import { blocks, type Problem } from '@hvac/core/certificates/problems';
import type { ReactElement } from 'react';
import { Section } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useNav } from '../../../navigation/useNav';
import { CopyNotice } from '../CopyNotice';
import { useChecked, useEditor } from './context';
import { PreparedNotice } from './HandOver';
import { NamedOffers } from './Offers';
import { ProblemRow } from './SubmitSheet';

interface Props {
  step: Step;
  onJump(problem: Problem): void;
}

/** Where this draft came from, and what a change to it would cost. */
export function DraftNotices({ step, onJump }: Props): ReactElement {
  const nav = useNav();
  const { id, saved } = useEditor();
  const { draft, problems } = useChecked();
  const { rejectReason, corrects, conflictOf, engineerSignature, customerSignature } = draft;
  const signed = (engineerSignature ?? customerSignature) !== null && step !== 'sign' && step !== 'finish';
  const open =
    step === 'sign' ? problems.filter((problem) => problem.step !== 'sign' && problem.step !== 'finish') : [];
  const first = open.find(blocks) ?? open[0];
  async function correct(turn: () => Promise<void>): Promise<void> {
    await saved();
    await turn();
    nav.backTo('CertificateDetail', { id });
  }
  return (
    <>
      {rejectReason ? (
        <Notice tone="warning" title="Sent back by a master">
          {rejectReason}
        </Notice>
      ) : null}
      <PreparedNotice always={step === 'customer' || step === 'unit'} />
      {corrects && <Notice>{`Once issued, this supersedes ${corrects.number}.`}</Notice>}
      <CopyNotice id={id} conflictOf={conflictOf} onCorrect={correct} />
      {clearedByMerge(draft) && !(engineerSignature && customerSignature) && (
        <Notice tone="warning" title="Signatures cleared">
          Changes made on another device were merged in after signing. Check them, then sign again.
        </Notice>
      )}
      {/* Using an offer after signing would clear the signatures, so all are shown first. */}
      <NamedOffers all={step === 'sign'} />
      {signed && <Notice tone="neutral">Signed. Most changes now clear the signatures.</Notice>}
      {first && (
        <Section title={open.length > 1 ? `${open.length} things to look at first` : 'Look at this first'}>
          <Text variant="muted">A change after signing clears the signatures.</Text>
          <ProblemRow problem={first} onJump={onJump} />
        </Section>
      )}
    </>
  );
}

import type { Step } from '@hvac/core/certificates/form';
import { blocks, type Problem } from '@hvac/core/certificates/problems';
import type { ReactElement } from 'react';
import { Section } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useChecked } from './context';
import { ProblemRow } from './SubmitSheet';

interface Props {
  step: Step;
  onJump(problem: Problem): void;
}

/** Where this draft came from, and what a change to it would cost. */
export function DraftNotices({ step, onJump }: Props): ReactElement {
  const { draft, problems } = useChecked();
  const { rejectReason, corrects, conflictOf, engineerSignature, customerSignature } = draft;
  const signed = (engineerSignature ?? customerSignature) !== null && step !== 'sign' && step !== 'finish';
  const open =
    step === 'sign' ? problems.filter((problem) => problem.step !== 'sign' && problem.step !== 'finish') : [];
  const first = open.find(blocks) ?? open[0];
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
      {first && (
        <Section title={open.length > 1 ? `${open.length} things to look at first` : 'Look at this first'}>
          <Text variant="muted">A change after signing clears the signatures.</Text>
          <ProblemRow problem={first} onJump={onJump} />
        </Section>
      )}
    </>
  );
}

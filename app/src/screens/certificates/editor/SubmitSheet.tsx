import { STEP_TITLES } from '@hvac/core/certificates/form';
import { blocks, type Problem } from '@hvac/core/certificates/problems';
import { concernsWording } from '@hvac/core/certificates/wording/concerns';
import { isTeamPlan } from '@hvac/core/team/plans';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Section } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { usePlan } from '../../../store/certificates/subject';
import { useStanding } from '../../../store/client';
import { Concerns } from '../Concerns';
import { useChecked } from './context';
import { PlannedChanges, Questions } from './Identity';
import { OpenOffersNotice } from './Offers';
import { RegionAnswer } from './RegionAnswer';
import { Suggestion } from './Suggestion';

interface Props {
  onJump(problem: Problem): void;
  onSubmit(): Promise<void>;
  onClose(): void;
}

export function ProblemRow({ problem, onJump }: { problem: Problem } & Pick<Props, 'onJump'>): ReactElement {
  return (
    <Suggestion
      icon={blocks(problem) ? 'error' : 'help'}
      tone={blocks(problem) ? 'danger' : 'warning'}
      title={`${STEP_TITLES[problem.step]} · ${problem.name}`}
      detail={problem.message}
      onPress={() => onJump(problem)}
    />
  );
}

/** Every problem, each a way to its field. When none of them blocks, it is the last word before the draft is locked. */
export function SubmitSheet({ onJump, onSubmit, onClose }: Props): ReactElement {
  const team = isTeamPlan(useStanding().plan);
  const { draft, problems, sections } = useChecked();
  const { questions, steps, read } = usePlan(draft);
  const asking = questions.length > 0;
  // These sections' warnings are advice for the pipework step. Any hazard is among the concerns.
  const warnings = sections.flatMap(({ key, warnings = [] }) => (key === 'charge' || key === 'safety' ? [] : warnings));
  const blocking = problems.filter(blocks);
  const odd = problems.filter((problem) => !blocks(problem) && problem.path !== 'site.region');
  const [first] = blocking;
  const row = (problem: Problem): ReactElement => <ProblemRow key={problem.path} problem={problem} onJump={onJump} />;
  const ready = team
    ? {
        title: 'Send for approval?',
        label: 'Send for approval',
        then: 'A master will approve it, or send it back with a reason.',
      }
    : {
        title: 'Issue this certificate?',
        label: 'Issue certificate',
        then: 'It gets the next number, and after that can only be corrected by a new certificate.',
      };

  return (
    <Sheet
      title={
        first
          ? `${blocking.length} ${blocking.length > 1 ? 'things' : 'thing'} to put right`
          : asking
            ? 'Before you submit'
            : ready.title
      }
      onClose={onClose}
      footer={
        first ? (
          <Button label="Go to the first" onPress={() => onJump(first)} />
        ) : (
          !asking && <Button disabled={!read} variant="accent" label={ready.label} onPress={onSubmit} />
        )
      }
    >
      {first ? (
        <Section title="Needed before you submit">{blocking.map(row)}</Section>
      ) : (
        !asking && <Text>{ready.then}</Text>
      )}
      <Questions questions={questions.slice(0, 1)} />
      <Concerns concerns={concernsWording(draft)} />
      <RegionAnswer />
      <OpenOffersNotice />
      {odd.length + warnings.length > 0 && (
        <Section title="Worth a second look">
          {odd.map(row)}
          {warnings.map((warning) => (
            <Notice key={warning} tone="warning">
              {warning}
            </Notice>
          ))}
        </Section>
      )}
      {!first && !asking && <PlannedChanges steps={steps} />}
    </Sheet>
  );
}

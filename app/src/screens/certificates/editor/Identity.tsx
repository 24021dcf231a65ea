import type { Step } from '@hvac/core/certificates/identity/plan';
import type { Question } from '@hvac/core/certificates/identity/questions';
import { keepingTyped, typingLost } from '@hvac/core/certificates/subject';
import { detailLabel, type Part } from '@hvac/core/customers/details';
import type { ReactElement } from 'react';
import { Inset, Section, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { usePlan, type Relink } from '../../../store/certificates/subject';
import { choose } from '../../../store/feedback';
import { useDraft, useEditor } from './context';
import { Suggestion } from './Suggestion';

/** Changes the customer, site or unit, and asks first if that would wipe something that was entered. */
export function useRelink(): (edit: Relink) => Promise<void> {
  const { get, change } = useEditor();
  return async (edit) => {
    const lost = typingLost(get(), edit(get()));
    if (lost.length === 0) return change(edit);
    const chosen = await choose<Relink>({
      title: 'Keep what you entered?',
      message: `This would replace: ${lost.map(detailLabel).join(', ')}.`,
      answers: [
        { value: (draft) => keepingTyped(draft, edit(draft)), label: 'Keep it' },
        { value: edit, label: 'Replace it', danger: true },
      ],
    });
    if (chosen) await change(chosen);
  };
}

export function Questions({ questions }: { questions: readonly Question[] }): ReactElement {
  const { change } = useEditor();
  return (
    <>
      {questions.map(({ part, title, message, answers }) => (
        <Stack key={part} gap="sm" role="group" aria-label={title}>
          <Notice tone="warning" title={title}>
            {message}
          </Notice>
          {answers.map(({ label, detail = '', apply }, index) => (
            <Suggestion
              key={index}
              icon="radio-button-unchecked"
              title={label}
              detail={detail}
              onPress={() => change(apply)}
            />
          ))}
        </Stack>
      ))}
    </>
  );
}

/** Beside the field that raised it. */
export function PartQuestion({ part }: { part: Part }): ReactElement {
  return <Questions questions={usePlan(useDraft()).questions.filter((question) => question.part === part)} />;
}

/** Above the signatures, since an answer may change what they vouch for. */
export const NextQuestion = (): ReactElement => <Questions questions={usePlan(useDraft()).questions.slice(0, 1)} />;

export function PlannedChanges({ steps }: { steps: readonly Step[] }): ReactElement | null {
  return steps.length === 0 ? null : (
    <Section title="Changes to your records">
      <Inset gap="sm">
        {steps.map(({ title, lines }) => (
          <Stack key={title} gap="none">
            <Text variant="label">{title}</Text>
            <Text variant="muted">{lines.join('\n')}</Text>
          </Stack>
        ))}
      </Inset>
    </Section>
  );
}

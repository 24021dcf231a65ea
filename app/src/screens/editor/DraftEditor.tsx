import { fieldsOf, sectionsOf, STEP_TITLES } from '@hvac/core/certificate/form';
import { problemsOf, stockProblems } from '@hvac/core/certificate/problems';
import { TYPE_LABELS } from '@hvac/core/certificate/state';
import type { Certificate } from '@hvac/core/certificate/types';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { space } from '../../constants/theme';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { useNav } from '../../navigation/useNav';
import { discardDraft, submitCertificate } from '../../store/certificates';
import type { DraftForm } from '../../store/draft';
import { useGasLineProblems } from '../../store/stock';
import { DraftContext, useEditor } from './context';
import { DraftNotices } from './DraftNotices';
import type { StepState } from './entries';
import { markOf } from './marks';
import { SectionView } from './SectionView';
import { StepBar } from './StepBar';
import { SubmitSheet } from './SubmitSheet';
import { useSteps } from './useSteps';

export function DraftEditor({ form, saveError }: Omit<DraftForm, 'editing'>): ReactElement {
  const nav = useNav();
  const editor = useEditor();
  const { id, saved, focus } = editor;
  const draft = useWatch({ control: form.control }) as Certificate;
  const steps = useSteps(draft, editor);
  const [reviewing, setReviewing] = useState(false);
  useLeaveGuard(saveError !== null);

  const sections = sectionsOf(draft);
  const problems = problemsOf(draft, stockProblems(useGasLineProblems(id, draft)), sections);
  const { isSubmitted } = form.formState;
  const marks = steps.all.map((step) => ({
    ...markOf(draft, step, sections, problems),
    seen: isSubmitted || steps.left.includes(step),
  }));
  const index = steps.all.indexOf(steps.current);
  const [previous, next] = [steps.all[index - 1], steps.all[index + 1]];
  const shown = sections.filter(({ step }) => step === steps.current);
  const state: StepState = {
    draft,
    problems: new Map(problems.map((problem) => [problem.path, problem])),
    showBlanks: marks[index]?.seen ?? false,
    target: steps.target,
  };
  useEffect(() => focus.setOrder(fieldsOf(shown).map(({ path }) => path)));

  async function review(): Promise<void> {
    Keyboard.dismiss();
    await form.handleSubmit(
      () => undefined,
      (errors) => steps.go(problems.find(({ path }) => path in errors)?.step ?? steps.current),
    )();
    setReviewing(true);
  }

  async function submit(): Promise<void> {
    await saved();
    await submitCertificate(id);
    setReviewing(false);
    nav.backTo('CertificateDetail', { id });
  }

  async function preview(): Promise<void> {
    await saved();
    nav.go('Preview', { id });
  }

  async function discard(): Promise<void> {
    await saved();
    if (await discardDraft(id, form.getValues())) nav.backTo('Certificates');
  }

  return (
    <DraftContext value={draft}>
      <Screen
        title={TYPE_LABELS[draft.type]}
        scrollRef={focus.scroller}
        actions={
          <>
            <IconButton icon="visibility" label="Preview" onPress={preview} />
            <IconButton icon="delete-outline" label="Discard draft" onPress={discard} />
          </>
        }
        top={<StepBar marks={marks} current={steps.current} onChoose={steps.go} />}
        footer={
          <>
            {saveError && (
              <Notice
                tone="danger"
                title="Your last changes are not saved"
                action={{ label: 'Try again', onPress: saved }}
              >
                {saveError.message}
              </Notice>
            )}
            <Row>
              {previous && <Button variant="outline" label="Previous" onPress={() => steps.go(previous)} />}
              {next ? (
                <Button key="next" grow label={`Next: ${STEP_TITLES[next]}`} onPress={() => steps.go(next)} />
              ) : (
                <Button key="submit" grow variant="accent" icon="send" label="Submit" onPress={review} />
              )}
            </Row>
          </>
        }
      >
        <View ref={focus.content} collapsable={false} style={styles.step}>
          <DraftNotices step={steps.current} problems={problems} onJump={steps.jump} />
          {shown.map((section) => (
            <SectionView key={section.key} section={section} state={state} />
          ))}
        </View>
      </Screen>
      {reviewing && (
        <SubmitSheet
          problems={problems}
          warnings={sections.flatMap(({ key, warnings = [] }) => (key === 'charge' ? [] : warnings))}
          onJump={(problem) => {
            setReviewing(false);
            steps.jump(problem);
          }}
          onSubmit={submit}
          onClose={() => setReviewing(false)}
        />
      )}
    </DraftContext>
  );
}

const styles = StyleSheet.create({ step: { gap: space.md } });

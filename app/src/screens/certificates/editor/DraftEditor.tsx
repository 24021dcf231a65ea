import { STEP_TITLES } from '@hvac/core/certificates/form';
import { blocks } from '@hvac/core/certificates/problems';
import { TYPE_LABELS } from '@hvac/core/certificates/state';
import { memo, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useLeaveGuard } from '../../../navigation/useLeaveGuard';
import { useNav } from '../../../navigation/useNav';
import { discardDraft, mayMove, submitCertificate } from '../../../store/certificates/commands';
import type { OpenDraft } from '../../../store/certificates/draft';
import { CheckedDraft } from './CheckedDraft';
import { useEditor, useLatest } from './context';
import { StepMarks, StepView } from './StepView';
import { SubmitSheet } from './SubmitSheet';
import { useSteps } from './useSteps';

/** Not drawn again with the screen round it, which follows the account and the sync. */
export const DraftEditor = memo(function DraftEditor({ form, saveError }: Omit<OpenDraft, 'editing'>): ReactElement {
  const nav = useNav();
  const { id, get, saved, focus } = useEditor();
  const type = useLatest('type', (draft) => draft.type);
  const [submitTried, setSubmitTried] = useState(false);
  const steps = useSteps(type, submitTried);
  const index = steps.all.indexOf(steps.current);
  const [previous, next] = [steps.all[index - 1], steps.all[index + 1]];
  const [reviewing, setReviewing] = useState(false);
  useLeaveGuard(saveError !== null);

  async function review(): Promise<void> {
    Keyboard.dismiss();
    await saved();
    const first = form.checked().problems.find(blocks);
    if (first) steps.go(first.step);
    setSubmitTried(true);
    setReviewing(true);
  }

  async function submit(): Promise<void> {
    await saved();
    const place = await submitCertificate(id);
    setReviewing(false);
    nav.backTo('CertificateDetail', { id: place });
  }

  async function preview(): Promise<void> {
    await saved();
    nav.go('Preview', { id });
  }

  async function discard(): Promise<void> {
    await saved();
    if (await discardDraft(id, get())) nav.backTo('Certificates');
  }

  return (
    <CheckedDraft form={form}>
      <Screen
        title={TYPE_LABELS[type]}
        scrollRef={focus.scroller}
        onScroll={focus.scrolled}
        actions={
          <>
            <IconButton icon="visibility" label="Preview" onPress={preview} />
            {mayMove(get(), 'discarded') && (
              <IconButton icon="delete-outline" label="Discard draft" onPress={discard} />
            )}
          </>
        }
        top={<StepMarks steps={steps} />}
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
        <StepView steps={steps} />
      </Screen>
      {reviewing && (
        <SubmitSheet
          onJump={(problem) => {
            setReviewing(false);
            steps.jump(problem);
          }}
          onSubmit={submit}
          onClose={() => setReviewing(false)}
        />
      )}
    </CheckedDraft>
  );
});

import { concernsOf } from '@hvac/core/certificates/concerns';
import { fieldsOf, STEP_TITLES } from '@hvac/core/certificates/form';
import type { ReactElement } from 'react';
import { Concerns } from '../Concerns';
import { useChecked } from './context';
import type { Steps } from './useSteps';

/** What to know before signing. Each that contradicts a pass leads to where it is put right. */
export function DraftConcerns({ onJump }: { onJump: Steps['jump'] }): ReactElement {
  const { draft, sections } = useChecked();
  const concerns = concernsOf(draft).map(({ path, ...concern }) => {
    const step = sections.find((section) => fieldsOf([section]).some((field) => field.path === path))?.step;
    if (!step || concern.state !== 'open') return concern;
    return { ...concern, action: { label: `Go to ${STEP_TITLES[step]}`, onPress: () => onJump({ step, path }) } };
  });
  return <Concerns concerns={concerns} />;
}

import { stepsOf, type Step } from '@hvac/core/certificates/form';
import type { Path } from '@hvac/core/certificates/paths';
import type { Problem } from '@hvac/core/certificates/problems';
import type { Certificate, CertificateType } from '@hvac/core/certificates/records';
import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useParams } from '../../../navigation/useNav';
import { useEditor } from './context';
import type { StepState } from './entries';

export interface Steps {
  all: Step[];
  current: Step;
  /** Those that the engineer has been to and left, or all of them once Submit has been tried. */
  seen: readonly Step[];
  target: StepState['target'];
  go(step: Step): void;
  jump(to: Pick<Problem, 'step' | 'path'>): void;
}

/** The work starts where something is still to be said: a known customer or unit is not asked for again. */
function firstStep({ customerId, siteId, unitId, corrects }: Certificate, all: Step[]): Step {
  if (corrects || !customerId || !siteId) return 'customer';
  return (unitId && all[2]) || 'unit';
}

export function useSteps(type: CertificateType, submitTried: boolean): Steps {
  const { get, focus, saved } = useEditor();
  const all = stepsOf(type);
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const asked = useParams('Editor').step as Step | undefined;
  const [state, setState] = useState(() => ({
    current: asked ?? firstStep(get(), all),
    left: [] as Step[],
    target: null as Steps['target'],
  }));
  const current = all.includes(state.current) ? state.current : 'customer';

  const show = useCallback(
    (step: Step, path?: Path): void => {
      Keyboard.dismiss();
      focus.toTop();
      // A failure shows in the editor's own notice.
      saved().catch(() => undefined);
      setState((last) => ({
        current: step,
        left: last.current === step || last.left.includes(last.current) ? last.left : [...last.left, last.current],
        target: path ? { path, count: (last.target?.count ?? 0) + 1 } : null,
      }));
    },
    [focus, saved],
  );

  // In a browser this keeps the step in the address, so that a reload comes back to it.
  useEffect(() => navigation.setParams({ step: current }), [navigation, current]);

  return {
    all,
    current,
    seen: submitTried ? all : state.left,
    target: state.target,
    go: show,
    jump: ({ step, path }) => show(step, path),
  };
}

import { fieldsOf, type Step } from '@hvac/core/certificates/form';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../constants/theme';
import { useChecked, useEditor } from './context';
import { DraftNotices } from './DraftNotices';
import type { StepState } from './entries';
import { HandOverButton } from './HandOver';
import { isTable, TableSection } from './heads/TableSection';
import { markOf } from './marks';
import { SectionView } from './SectionView';
import { StepBar } from './StepBar';
import type { Steps } from './useSteps';

/** The steps that an office can fill in from the drawings. */
const PREPARING: readonly Step[] = ['customer', 'unit', 'pipework'];

export function StepMarks({ steps }: { steps: Steps }): ReactElement {
  const checked = useChecked();
  const marks = steps.all.map((step) => ({ ...markOf(checked, step), seen: steps.seen.includes(step) }));
  return <StepBar marks={marks} current={steps.current} onChoose={steps.go} />;
}

export function StepView({ steps }: { steps: Steps }): ReactElement {
  const { focus } = useEditor();
  const { draft, sections, problems } = useChecked();
  const { content } = focus;
  const shown = sections.filter(({ step }) => step === steps.current);
  const state: StepState = {
    draft,
    problems: new Map(problems.map((problem) => [problem.path, problem])),
    showBlanks: steps.seen.includes(steps.current),
    target: steps.target,
  };
  useEffect(() => focus.setOrder(fieldsOf(shown).map(({ path }) => path)));
  return (
    <View ref={content} collapsable={false} style={styles.step}>
      <DraftNotices step={steps.current} onJump={steps.jump} />
      {shown.map((section) =>
        isTable(section) ? (
          <TableSection key={section.key} section={section} state={state} />
        ) : (
          <SectionView key={section.key} section={section} state={state} onJump={steps.jump} />
        ),
      )}
      {PREPARING.includes(steps.current) && <HandOverButton />}
    </View>
  );
}

const styles = StyleSheet.create({ step: { gap: space.md } });

import type { Person } from '@hvac/core/certificates/records';
import { isHeld } from '@hvac/core/certificates/stages/held';
import { workDayProblem } from '@hvac/core/certificates/stages/signing';
import {
  proposalsOf,
  STAGE_TITLES,
  stagesInDoubt,
  withStage,
  type Proposal,
} from '@hvac/core/certificates/stages/stages';
import { formatDate } from '@hvac/core/dates/dates';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/Button';
import { FormChoice } from '../../../../components/FormChoice';
import { FormSheet } from '../../../../components/FormSheet';
import { Section } from '../../../../components/Layout';
import { MenuGroup, MenuRow } from '../../../../components/Menu';
import { Notice } from '../../../../components/Notice';
import { usePeople } from '../../../../store/certificates/stages';
import { getClient } from '../../../../store/client';
import { toast } from '../../../../store/feedback';
import { useDraft, useEditor } from '../context';
import { WorkDay } from './WorkDay';

type Line = Proposal & { person: Person | undefined };

function StageSheet({ line, people, onClose }: { line: Line; people: Person[]; onClose(): void }): ReactElement {
  const { change } = useEditor();
  const { key, doneOn, person } = line;
  // Whoever is named stays as they were named, though they may have left since.
  const choices = [...(person ? [person] : []), ...people.filter(({ id }) => id !== person?.id)];
  return (
    <FormSheet
      title={STAGE_TITLES[key]}
      values={{ doneOn, memberId: person?.id ?? null }}
      onClose={onClose}
      onSave={async (_, chosen) => {
        const engineer = choices.find(({ id }) => id === chosen.memberId);
        if (!engineer) throw new Error('Choose who did it.');
        await change((draft) => withStage(draft, key, chosen.doneOn as string, engineer));
      }}
    >
      <FormChoice
        name="memberId"
        label="Engineer"
        options={choices.map(({ id, displayName }) => ({ value: id, label: displayName }))}
      />
      <WorkDay label="Date" />
    </FormSheet>
  );
}

/** Each stage's engineer and date. One engineer's work on the visit date leaves it folded away. */
export function WhoDidTheWork(): ReactElement | null {
  const draft = useDraft();
  const { change } = useEditor();
  const people = usePeople().data;
  const [unfolded, setUnfolded] = useState(false);
  const [changing, setChanging] = useState<Line | null>(null);
  const { memberId, clock } = getClient();
  const signer = draft.engineerSignature?.signer?.id ?? memberId;
  const lines = proposalsOf(draft, signer).map((each): Line => {
    return { ...each, person: draft.stages[each.key].engineer ?? people?.find(({ id }) => id === each.memberId) };
  });
  if (!people || lines.length === 0) return null;
  const inDoubt = stagesInDoubt(draft, signer).length > 0;
  if (!unfolded && !inDoubt && !lines.some(({ confirmed }) => confirmed)) {
    const label = 'Several days or engineers';
    return (
      <Button variant="link" icon="expand-more" label={label} onPress={() => setUnfolded(true)} style={styles.unfold} />
    );
  }
  const open = lines.flatMap(({ key, confirmed, doneOn, person }) =>
    !confirmed && doneOn && person && !workDayProblem(doneOn, clock.now()) ? { key, doneOn, person } : [],
  );
  const confirmAll = (): unknown =>
    change((latest) => open.reduce((next, { key, doneOn, person }) => withStage(next, key, doneOn, person), latest));
  const last = lines
    .flatMap(({ confirmed, doneOn }) => (confirmed && doneOn) || [])
    .sort()
    .at(-1);
  return (
    <Section title="Who did the work">
      {inDoubt && (
        <Notice tone="warning">
          These come from who entered the results, and when. Tap any that is wrong, then confirm.
        </Notice>
      )}
      <MenuGroup>
        {lines.map((line) => {
          const held = isHeld(draft, `stages.${line.key}`);
          return (
            <MenuRow
              key={line.key}
              icon={held ? 'lock' : line.confirmed ? 'check' : 'help-outline'}
              label={STAGE_TITLES[line.key]}
              detail={[line.person?.displayName ?? 'Not named', line.doneOn && formatDate(line.doneOn)]
                .filter(Boolean)
                .join(' · ')}
              onPress={() =>
                held
                  ? toast('This is as it was signed. To change it, withdraw the signed test.', 'info')
                  : setChanging(line)
              }
            />
          );
        })}
      </MenuGroup>
      {open.length > 0 && (
        <Button variant="outline" icon="check" label="Confirm names and dates" onPress={confirmAll} />
      )}
      {last && draft.visitDate && last > draft.visitDate && (
        <Notice
          action={{
            label: `Make the visit date ${formatDate(last)}`,
            onPress: () => change((latest) => ({ ...latest, visitDate: last })),
          }}
        >
          {`The visit date is ${formatDate(draft.visitDate)}, before the work was finished.`}
        </Notice>
      )}
      {changing && <StageSheet line={changing} people={people} onClose={() => setChanging(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({ unfold: { alignSelf: 'flex-start' } });

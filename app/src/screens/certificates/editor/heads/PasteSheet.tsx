import { listed } from '@hvac/core/certificates/heads/naming';
import { COLUMNS, type Column } from '@hvac/core/certificates/heads/paste/columns';
import { columnsFor, namesHeads, planPaste } from '@hvac/core/certificates/heads/paste/plan';
import type { Choices, PastePlan, RowOutcome } from '@hvac/core/certificates/heads/paste/plan';
import { readSheet, TOO_MANY, type PastedSheet } from '@hvac/core/certificates/heads/paste/sheet';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/Button';
import { Row, Section, Stack } from '../../../../components/Layout';
import { Notice } from '../../../../components/Notice';
import { Select } from '../../../../components/Select';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { TextField } from '../../../../components/TextField';
import { Checkbox } from '../../../../components/Toggle';
import { tones } from '../../../../constants/theme';
import { useDraft, useEditor } from '../context';

const OUTCOMES: Record<RowOutcome['outcome'], string> = {
  added: 'New',
  changed: 'Filled in',
  unchanged: 'No change',
  skipped: 'Left out',
};

const units = (count: number): string => `${count} indoor ${count === 1 ? 'unit' : 'units'}`;
const countOf = ({ rows }: PastePlan, wanted: RowOutcome['outcome']): number =>
  rows.filter(({ outcome }) => outcome === wanted).length;

/** Enough to tell rows apart in a plan that is only shown. */
function passingIds(): () => string {
  let count = 0;
  return () => `new-${count++}`;
}

function Outcomes({ rows }: { rows: RowOutcome[] }): ReactElement {
  return (
    <Stack gap="xs">
      {rows.map(({ line, name, outcome, notes }) => (
        <Stack key={line} gap="none">
          <Row spread>
            <Text variant="label" numberOfLines={1}>{`Row ${line}: ${name}`}</Text>
            <Text variant="small" style={styles.outcome}>
              {OUTCOMES[outcome]}
            </Text>
          </Row>
          {notes.length > 0 && (
            <Text variant="muted" colour={tones.warning.text}>
              {notes.join('\n')}
            </Text>
          )}
        </Stack>
      ))}
    </Stack>
  );
}

interface ColumnsProps extends Pick<Choices, 'columns'> {
  sheet: PastedSheet;
  onChange(columns: Choices['columns']): void;
}

function Columns({ sheet, columns, onChange }: ColumnsProps): ReactElement {
  const options = columnsFor(useDraft()).map((value) => ({ value, label: COLUMNS[value].label }));
  const rows = sheet.rows.filter(({ skip }) => !skip);
  return (
    <Row wrap style={styles.columns}>
      {sheet.headings.map((heading, index) => {
        const samples = rows.flatMap(({ cells }) => cells[index] || []);
        const choose = (chosen: string | null): void =>
          onChange(
            columns.map((each, at) => (at === index ? (chosen as Column | null) : each === chosen ? null : each)),
          );
        return (
          samples.length > 0 && (
            <Stack key={index} gap="none" style={styles.column}>
              <Select
                label={heading.slice(0, 40) || `Column ${index + 1}`}
                name={`Column ${index + 1}`}
                placeholder="Leave out"
                options={options}
                value={columns[index] ?? null}
                onChange={choose}
              />
              <Text variant="small" numberOfLines={1}>
                {listed(samples.slice(0, 3), ' · ')}
              </Text>
            </Stack>
          )
        );
      })}
    </Row>
  );
}

interface Props {
  /** What the clipboard held. */
  copied: string;
  readings: boolean;
  onClose(): void;
}

/** Shows how rows from a spreadsheet were understood, and changes nothing until that is accepted. */
export default function PasteSheet({ copied, readings, onClose }: Props): ReactElement {
  const { change } = useEditor();
  const draft = useDraft();
  const [text, setText] = useState(copied);
  const [chosen, setChosen] = useState<Partial<Choices>>({});
  const choose = (more: Partial<Choices>): void => setChosen({ ...chosen, ...more });

  const { sheet, choices, plan, error } = useMemo(() => {
    const sheet = readSheet(text, draft.equipment, readings);
    if ('error' in sheet) return { error: text.trim() === '' ? undefined : sheet.error };
    const columns = chosen.columns ?? sheet.columns;
    const isOneEach = sheet.rows.filter(({ skip }) => !skip).length === draft.equipment.indoorUnits.length;
    const inOrder = isOneEach && !namesHeads(columns);
    const choices = { columns, inOrder, replace: false, adds: !readings, ...chosen };
    return { sheet, choices, plan: planPaste(draft, sheet, choices, passingIds()) };
  }, [text, draft, readings, chosen]);

  async function accept(): Promise<void> {
    if (sheet) await change((latest, newId) => planPaste(latest, sheet, choices, newId).draft);
    onClose();
  }

  const [added, changed] = plan ? [countOf(plan, 'added'), countOf(plan, 'changed')] : [0, 0];
  const label =
    added > 0 ? listed([`Add ${units(added)}`, changed > 0 && `fill in ${changed}`]) : `Fill in ${units(changed)}`;
  const noted = plan?.rows.filter(({ notes }) => notes.length > 0) ?? [];
  const plain = plan?.rows.filter(({ notes }) => notes.length === 0) ?? [];
  const boxes = plan ? plan.draft.equipment.branchBoxes.length - draft.equipment.branchBoxes.length : 0;
  return (
    <Sheet
      title={readings ? 'Paste readings' : 'Paste indoor units'}
      onClose={onClose}
      footer={
        <Button
          variant="accent"
          label={added + changed > 0 ? label : 'Nothing to paste'}
          disabled={added + changed === 0}
          onPress={accept}
        />
      }
    >
      <TextField
        multiline
        label="Rows from a spreadsheet"
        hint={`One row for each indoor unit, with or without headings. ${TOO_MANY}`}
        error={error}
        autoCorrect={false}
        autoFocus={copied === ''}
        value={text}
        onChangeText={(next) => {
          setText(next);
          setChosen({});
        }}
      />
      {sheet && (
        <>
          {plan.problem && <Notice tone="warning">{plan.problem}</Notice>}
          {noted.length > 0 && (
            <Section title="Look at these">
              <Outcomes rows={noted} />
            </Section>
          )}
          {plan.differing > 0 && (
            <Checkbox
              label={`Replace ${plan.differing} ${plan.differing > 1 ? 'values' : 'value'} already entered`}
              value={choices.replace}
              onChange={(replace) => choose({ replace })}
            />
          )}
          <Section title="What each column holds">
            <Columns sheet={sheet} columns={choices.columns} onChange={(columns) => choose({ columns })} />
          </Section>
          <Checkbox
            label="Fill the table in order"
            hint="Otherwise a row goes to the unit with its tag, serial or room."
            value={choices.inOrder}
            onChange={(inOrder) => choose({ inOrder })}
          />
          {boxes > 0 && <Notice>{`This also adds ${boxes} branch ${boxes > 1 ? 'boxes' : 'box'}.`}</Notice>}
          {plain.length > 0 && (
            <Section title="Rows">
              <Outcomes rows={plain} />
            </Section>
          )}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  outcome: { flexShrink: 0 },
  columns: { alignItems: 'flex-end' },
  column: { flexBasis: 150, flexGrow: 1, minWidth: 0, maxWidth: '50%' },
});

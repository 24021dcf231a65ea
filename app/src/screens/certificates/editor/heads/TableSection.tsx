import type { Change } from '@hvac/core/certificates/fields';
import type { PlacedSection } from '@hvac/core/certificates/form';
import { LINES, type TableKey } from '@hvac/core/certificates/heads/lines';
import { hasHeadsTable } from '@hvac/core/certificates/sections/heads';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/Button';
import { Section, useWide } from '../../../../components/Layout';
import { Notice, toneIcons } from '../../../../components/Notice';
import { Text } from '../../../../components/Text';
import { useEditor } from '../context';
import { entriesOf, type StepState } from '../entries';
import { GroupView } from '../GroupView';
import { Suggestion } from '../Suggestion';
import { Grid } from './Grid';
import { KnownKw } from './KnownKw';
import { Lines } from './Lines';
import { RowSheet } from './RowSheet';
import { flagOf } from './table';
import { Tools, type Tool } from './Tools';

const MOST_FLAGS = 4;

export const isTable = (section: PlacedSection): section is PlacedSection & { key: TableKey } => section.key in LINES;

interface Props {
  section: PlacedSection & { key: TableKey };
  state: StepState;
}

/** The heads, their readings or the branch boxes. */
export function TableSection({ section, state }: Props): ReactElement | null {
  const { key: table, title, groups, warnings = [] } = section;
  const { draft, target } = state;
  const { change, get } = useEditor();
  const wide = useWide();
  const rows = groups.filter(({ row }) => row);
  const inline = table === 'indoor' && !hasHeadsTable(draft);
  const [tool, setTool] = useState<Tool | null>(null);
  const [open, setOpen] = useState<{ id: string; target: StepState['target'] } | null>(null);
  const show = (id: string | null): void => setOpen(id === null ? null : { id, target: null });

  const [followed, setFollowed] = useState<StepState['target']>(null);
  if (target !== followed) {
    setFollowed(target);
    const row = target && !inline && rows.find(({ fields }) => fields.some(({ path }) => path === target.path));
    if (row) setOpen({ id: row.key, target });
  }

  async function add({ apply }: Change): Promise<void> {
    const last = (): string | undefined =>
      get().equipment[table === 'boxes' ? 'branchBoxes' : 'indoorUnits'].at(-1)?.id;
    const before = last();
    await change(apply);
    if (!wide && last() !== before) show(last() ?? null);
  }

  if (groups.length === 0) return null;
  const index = rows.findIndex(({ key }) => key === open?.id);
  const left = rows.filter((_, at) => LINES[table](draft, at).open).length;
  const flagged =
    wide && !inline ? rows.flatMap((row) => [flagOf(row, state)].flatMap((flag) => (flag ? [{ row, flag }] : []))) : [];
  const count = left > 0 ? `${rows.length - left} of ${rows.length} done` : `${rows.length} done`;
  const props = { table, rows, state, onOpen: show };
  const tools = table !== 'boxes' && <Tools table={table} tool={tool} onTool={setTool} />;
  const onPaste = table === 'boxes' ? undefined : (text: string): void => setTool({ name: 'paste', text });

  return (
    <Section title={title} aside={!inline && rows.length > 1 && <Text variant="small">{count}</Text>}>
      {inline ? rows.map((row) => <GroupView key={row.key} group={row} entries={entriesOf(row, state)} />) : null}
      {tools}
      {!inline && rows.length > 0 && (wide ? <Grid {...props} onPaste={onPaste} /> : <Lines {...props} />)}
      {table === 'indoor' && !inline && <KnownKw />}
      {flagged.slice(0, MOST_FLAGS).map(({ row, flag }) => (
        <Suggestion
          key={row.key}
          icon={toneIcons[flag.tone]}
          tone={flag.tone}
          title={row.title ?? ''}
          detail={flag.message}
          onPress={() => setOpen({ id: row.key, target: { path: flag.path, count: 1 } })}
        />
      ))}
      {groups
        .flatMap(({ adds = [] }) => adds)
        .map((each) => (
          <Button
            key={each.label}
            variant="outline"
            icon="add"
            label={each.label}
            onPress={() => add(each)}
            style={styles.add}
          />
        ))}
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning">
          {warning}
        </Notice>
      ))}
      {open && index >= 0 && !inline && (
        <RowSheet rows={rows} index={index} state={{ ...state, target: open.target }} onShow={show} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ add: { borderStyle: 'dashed', backgroundColor: 'transparent' } });

import type { Group } from '@hvac/core/certificates/fields';
import { isBlank } from '@hvac/core/certificates/problems';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Divider, Inset, Row } from '../../../../components/Layout';
import { Sheet } from '../../../../components/Sheet';
import { confirm } from '../../../../store/feedback';
import { EditorContext, useEditor } from '../context';
import { entriesOf, type StepState } from '../entries';
import { EntryRow } from '../EntryRow';
import { Focus } from '../focus';
import { WorkedOut } from '../GroupView';
import { Checks } from './Checks';
import { checkOf, isStamp, leafOf } from './table';

interface Props {
  rows: readonly Group[];
  index: number;
  state: StepState;
  /** Null closes it. */
  onShow(id: string | null): void;
  /** Stands beneath the fields. */
  children?: ReactNode;
}

/** One row's fields. They stay mounted from row to row, so the keyboard stays up. */
export function RowSheet({ rows, index, state, onShow, children }: Props): ReactElement {
  const outer = useEditor();
  // Its boxes have the same paths as those of the grid beneath, so it moves between them by itself.
  const [editor] = useState(() => ({ ...outer, focus: new Focus() }));
  const { focus, change } = editor;
  const { content } = focus;
  const [previous, row, next] = [rows[index - 1], rows[index] as Group, rows[index + 1]];
  const { key, title = '', worked = [], moreLabel = '', remove } = row;
  const [unfolded, setUnfolded] = useState(false);
  const [rolledTo, setRolledTo] = useState<string>();

  const entries = entriesOf(row, state);
  const checks = entries.filter(({ field }) => checkOf(field) || isStamp(field));
  const typed = entries.filter((entry) => !checks.includes(entry));
  if (!unfolded && typed.some(({ field, value, wanted }) => field.more && (!isBlank(value) || wanted)))
    setUnfolded(true);
  const shown = typed.filter(({ field }) => unfolded || !field.more);

  function rollOn(): void {
    setRolledTo(next?.key);
    onShow(next?.key ?? null);
  }
  useEffect(() =>
    focus.setOrder(
      shown.map(({ field }) => field.path),
      rollOn,
    ),
  );
  useEffect(() => {
    if (rolledTo === key) focus.first();
  }, [focus, rolledTo, key]);

  async function removeRow(): Promise<void> {
    const message = 'What you entered for it will be lost.';
    if (remove && (await confirm({ title: `${remove.label}?`, message, label: 'Remove', danger: true }))) {
      await change(remove.apply);
    }
  }

  return (
    <EditorContext value={editor}>
      <Sheet
        title={title}
        onClose={() => onShow(null)}
        footer={
          <Row>
            {previous && <Button variant="outline" label="Previous" onPress={() => onShow(previous.key)} />}
            <Button
              grow
              label={next ? `Next: ${index + 2} of ${rows.length}` : 'Done'}
              onPress={() => onShow(next?.key ?? null)}
            />
          </Row>
        }
      >
        <View ref={content} collapsable={false} style={styles.fields}>
          {shown.map((entry) => (
            <EntryRow key={`${leafOf(entry.field)} ${entry.field.label}`} {...entry} />
          ))}
          {worked.length > 0 && (
            <Inset gap="sm">
              {worked.map((figure) => (
                <WorkedOut key={figure.label} {...figure} />
              ))}
            </Inset>
          )}
          {checks.length > 0 && <Divider />}
          {checks.length > 0 && <Checks id={key} entries={checks} />}
          {shown.length < typed.length && (
            <Button variant="link" icon="expand-more" label={moreLabel} onPress={() => setUnfolded(true)} />
          )}
          {children}
          {remove && <Button variant="link" icon="delete-outline" label={remove.label} onPress={removeRow} />}
        </View>
      </Sheet>
    </EditorContext>
  );
}

const styles = StyleSheet.create({ fields: { gap: 12 } });

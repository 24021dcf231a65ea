import { isEntry, type Group, type Worked } from '@hvac/core/certificates/fields';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Card, Inset, Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colours, space } from '../../../constants/theme';
import { confirm } from '../../../store/feedback';
import { useEditor } from './context';
import { sameData, type Entry } from './entries';
import { EntryRow } from './EntryRow';

export interface GroupProps {
  group: Omit<Group, 'fields'>;
  entries: Entry[];
}

export function WorkedOut({ label, value, working = [], alert }: Worked): ReactElement {
  return (
    <Stack gap="none">
      <Row spread gap="md">
        <Text variant="label">{label}</Text>
        <Text variant="strong" colour={alert ? colours.danger : colours.heading} style={styles.figure}>
          {value}
        </Text>
      </Row>
      {working.map((line, index) => (
        <Text key={index} variant="muted">
          {line}
        </Text>
      ))}
    </Stack>
  );
}

function Heading({ group: { title, remove }, entries }: GroupProps): ReactElement {
  const { change } = useEditor();
  async function removeGroup(): Promise<void> {
    if (!remove) return;
    const question = {
      title: `${remove.label}?`,
      message: 'What you entered for it will be lost.',
      label: 'Remove',
      danger: true,
    };
    if (!entries.some(({ field, value }) => isEntry(field, value)) || (await confirm(question)))
      await change(remove.apply);
  }
  return (
    <Row spread style={remove && styles.heading}>
      <Text variant="strong" colour={colours.heading} role="heading" aria-level={3}>
        {title}
      </Text>
      {remove && <IconButton icon="delete-outline" label={remove.label} colour={colours.muted} onPress={removeGroup} />}
    </Row>
  );
}

/** One card of fields. Those that a plain job does not need stay folded until they are asked for or hold something. */
export const GroupView = memo(function GroupView({ group, entries }: GroupProps): ReactElement {
  const { title, moreLabel = '', worked = [], adds = [] } = group;
  const { change } = useEditor();
  const needed = entries.some(
    ({ field, value, wanted }) => field.more && field.path !== 'type' && (isEntry(field, value) || wanted),
  );
  const [unfolded, setUnfolded] = useState(needed);
  if (needed && !unfolded) setUnfolded(true);
  const shown = entries.filter(({ field }) => unfolded || !field.more);
  const unfold = shown.length < entries.length && (
    <Button
      variant="link"
      icon="expand-more"
      label={moreLabel}
      onPress={() => setUnfolded(true)}
      style={styles.unfold}
    />
  );
  const figures = worked.map((figure) => <WorkedOut key={figure.label} {...figure} />);

  return (
    <>
      {shown.length > 0 ? (
        <Card style={styles.card}>
          {title ? <Heading group={group} entries={entries} /> : null}
          {shown.map((entry) => (
            <EntryRow key={entry.field.path} {...entry} />
          ))}
          {figures.length > 0 && <Inset gap="sm">{figures}</Inset>}
          {unfold}
        </Card>
      ) : (
        unfold || (figures.length > 0 && <Card gap="sm">{figures}</Card>)
      )}
      {adds.length > 0 && (
        <Row wrap>
          {adds.map(({ label, apply }) => (
            <Button
              key={label}
              variant="outline"
              icon="add"
              label={label}
              onPress={() => change(apply)}
              style={styles.add}
            />
          ))}
        </Row>
      )}
    </>
  );
}, sameData);

const styles = StyleSheet.create({
  card: { gap: 12 },
  heading: { marginVertical: -12, marginRight: -12 },
  figure: { flexShrink: 0, maxWidth: '60%', textAlign: 'right' },
  unfold: { alignSelf: 'flex-start', marginVertical: -space.xs },
  add: { flexGrow: 1, borderStyle: 'dashed', backgroundColor: 'transparent' },
});

import type { ChoiceField, TextField } from '@hvac/core/certificates/fields';
import { Fragment, memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Card, Divider, Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colours } from '../../../constants/theme';
import { useEditor } from './context';
import { sameData, type Entry } from './entries';
import { ChoiceRow } from './EntryRow';
import type { GroupProps } from './GroupView';
import { FieldOffers } from './Offers';
import { TextRow } from './TextRow';

const Task = memo(function Task({ group, entries }: GroupProps): ReactElement {
  const [answer, note] = entries as [Entry<ChoiceField>, Entry<TextField>];
  const [noting, setNoting] = useState<'asked' | 'written' | null>(null);
  // Once it has been shown, the note stays even if its text is deleted.
  if (note.value !== '' && !noting) setNoting('written');
  const noteShown = noting !== null || answer.value === 'failed';
  return (
    <Stack gap="sm">
      <Text variant="strong">{group.title}</Text>
      <Row spread gap="none">
        <Stack grow>
          <ChoiceRow {...answer} name={group.title ?? ''} bare />
        </Stack>
        {!noteShown && (
          <IconButton
            icon="edit-note"
            label={`Add a note: ${group.title}`}
            colour={colours.muted}
            onPress={() => setNoting('asked')}
          />
        )}
      </Row>
      <FieldOffers path={answer.field.path} />
      {noteShown && <TextRow {...note} autoFocus={noting === 'asked'} />}
      <FieldOffers path={note.field.path} />
    </Stack>
  );
}, sameData);

export function Checklist({ tasks }: { tasks: GroupProps[] }): ReactElement {
  const { change } = useEditor();
  const open = tasks.filter(({ entries }) => entries[0]?.value === null).length;
  const markDone = (): unknown =>
    change((draft) => ({
      ...draft,
      checklist: draft.checklist.map((task) => ({ ...task, answer: task.answer ?? 'done' })),
    }));
  return (
    <Card style={styles.card}>
      <Button
        variant="outline"
        icon="done-all"
        label={open === 0 ? 'All answered' : open === tasks.length ? 'Mark all as done' : 'Mark the rest as done'}
        disabled={open === 0}
        onPress={markDone}
      />
      {tasks.map((task, index) => (
        <Fragment key={task.group.key}>
          {index > 0 && <Divider />}
          <Task {...task} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 } });

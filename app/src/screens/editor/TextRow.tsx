import type { TextField as Declared } from '@hvac/core/certificate/fields';
import { withValue } from '@hvac/core/certificate/paths';
import type { ReactElement } from 'react';
import { Stack } from '../../components/Layout';
import { TextField } from '../../components/TextField';
import { useEditor } from './context';
import { labelOf, type Entry } from './entries';
import { Question, useSettled } from './EntryMessage';

export function TextRow(props: Entry<Declared> & { autoFocus?: boolean }): ReactElement {
  const { field, name, value, error, question, autoFocus } = useSettled(props);
  const { change, focus } = useEditor();
  const { path, entry } = field;
  return (
    <Stack gap="xs">
      <TextField
        ref={(input) => focus.register(path, input)}
        label={labelOf(field)}
        aria-label={name}
        hint={field.hint || undefined}
        error={error}
        value={value as string}
        autoFocus={autoFocus}
        autoComplete="off"
        onChangeText={(text) => change((draft) => withValue(draft, path, text))}
        {...(entry === 'long'
          ? { multiline: true }
          : {
              entry,
              enterKeyHint: 'next',
              submitBehavior: 'submit',
              blurOnSubmit: false,
              onSubmitEditing: () => focus.next(path),
            })}
      />
      {question ? <Question>{question}</Question> : null}
    </Stack>
  );
}

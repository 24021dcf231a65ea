import type { TextField as Declared } from '@hvac/core/certificates/fields';
import { valueAt, withValue } from '@hvac/core/certificates/paths';
import type { ReactElement } from 'react';
import { Stack } from '../../../components/Layout';
import { TextField } from '../../../components/TextField';
import { useBox, useEditor } from './context';
import { labelOf, type Entry } from './entries';
import { Question, useSettled } from './EntryMessage';

export function TextRow(props: Entry<Declared> & { autoFocus?: boolean }): ReactElement {
  const { field, name, error, question, autoFocus } = useSettled(props);
  const { type, focus } = useEditor();
  const { path, entry } = field;
  const box = useBox(
    path,
    (draft) => valueAt(draft, path) ?? '',
    (text) => type((draft) => withValue(draft, path, text)),
  );
  return (
    <Stack gap="xs">
      <TextField
        {...box}
        label={labelOf(field)}
        aria-label={name}
        hint={field.hint || undefined}
        error={error}
        autoFocus={autoFocus}
        autoComplete="off"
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

import type { TextField as Declared } from '@hvac/core/certificates/fields';
import { valueAt, withValue } from '@hvac/core/certificates/paths';
import type { ReactElement } from 'react';
import { Stack } from '../../../components/Layout';
import { TextField } from '../../../components/TextField';
import { useBoxRef, useEditor, useLatest } from './context';
import { labelOf, type Entry } from './entries';
import { Question, useSettled } from './EntryMessage';

export function TextRow(props: Entry<Declared> & { autoFocus?: boolean }): ReactElement {
  const value = useLatest(props.field.path, (draft) => valueAt(draft, props.field.path) ?? '');
  const { field, name, error, question, autoFocus } = useSettled({ ...props, value });
  const { type, focus } = useEditor();
  const { path, entry } = field;
  const ref = useBoxRef(path);
  return (
    <Stack gap="xs">
      <TextField
        ref={ref}
        label={labelOf(field)}
        aria-label={name}
        hint={field.hint || undefined}
        error={error}
        value={value}
        autoFocus={autoFocus}
        autoComplete="off"
        onChangeText={(text) => type((draft) => withValue(draft, path, text))}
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

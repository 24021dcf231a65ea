import type { ChoiceField, ChoiceValue, Field } from '@hvac/core/certificates/fields';
import { valueAt, withValue } from '@hvac/core/certificates/paths';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chips } from '../../../components/Choice';
import { DateField, DateTimeField } from '../../../components/DateField';
import { Field as Labelled } from '../../../components/Field';
import { Stack } from '../../../components/Layout';
import { Select } from '../../../components/Select';
import { Checkbox } from '../../../components/Toggle';
import { useEditor } from './context';
import { labelOf, sameData, type Entry } from './entries';
import { Question } from './EntryMessage';
import { FigureRow } from './FigureRow';
import { helperFor } from './helpers';
import { FieldOffers } from './Offers';
import { SignatureRow } from './SignatureRow';
import { TextRow } from './TextRow';

const MOST_CHIPS = 6;

/** Tapping the chosen chip again leaves the question unanswered. */
export function ChoiceRow({
  field,
  name,
  value,
  error,
  bare = field.bare,
}: Entry<ChoiceField> & { bare?: boolean }): ReactElement {
  const { change, get } = useEditor();
  const set = (chosen: ChoiceValue | null): unknown => change((draft) => withValue(draft, field.path, chosen));
  const message = { hint: field.hint || undefined, error };
  if (field.options.length > MOST_CHIPS) {
    const options = field.options.map((option) => ({ ...option, value: String(option.value) }));
    return (
      <Select
        {...message}
        label={field.label}
        name={name}
        options={options}
        value={value === null ? null : String(value)}
        onChange={(chosen) => set(field.options.find((option) => String(option.value) === chosen)?.value ?? null)}
      />
    );
  }
  const chips = (
    <Chips
      bare
      label={name}
      options={field.options.map((option) => ({ ...option, danger: option.failure }))}
      value={value as ChoiceValue | null}
      onChange={(chosen) => set(field.clearable && chosen === valueAt(get(), field.path) ? null : chosen)}
    />
  );
  if (bare) return chips;
  return (
    <Labelled {...message} label={labelOf(field)}>
      {chips}
    </Labelled>
  );
}

function Control(entry: Entry): ReactElement {
  const { field, value, error } = entry;
  const { change } = useEditor();
  const set = (next: string | boolean | null): unknown => change((draft) => withValue(draft, field.path, next));
  const labelled = { label: field.label, hint: field.hint || undefined, error, onChange: set };
  switch (field.kind) {
    case 'figure':
      return <FigureRow {...entry} field={field} />;
    case 'text':
      return <TextRow {...entry} field={field} />;
    case 'choice':
      return <ChoiceRow {...entry} field={field} />;
    case 'flag':
      return <Checkbox {...labelled} value={value === true} />;
    case 'date':
      return <DateField {...labelled} value={value as string | null} clearable={!field.required} />;
    case 'instant':
      return <DateTimeField {...labelled} value={value as string | null} clearable />;
    case 'signature':
      return <SignatureRow {...entry} />;
  }
}

/** Typed fields time their own questions. */
const isTyped = ({ kind }: Field): boolean => kind === 'figure' || kind === 'text';

export const EntryRow = memo(function EntryRow(entry: Entry): ReactElement {
  const { field, question, wanted } = entry;
  const { focus } = useEditor();
  const row = useRef<View>(null);
  useEffect(() => {
    if (wanted === undefined) return;
    // By the next frame the step has been laid out, and the sheet that listed the problem has gone.
    const frame = requestAnimationFrame(() => row.current && focus.reveal(field.path, row.current));
    return () => cancelAnimationFrame(frame);
  }, [wanted, focus, field.path]);

  const control = <Control {...entry} />;
  return (
    <View ref={row} collapsable={false}>
      <Stack gap="sm">
        {helperFor(entry, control)}
        {question && !isTyped(field) ? <Question>{question}</Question> : null}
        <FieldOffers path={field.path} />
      </Stack>
    </View>
  );
}, sameData);

import type { ChoiceField, Field } from '@hvac/core/certificates/fields';
import { typedText, withTypedFigure } from '@hvac/core/certificates/figures';
import type { CheckKey } from '@hvac/core/certificates/heads/checks';
import { valueAt, withValue } from '@hvac/core/certificates/paths';
import type { Certificate } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import { memo, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { inputStyles } from '../../../../components/Field';
import { Icon } from '../../../../components/Icon';
import { Touchable } from '../../../../components/Touchable';
import { colours, size, space, tones } from '../../../../constants/theme';
import { InputHolder } from '../../../../platform/InputHolder';
import { checkHead } from '../../../../store/certificates/heads';
import { useBox, useEditor } from '../context';
import { sameData, type Entry } from '../entries';
import { useSettled } from '../EntryMessage';
import { checkOf } from './table';

/** A branch box is typed as its number. */
function placeIn(draft: Certificate, { options, path }: ChoiceField): string {
  return String(options.findIndex(({ value }) => value === valueAt(draft, path)) + 1 || '');
}

function textOf(draft: Certificate, field: Field): string {
  if (field.kind === 'figure') return typedText(draft, field);
  return field.kind === 'choice' ? placeIn(draft, field) : String(valueAt(draft, field.path) ?? '');
}

function withText(draft: Certificate, field: Field, text: string): Certificate {
  if (field.kind === 'figure') return withTypedFigure(draft, field, text);
  if (field.kind !== 'choice') return withValue(draft, field.path, text);
  const chosen = text === '' ? null : field.options[Number(text) - 1]?.value;
  return chosen === undefined ? draft : withValue(draft, field.path, chosen);
}

function Box(props: Entry): ReactElement {
  const { field, name, error, question } = useSettled(props);
  const { type, focus } = useEditor();
  const box = useBox(
    field.path,
    (draft) => textOf(draft, field),
    (text) => type((draft) => withText(draft, field, text)),
  );
  const tone = error ? tones.danger : question ? tones.warning : null;
  return (
    <InputHolder>
      <TextInput
        {...box}
        aria-label={name}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? question}
        autoCapitalize={field.kind === 'text' && field.entry === 'code' ? 'characters' : 'sentences'}
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={() => focus.next(field.path)}
        maxFontSizeMultiplier={1.3}
        style={[
          inputStyles.held,
          styles.box,
          field.kind !== 'text' && styles.figure,
          tone && { backgroundColor: tone.fill, color: tone.text, textDecorationLine: 'underline' },
        ]}
      />
    </InputHolder>
  );
}

/** Goes from unanswered to OK to a fault, and round again. */
function Tick({ id, check, name, value }: Entry & { id: Id; check: CheckKey }): ReactElement {
  const editor = useEditor();
  const [said, icon, colour] =
    value === null
      ? (['not checked', 'check-box-outline-blank', colours.inputBorder] as const)
      : value
        ? (['OK', 'check-box', colours.success] as const)
        : (['fault', 'cancel', colours.danger] as const);
  return (
    <Touchable
      label={`${name}, ${said}`}
      onPress={() =>
        checkHead(editor, id, (was) => ({ [check]: was[check] === null ? true : was[check] ? false : null }))
      }
      style={styles.tick}
    >
      <Icon name={icon} size={24} colour={colour} />
    </Touchable>
  );
}

export const Cell = memo(function Cell({ id, ...entry }: Entry & { id: Id }): ReactElement {
  const check = checkOf(entry.field);
  return check ? <Tick {...entry} id={id} check={check} /> : <Box {...entry} />;
}, sameData);

const styles = StyleSheet.create({
  box: { height: size.target, paddingHorizontal: space.sm, fontSize: 14, color: colours.text },
  figure: { textAlign: 'right', fontWeight: '700' },
  tick: { alignItems: 'center', justifyContent: 'center' },
});

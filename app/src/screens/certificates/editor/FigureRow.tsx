import type { FigureField } from '@hvac/core/certificates/fields';
import { durationChoices, typeable, typedText, unitOf, withTypedFigure } from '@hvac/core/certificates/figures';
import { QUANTITIES } from '@hvac/core/certificates/quantities';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chips } from '../../../components/Choice';
import { inputStyles } from '../../../components/Field';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colours, radius, size, space } from '../../../constants/theme';
import { InputHolder } from '../../../platform/InputHolder';
import { useBox, useEditor } from './context';
import { labelOf, type Entry } from './entries';
import { EntryMessage, useSettled } from './EntryMessage';

/** A key takes some of the box's width, so that "temperature" stays whole on the smallest phone. */
const [BOX, BESIDE_KEY] = [148, 124];

const isDuration = ({ quantity }: FigureField): boolean => quantity === 'minutes';

/** Number pads have no minus sign and no ">". */
function extraKey(field: FigureField): { face: string; label: string; mark: string; marked: RegExp } | null {
  if (field.overRangePath) return { face: '>', label: 'Over range', mark: '>', marked: /^\s*>/ };
  return QUANTITIES[field.quantity].min < 0
    ? { face: '±', label: 'Change sign', mark: '−', marked: /^\s*[-−–]/ }
    : null;
}

/** The only part of a row that follows each keystroke. The rest follows at the next pause. */
function FigureInput({
  field,
  name,
  error,
  onType,
}: Entry<FigureField> & { onType(text: string): void }): ReactElement {
  const box = useBox(field.path, (draft) => typedText(draft, field), onType);
  const { focus } = useEditor();
  const { fontScale } = useWindowDimensions();
  const unit = unitOf(field);
  const whole = QUANTITIES[field.quantity].whole && !isDuration(field) && (field.typedIn ?? 'microns') === 'microns';
  return (
    <InputHolder>
      <TextInput
        {...box}
        aria-label={name}
        aria-invalid={Boolean(error)}
        accessibilityHint={unit}
        onSubmitEditing={() => focus.next(field.path)}
        inputMode={whole ? 'numeric' : 'decimal'}
        enterKeyHint="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        autoComplete="off"
        autoCorrect={false}
        maxLength={40}
        maxFontSizeMultiplier={1.5}
        style={[
          inputStyles.box,
          inputStyles.held,
          styles.input,
          { paddingRight: (unit.length > 4 ? 70 : 46) * Math.min(fontScale, 1.5) },
          error ? inputStyles.invalid : null,
        ]}
      />
    </InputHolder>
  );
}

/** A label on the left, and on the right a box with its unit. */
export function FigureRow(props: Entry<FigureField>): ReactElement {
  const entry = useSettled(props);
  const text = props.value as string;
  const { field, name, echo } = entry;
  const editor = useEditor();
  const { focus } = editor;
  const { fontScale } = useWindowDimensions();
  const type = (typed: string): unknown => editor.type((draft) => withTypedFigure(draft, field, typed));
  const key = extraKey(field);
  const unit = unitOf(field);
  const durations = isDuration(field) ? durationChoices(text) : null;
  const suggestion = field.suggested === undefined ? text : typeable(field, field.suggested);

  return (
    <Stack gap="xs">
      <Row wrap gap="xs">
        <Stack gap="none" style={[styles.label, { flexBasis: 88 * fontScale }]}>
          <Text variant="label">{labelOf(field)}</Text>
          {echo ? <Text variant="small">{echo}</Text> : null}
        </Stack>
        {key && (
          <Touchable
            label={`${key.label}, ${name}`}
            tabIndex={-1}
            style={styles.key}
            onPress={() => {
              const latest = typedText(editor.get(), field);
              type(key.marked.test(latest) ? latest.replace(key.marked, '') : key.mark + latest.trim());
              focus.enter(field.path);
            }}
          >
            <Text variant="heading">{key.face}</Text>
          </Touchable>
        )}
        <View style={[styles.box, { width: (key ? BESIDE_KEY : BOX) * Math.min(fontScale, 1.5) }]}>
          <FigureInput {...entry} onType={type} />
          <Text variant="muted" maxFontSizeMultiplier={1.5} style={styles.unit}>
            {/[a-z]/i.test(text) ? '' : unit}
          </Text>
        </View>
      </Row>
      <EntryMessage {...entry} />
      {durations && (
        <Chips
          bare
          label={`Unit of ${name}`}
          options={durations.options.map((value) => ({ value, label: value }))}
          value={entry.question ? null : durations.chosen}
          onChange={type}
        />
      )}
      {suggestion !== text && Number(suggestion) !== Number(text || NaN) && (
        <Button
          variant="outline"
          icon="calculate"
          label={`Use ${suggestion} ${unit}`}
          onPress={() => type(suggestion)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1 },
  key: {
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: size.outline,
    borderColor: colours.border,
    backgroundColor: colours.inset,
  },
  box: { justifyContent: 'center' },
  input: {
    width: '100%',
    paddingLeft: space.xs,
    fontSize: 18,
    fontWeight: '700',
    color: colours.text,
    textAlign: 'right',
  },
  unit: { position: 'absolute', right: 12, pointerEvents: 'none' },
});

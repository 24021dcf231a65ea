import type { FigureField } from '@hvac/core/certificate/fields';
import { typeable, typedText, unitOf, withTypedFigure } from '@hvac/core/certificate/figures';
import { QUANTITIES } from '@hvac/core/certificate/quantities';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { inputStyles } from '../../components/Field';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colours, radius, size, space } from '../../constants/theme';
import { useEditor, useLatest } from './context';
import { labelOf, type Entry } from './entries';
import { EntryMessage, useSettled } from './EntryMessage';

/** Number pads have no minus sign and no ">". */
function extraKey(field: FigureField): { face: string; label: string; mark: string; marked: RegExp } | null {
  if (field.overRangePath) return { face: '>', label: 'Over range', mark: '>', marked: /^\s*>/ };
  return QUANTITIES[field.quantity].min < 0
    ? { face: '±', label: 'Change sign', mark: '−', marked: /^\s*[-−–]/ }
    : null;
}

/** A label on the left, and on the right a box with its unit. */
export function FigureRow(props: Entry<FigureField>): ReactElement {
  const text = useLatest((draft) => typedText(draft, props.field));
  const entry = useSettled({ ...props, value: text });
  const { field, name, error, echo } = entry;
  const editor = useEditor();
  const { focus } = editor;
  const { fontScale } = useWindowDimensions();
  const type = (typed: string): unknown => editor.type((draft) => withTypedFigure(draft, field, typed));
  const key = extraKey(field);
  const unit = unitOf(field);
  const whole = QUANTITIES[field.quantity].whole && (field.typedIn ?? 'microns') === 'microns';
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
              type(key.marked.test(text) ? text.replace(key.marked, '') : key.mark + text.trim());
              focus.enter(field.path);
            }}
          >
            <Text variant="heading">{key.face}</Text>
          </Touchable>
        )}
        <View style={[styles.box, { width: 148 * Math.min(fontScale, 1.5) }]}>
          <View style={inputStyles.holder}>
            <TextInput
              ref={(input) => focus.register(field.path, input)}
              aria-label={name}
              aria-invalid={Boolean(error)}
              accessibilityHint={unit}
              value={text}
              onChangeText={type}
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
          </View>
          <Text variant="muted" maxFontSizeMultiplier={1.5} style={styles.unit}>
            {unit}
          </Text>
        </View>
      </Row>
      <EntryMessage {...entry} />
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

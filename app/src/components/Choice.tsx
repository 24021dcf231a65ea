import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, size, space } from '../constants/theme';
import { Field, type FieldProps } from './Field';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<T> {
  value: T;
  label: string;
  /** Red once it is chosen. */
  danger?: boolean;
}

export interface ChoiceProps<T> extends FieldProps {
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => unknown;
}

function Options<T>({
  label,
  options,
  value,
  onChange,
  error,
  joined,
}: ChoiceProps<T> & { joined?: boolean }): ReactElement {
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      wrap={!joined}
      gap={joined ? 'none' : 'sm'}
      style={joined && styles.track}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              joined ? styles.segment : styles.chip,
              error ? styles.invalid : null,
              chosen && (option.danger ? styles.alarming : styles.chosen),
            ]}
          >
            <Text variant="label" centre colour={chosen ? colours.onPrimary : colours.text}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** One choice among a few, as pills that wrap. `bare` leaves out the visible label. */
export function Chips<T>({ bare, ...props }: ChoiceProps<T> & { bare?: boolean }): ReactElement {
  if (bare) return <Options {...props} />;
  return (
    <Field label={props.label} hint={props.hint} error={props.error}>
      <Options {...props} />
    </Field>
  );
}

/** Two to four views of one list. The label is for screen readers. */
export function Segmented<T>(props: ChoiceProps<T>): ReactElement {
  return (
    <View>
      <Options {...props} joined />
    </View>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', justifyContent: 'center', maxWidth: '100%' },
  chip: {
    paddingHorizontal: space.md,
    borderRadius: radius.xl,
    borderWidth: size.outline,
    borderColor: colours.inputBorder,
    backgroundColor: colours.card,
  },
  track: {
    alignItems: 'stretch',
    padding: 3,
    borderRadius: radius.md,
    borderWidth: size.outline,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs, borderRadius: radius.sm },
  invalid: { borderColor: colours.danger },
  alarming: { backgroundColor: colours.danger, borderColor: colours.danger },
  chosen: { backgroundColor: colours.primary, borderColor: colours.primary },
});

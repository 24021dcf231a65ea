import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colours } from '../constants/theme';
import { Button } from './Button';
import type { ChoiceProps } from './Choice';
import { Field, inputStyles } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Omit<ChoiceProps<string>, 'onChange'> {
  onChange: (value: string | null) => void;
  placeholder?: string;
  /** For screen readers, where the label alone does not tell it from its neighbours. */
  name?: string;
}

/** One choice among many. iOS draws a picker as a wheel, so there it opens in a sheet. */
export function Select({ options, value, onChange, name, placeholder = 'Choose…', ...field }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const box = [inputStyles.box, field.error ? inputStyles.invalid : null];
  const picker = (
    <Picker<string>
      aria-label={name ?? field.label}
      prompt={field.label}
      selectedValue={value ?? ''}
      onValueChange={(chosen) => onChange(chosen || null)}
      dropdownIconColor={colours.heading}
      itemStyle={styles.wheel}
      style={[Platform.OS === 'web' && [box, styles.bare], inputStyles.text]}
    >
      {[{ value: '', label: placeholder }, ...options].map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
  if (Platform.OS === 'web') {
    return (
      <Field {...field}>
        <View style={styles.middle}>
          {picker}
          <View style={styles.arrow}>
            <Icon name="expand-more" />
          </View>
        </View>
      </Field>
    );
  }
  if (Platform.OS === 'android') {
    return (
      <Field {...field}>
        <View style={[box, styles.tight]}>{picker}</View>
      </Field>
    );
  }
  const shown = options.find((option) => option.value === value)?.label ?? placeholder;
  return (
    <Field {...field}>
      <Touchable label={`${name ?? field.label}: ${shown}`} onPress={() => setOpen(true)} style={[box, styles.closed]}>
        <Text>{shown}</Text>
        <Icon name="expand-more" />
      </Touchable>
      {open && (
        <Sheet
          title={field.label}
          onClose={() => setOpen(false)}
          footer={<Button label="Done" onPress={() => setOpen(false)} />}
        >
          {picker}
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  bare: Platform.select<object>({
    web: { appearance: 'none', paddingRight: 40, fontFamily: 'System', textOverflow: 'ellipsis', cursor: 'pointer' },
    default: {},
  }),
  middle: { justifyContent: 'center' },
  arrow: { position: 'absolute', right: 12, pointerEvents: 'none' },
  wheel: { color: colours.text },
  tight: { paddingVertical: 0, paddingHorizontal: 0 },
  closed: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

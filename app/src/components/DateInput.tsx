import { formatDate, localDate, localMoment, localTime } from '@hvac/core/dates/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from './Button';
import { inputStyles } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { colours, isDark } from '../constants/theme';

export interface DateInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM`. */
  value: string | null;
  invalid: boolean;
  onChange(value: string | null): void;
}

function toMoment({ mode, value }: DateInputProps): Date {
  if (!value) return new Date();
  if (mode === 'date') return localMoment(value, 12);
  return new Date(2000, 0, 1, Number(value.slice(0, 2)), Number(value.slice(3)));
}

export function DateInput(props: DateInputProps): ReactElement {
  const { label, mode, value, invalid, onChange } = props;
  const [picking, setPicking] = useState<Date | null>(null);
  const shown = value ? (mode === 'date' ? formatDate(value) : value) : `Choose a ${mode}`;

  function accept(moment: Date): void {
    setPicking(null);
    onChange(mode === 'date' ? localDate(moment) : localTime(moment));
  }

  function open(): void {
    if (Platform.OS === 'ios') return setPicking(toMoment(props));
    DateTimePickerAndroid.open({
      mode,
      value: toMoment(props),
      is24Hour: true,
      onValueChange: (_, moment) => accept(moment),
    });
  }

  return (
    <>
      <Touchable
        label={`${label}: ${shown}`}
        onPress={open}
        style={[inputStyles.box, styles.box, invalid && inputStyles.invalid]}
      >
        <Text colour={value ? colours.text : colours.muted}>{shown}</Text>
        <Icon name={mode === 'date' ? 'event' : 'schedule'} />
      </Touchable>
      {picking && (
        <Sheet
          title={label}
          onClose={() => setPicking(null)}
          footer={<Button label="Done" onPress={() => accept(picking)} />}
        >
          <DateTimePicker
            mode={mode}
            value={picking}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale="en-GB"
            themeVariant={isDark ? 'dark' : 'light'}
            accentColor={colours.accentText}
            onValueChange={(_, moment) => setPicking(moment)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  picker: { alignSelf: 'center' },
});

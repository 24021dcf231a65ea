import { localDate, localMoment, localTime } from '@hvac/core/dates/dates';
import type { Instant, IsoDate } from '@hvac/core/records/common';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { DateInput } from './DateInput';
import { IconButton } from './Button';
import { Field, type FieldProps } from './Field';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface Props<T> extends FieldProps {
  value: T | null;
  onChange(value: T | null): void;
  /** Adds a button that empties it. */
  clearable?: boolean;
}

function Clear<T>({ label, value, clearable, onChange }: Props<T>): ReactElement | null {
  return clearable && value ? (
    <IconButton icon="close" label={`Clear ${label}`} onPress={() => onChange(null)} />
  ) : null;
}

/** A browser's date box may put the month first, and a page cannot change that. */
function SpelledOut({ date }: { date: IsoDate | null }): ReactElement | null {
  if (Platform.OS !== 'web' || !date) return null;
  return <Text variant="muted">{localMoment(date).toLocaleDateString('en-GB', { dateStyle: 'full' })}</Text>;
}

export function DateField(props: Props<IsoDate>): ReactElement {
  const { label, hint, error, value, onChange } = props;
  return (
    <Field label={label} hint={hint} error={error}>
      <Row gap="xs">
        <Stack grow>
          <DateInput mode="date" label={label} value={value} invalid={Boolean(error)} onChange={onChange} />
        </Stack>
        <Clear {...props} />
      </Row>
      <SpelledOut date={value} />
    </Field>
  );
}

/** Two boxes, labelled "<label> date" and "<label> time". The one not yet set starts from now. */
export function DateTimeField(props: Props<Instant>): ReactElement {
  const { label, hint, error, value, onChange } = props;
  const date = value && localDate(new Date(value));
  const time = value && localTime(new Date(value));

  function set(newDate: IsoDate | null, newTime: string | null): void {
    if (!newDate || !newTime) return onChange(null);
    const moment = localMoment(newDate);
    moment.setHours(Number(newTime.slice(0, 2)), Number(newTime.slice(3, 5)));
    onChange(moment.toISOString());
  }

  const invalid = Boolean(error);
  return (
    <Field label={label} hint={hint} error={error}>
      <Row gap="xs">
        <Row gap="xs" wrap grow>
          <View style={{ flexGrow: 3, flexBasis: 150 }}>
            <DateInput
              mode="date"
              label={`${label} date`}
              value={date}
              invalid={invalid}
              onChange={(next) => set(next, time ?? localTime(new Date()))}
            />
          </View>
          <View style={{ flexGrow: 2, flexBasis: 136 }}>
            <DateInput
              mode="time"
              label={`${label} time`}
              value={time}
              invalid={invalid}
              onChange={(next) => set(date ?? localDate(new Date()), next)}
            />
          </View>
        </Row>
        <Clear {...props} />
      </Row>
      <SpelledOut date={date} />
    </Field>
  );
}

import { formatDate } from '@hvac/core/dates/dates';
import type { IsoDate } from '@hvac/core/records/common';
import { nextVisitOn, snoozedUntil, type SnoozeSpan } from '@hvac/core/reminders/dueDates';
import { byWhen, legalDeadline } from '@hvac/core/reminders/duties';
import { earliest } from '@hvac/core/reminders/periods';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Choice';
import { DateField } from '../../components/DateField';
import { FormText } from '../../components/FormText';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Notice } from '../../components/Notice';
import { required } from '../../components/fieldRules';
import { Sheet } from '../../components/Sheet';
import { bookUnits, snoozeUnits, stopUnits, type Units } from '../../store/reminders/due';
import { confirm, toast } from '../../store/feedback';

export interface DueFormProps {
  units: Units;
  today: IsoDate;
  onClose: () => void;
}

const SNOOZES: Record<string, SnoozeSpan> = {
  '1 week': { days: 7 },
  '2 weeks': { days: 14 },
  '1 month': { months: 1 },
  '3 months': { months: 3 },
};
const REASONS: readonly string[] = ['Unit removed', 'Customer left', 'Serviced by another firm', 'Site closed'];

/** The soonest duty that the law sets: "leak check", due "by 6 Jan 2027". */
function legalDuty(units: Units): { on: IsoDate; what: string; when: string } | null {
  const on = legalDeadline(units);
  if (!on) return null;
  return units.some((due) => due.repairOn)
    ? { on, what: 'leak repair', when: 'now' }
    : { on, what: 'leak check', when: byWhen(on) };
}

async function finish(saving: Promise<void>, message: string, onClose: () => void): Promise<void> {
  await saving;
  onClose();
  toast(message);
}

export function BookingForm({ units, today, onClose }: DueFormProps): ReactElement {
  const [first] = units;
  const { control, handleSubmit } = useForm<{ on: IsoDate | null }>({
    defaultValues: { on: [first.bookedFor, nextVisitOn(first)].find((date) => date && date >= today) ?? today },
  });
  const { field, fieldState } = useController({
    control,
    name: 'on',
    rules: { validate: (on) => (on !== null && on >= today) || 'Choose today or a later date.' },
  });
  const deadline = legalDuty(units);
  const save = handleSubmit(({ on }) => finish(bookUnits(units, on), `Booked for ${on && formatDate(on)}`, onClose));
  return (
    <Sheet
      title="Mark as booked"
      onClose={onClose}
      footer={
        <>
          <Button variant="accent" label="Save booking" onPress={() => save()} />
          {units.some((due) => due.bookedFor) && (
            <Button
              variant="outline"
              label="Remove booking"
              onPress={() => finish(bookUnits(units, null), 'Booking removed', onClose)}
            />
          )}
        </>
      }
    >
      <DateField
        label="Booked for"
        hint="It stays on the list until the visit is certified."
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {deadline && field.value && field.value > deadline.on && (
        <Notice tone="warning">{`That is after the legal date for its ${deadline.what}, which is due ${deadline.when}.`}</Notice>
      )}
    </Sheet>
  );
}

export function SnoozeForm({ units, today, onClose }: DueFormProps): ReactElement {
  const deadline = legalDuty(units);
  const serviceOn = earliest(...units.map((due) => due.serviceOn)) ?? today;
  const until = (span: SnoozeSpan): string => formatDate(snoozedUntil(serviceOn, span, today));
  return (
    <Sheet title="Snooze the service" onClose={onClose}>
      {deadline && (
        <Notice tone="warning">{`The ${deadline.what} cannot be snoozed. It stays due ${deadline.when}.`}</Notice>
      )}
      <MenuGroup>
        {Object.entries(SNOOZES).map(([label, span]) => (
          <MenuRow
            key={label}
            icon="snooze"
            label={label}
            detail={`Until ${until(span)}`}
            onPress={() => finish(snoozeUnits(units, span), `Snoozed until ${until(span)}`, onClose)}
          />
        ))}
        {units.some((due) => due.snoozedFrom) && (
          <MenuRow
            icon="undo"
            label="End the snooze"
            onPress={() => finish(snoozeUnits(units, null), 'Snooze ended', onClose)}
          />
        )}
      </MenuGroup>
    </Sheet>
  );
}

export function StopForm({ units, onClose }: DueFormProps): ReactElement {
  const { control, handleSubmit, setValue, watch } = useForm({ defaultValues: { reason: '' } });
  const reason = watch('reason');
  const deadline = legalDuty(units);
  const save = handleSubmit((form) => finish(stopUnits(units, form.reason.trim()), 'Reminders stopped', onClose));

  async function leave(): Promise<void> {
    const typed = reason.trim() !== '' && !REASONS.includes(reason);
    const question = { title: 'Discard your reason?', label: 'Discard', cancelLabel: 'Keep editing', danger: true };
    if (!typed || (await confirm(question))) onClose();
  }

  return (
    <Sheet
      title="Stop reminding"
      onClose={leave}
      footer={<Button variant="danger" label="Stop reminders" onPress={() => save()} />}
    >
      <Chips
        bare
        label="Common reasons"
        options={REASONS.map((value) => ({ value, label: value }))}
        value={reason}
        onChange={(value) => setValue('reason', value, { shouldValidate: true })}
      />
      <FormText
        control={control}
        name="reason"
        label="Reason"
        hint="You can resume from the unit's page. A later visit resumes them too."
        maxLength={200}
        rules={required('Choose or type a reason.')}
      />
      {deadline && (
        <Notice tone="warning">{`This also stops reminders of the ${deadline.what} due ${deadline.when}.`}</Notice>
      )}
    </Sheet>
  );
}

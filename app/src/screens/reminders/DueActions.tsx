import { nextVisitOn } from '@hvac/core/reminders/dueDates';
import { counted, unitDetail, unitName } from '@hvac/core/reminders/wording';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Layout';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useNav } from '../../navigation/useNav';
import { callCustomer, emailCustomer } from '../../store/reminders/due';
import { useReadOnly } from '../../store/team/readOnly';
import { BookingForm, SnoozeForm, StopForm, type DueFormProps } from './DueForms';
import { WarrantyForm } from './Warranty';

const RegisterForm = ({ units, onClose }: DueFormProps): ReactElement => (
  <WarrantyForm ids={units.filter((due) => due.warrantyOn).map(({ id }) => id)} onClose={onClose} />
);

const FORMS = { book: BookingForm, snooze: SnoozeForm, stop: StopForm, register: RegisterForm };

/** What can be done about one unit, or several at one site. The unit's own page needs no way to itself. */
export function DueActions({ onUnitPage, ...props }: DueFormProps & { onUnitPage?: boolean }): ReactElement {
  const { units, onClose } = props;
  const nav = useNav();
  const writable = !useReadOnly();
  const [form, setForm] = useState<keyof typeof FORMS | null>(null);
  if (form) {
    const Form = FORMS[form];
    return <Form {...props} />;
  }

  const [{ id, unit, customer }] = units;
  const alone = units.length === 1;
  const linked = alone && !onUnitPage;
  const toVisit = units.some(nextVisitOn);
  const leaveFor = (go: () => void) => (): void => {
    onClose();
    go();
  };
  const start = leaveFor(() => nav.go('NewCertificate', { unitId: id }));
  return (
    <Sheet
      title={alone ? unitName(unit) : counted(units.length, 'unit')}
      onClose={onClose}
      footer={linked && writable && <Button variant="accent" icon="add" label="Start certificate" onPress={start} />}
    >
      <Stack gap="sm">
        <Text variant="muted">{[customer.name, alone && unitDetail(unit)].filter(Boolean).join(' · ')}</Text>
        <MenuGroup>
          {writable && !onUnitPage && units.some((due) => due.warrantyOn) && (
            <MenuRow icon="verified" label="Mark warranty registered" onPress={() => setForm('register')} />
          )}
          {customer.phone ? (
            <MenuRow icon="call" label={`Call ${customer.phone}`} onPress={() => callCustomer(customer.phone)} />
          ) : null}
          {toVisit && <MenuRow icon="mail" label="Email a reminder" onPress={() => emailCustomer(units)} />}
          {writable && toVisit && (
            <MenuRow icon="event-available" label="Mark as booked" onPress={() => setForm('book')} />
          )}
          {writable && units.some((due) => due.serviceOn) && (
            <MenuRow icon="snooze" label="Snooze" onPress={() => setForm('snooze')} />
          )}
          {linked && <MenuRow icon="hvac" label="Open unit" onPress={leaveFor(() => nav.go('Unit', { id }))} />}
          {writable && (
            <MenuRow icon="notifications-off" label="Stop reminding" danger onPress={() => setForm('stop')} />
          )}
        </MenuGroup>
      </Stack>
    </Sheet>
  );
}

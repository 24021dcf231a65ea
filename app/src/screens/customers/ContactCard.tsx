import type { Customer } from '@hvac/core/customers/records';
import type { ReactElement } from 'react';
import { Card } from '../../components/Layout';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Text } from '../../components/Text';
import { writeTo } from '../../store/customers/records';
import { callCustomer } from '../../store/reminders/due';

/** Lets a long address wrap at its @, and not in the middle of a word. */
const breakable = (email: string): string => email.replace('@', '\u200B@');

export function ContactCard({ customer: { email, phone, notes } }: { customer: Customer }): ReactElement {
  return (
    <>
      {phone || email ? (
        <MenuGroup>
          {phone ? <MenuRow icon="call" label="Call" detail={phone} onPress={() => callCustomer(phone)} /> : null}
          {email ? (
            <MenuRow icon="mail" label="Email" detail={breakable(email)} onPress={() => writeTo(email)} />
          ) : null}
        </MenuGroup>
      ) : null}
      {notes ? (
        <Card gap="xs">
          <Text variant="caps">Notes</Text>
          <Text selectable>{notes}</Text>
        </Card>
      ) : null}
    </>
  );
}

import type { ReactElement } from 'react';
import { Card } from '../../components/Layout';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Text } from '../../components/Text';
import type { CustomerDetail } from '../../data/customers/details';
import { writeTo } from '../../store/customers/records';
import { callCustomer } from '../../store/reminders/due';

/** Lets a long address wrap at its @, and not in the middle of a word. */
const breakable = (email: string): string => email.replace('@', '\u200B@');

export function ContactCard({ customer }: { customer: CustomerDetail }): ReactElement {
  const { email, phone, postalAddress, notes, merged } = customer;
  const texts = Object.entries({
    'Postal address': postalAddress,
    Notes: notes,
    'From merged records': merged.join('\n'),
  });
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
      {texts.map(([title, text]) =>
        text ? (
          <Card key={title} gap="xs">
            <Text variant="caps">{title}</Text>
            <Text selectable>{text}</Text>
          </Card>
        ) : null,
      )}
    </>
  );
}

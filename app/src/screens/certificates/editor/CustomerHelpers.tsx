import { withCustomer, withSite } from '@hvac/core/certificates/subject';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Chips } from '../../../components/Choice';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useCustomerSearch, useSites } from '../../../store/customers/queries';
import { useDraft, useEditor } from './context';
import { Suggestion } from './Suggestion';

const NEW = 'new';

const oneLine = (address: string | null): string => address?.trim().replace(/\s*\n\s*/g, ', ') ?? '';

function Matches({ text }: { text: string }): ReactElement {
  const { link } = useEditor();
  const customers = useCustomerSearch(text, 4).data ?? [];
  return (
    <>
      {customers.map(({ id, name, address, phone }) => (
        <Suggestion
          key={id}
          icon="person"
          title={`Use ${name}`}
          detail={oneLine(address) || phone}
          onPress={() => link({ customerId: id })}
        />
      ))}
    </>
  );
}

export function CustomerMatches(): ReactElement {
  const { customerId, customer } = useDraft();
  const { change } = useEditor();
  if (customerId) {
    return (
      <Row spread>
        <Text variant="muted">On record. Changes here update it.</Text>
        <Button variant="link" label="Change customer" onPress={() => change((draft) => withCustomer(draft, null))} />
      </Row>
    );
  }
  const text = customer.name.trim();
  if (text.length < 2) return <Text variant="muted">Type a name or postcode to find a customer on record.</Text>;
  return <Matches text={text} />;
}

export function SiteChoice(): ReactElement | null {
  const { customerId, siteId } = useDraft();
  const { change, link } = useEditor();
  const sites = useSites(customerId).data ?? [];
  if (sites.length === 0) return null;
  const options = sites.map(({ id, address }) => ({ value: id, label: oneLine(address) || 'Site with no address' }));
  function choose(id: string): unknown {
    if (id !== NEW) return link({ siteId: id });
    return siteId && change((draft) => withSite(draft, null));
  }
  return (
    <Chips
      bare
      label="Site"
      options={[...options, { value: NEW, label: 'New site' }]}
      value={siteId ?? NEW}
      onChange={choose}
    />
  );
}

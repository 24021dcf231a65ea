import { withCustomer, withSite } from '@hvac/core/certificates/subject';
import { oneLine } from '@hvac/core/reminders/wording';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Chips } from '../../../components/Choice';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useCustomerSearch, useSites } from '../../../store/customers/queries';
import { customerEdit, subjectEdit } from '../../../store/certificates/subject';
import { useDraft, useEditor } from './context';
import { PartQuestion, useRelink } from './Identity';
import { Suggestion } from './Suggestion';

const NEW = 'new';

function Matches({ text }: { text: string }): ReactElement {
  const { change } = useEditor();
  const customers = useCustomerSearch(text, 4).data ?? [];
  if (customers.length === 0) return <PartQuestion part="customer" />;
  return (
    <>
      {customers.map(({ id, name, address, phone }) => (
        <Suggestion
          key={id}
          icon="person"
          title={`Use ${name}`}
          detail={oneLine(address ?? '') || phone}
          onPress={async () => change(await customerEdit(id))}
        />
      ))}
    </>
  );
}

export function CustomerMatches(): ReactElement {
  const { customerId, customer } = useDraft();
  const relink = useRelink();
  if (customerId) {
    return (
      <>
        <Row spread>
          <Text variant="muted">On record.</Text>
          <Button variant="link" label="Change customer" onPress={() => relink((draft) => withCustomer(draft, null))} />
        </Row>
        <PartQuestion part="customer" />
      </>
    );
  }
  const text = customer.name.trim();
  if (text.length < 2) return <Text variant="muted">Type a name or postcode to find a customer on record.</Text>;
  return <Matches text={text} />;
}

export function SiteChoice(): ReactElement | null {
  const { customerId, siteId } = useDraft();
  const relink = useRelink();
  const sites = useSites(customerId).data ?? [];
  if (sites.length === 0) return null;
  const options = sites.map(({ id, address }) => ({ value: id, label: oneLine(address) || 'Site with no address' }));
  async function choose(id: string): Promise<void> {
    if (id !== NEW) await relink(await subjectEdit({ siteId: id }));
    else if (siteId) await relink((draft) => withSite(draft, null));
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

export const SiteQuestion = (): ReactElement => <PartQuestion part="site" />;

import { unitMarks } from '@hvac/core/customers/naming';
import { oneLine, unitName } from '@hvac/core/reminders/wording';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { colours, size, space } from '../../constants/theme';
import type { CustomerDetail, SiteWithUnits } from '../../data/customers/details';
import { useNav } from '../../navigation/useNav';
import { useReadOnly } from '../../store/team/readOnly';
import { RecordMenu } from './RecordMenu';
import { siteDetailRows } from './siteDetailRows';
import { SiteForm } from './SiteForm';
import { dotted } from './dotted';

const PAGE = 20;

function SiteCard({ site, onEdit }: { site: SiteWithUnits; onEdit?: () => void }): ReactElement {
  const nav = useNav();
  const [shown, setShown] = useState(PAGE);
  const address = oneLine(site.address) || 'No address';
  const more = site.units.length - shown;
  return (
    <MenuGroup>
      <Row style={styles.head}>
        <Icon name="place" colour={colours.accentText} />
        <Stack gap="none" grow>
          <Text variant="strong" role="heading" aria-level={2} colour={colours.heading}>
            {address}
          </Text>
          {site.region === 'NI' && <Text variant="muted">Northern Ireland</Text>}
        </Stack>
        {onEdit && (
          <Row gap="none">
            <IconButton icon="edit" label={`Edit site ${address}`} onPress={onEdit} />
            <RecordMenu part="site" id={site.id} name={`site ${address}`} />
          </Row>
        )}
      </Row>
      {siteDetailRows(site)}
      {site.units.slice(0, shown).map((unit) => (
        <MenuRow
          key={unit.id}
          icon="ac-unit"
          label={unitName(unit)}
          detail={dotted(unitMarks(unit), unit.refrigerant, unit.replacedBy && 'Replaced')}
          onPress={() => nav.go('Unit', { id: unit.id })}
        />
      ))}
      {more > 0 && <Button variant="link" label={`Show more units (${more})`} onPress={() => setShown(shown * 2)} />}
      {onEdit && (
        <Button variant="link" icon="add" label="Add unit" onPress={() => nav.go('NewUnit', { siteId: site.id })} />
      )}
    </MenuGroup>
  );
}

export function SiteList({ customer }: { customer: CustomerDetail }): ReactElement {
  const [shown, setShown] = useState(PAGE);
  const [form, open] = useState<{ site?: SiteWithUnits } | null>(null);
  const editable = !useReadOnly();
  const more = customer.sites.length - shown;
  return (
    <>
      {customer.sites.length === 0 && (
        <EmptyState icon="place" title="No sites yet" message="Add the address where their units are." />
      )}
      {customer.sites.slice(0, shown).map((site) => (
        <SiteCard key={site.id} site={site} onEdit={editable ? () => open({ site }) : undefined} />
      ))}
      {more > 0 && <Button variant="link" label={`Show more sites (${more})`} onPress={() => setShown(shown * 2)} />}
      {editable && <Button variant="outline" icon="add-location-alt" label="Add site" onPress={() => open({})} />}
      {form && <SiteForm customerId={customer.id} site={form.site} onClose={() => open(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  head: {
    minHeight: size.control + space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
});

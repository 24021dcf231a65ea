import { fgasFacts } from '@hvac/core/certificates/fgas/facts';
import type { Component } from '@hvac/core/customers/records';
import { oneLine, unitName } from '@hvac/core/reminders/wording';
import type { ReactElement } from 'react';
import { Button, IconButton } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { Facts, type Fact } from '../../components/Facts';
import { Card, Divider, Section } from '../../components/Layout';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import type { UnitDetail } from '../../data/customers/details';
import { useNav, useParams } from '../../navigation/useNav';
import { removal, useUnit } from '../../store/customers/records';
import { useReadOnly } from '../../store/team/readOnly';
import { UnitDueDates } from '../reminders/UnitDueDates';
import { UnitQr } from '../labels/UnitQr';
import { RecordExport } from '../stock/RecordExport';
import { CertificateHistory } from './CertificateHistory';
import { dotted } from './dotted';

function componentFacts(components: readonly Component[], heading: string, first: number): Fact[] {
  return components.map(({ model, serial, location }, index) => [
    `${heading} ${index + first}`,
    dotted(location, model, serial),
  ]);
}

function EquipmentCard({ unit, site }: UnitDetail): ReactElement {
  const components = [...componentFacts(unit.modules, 'Module', 2), ...componentFacts(unit.indoorUnits, 'Indoor', 1)];
  return (
    <Card>
      <Facts
        facts={[
          ['Manufacturer', unit.manufacturer],
          ['Model', unit.model],
          ['Serial number', unit.serial],
          ['Location', unit.location],
          ...fgasFacts(unit, site.region),
        ]}
      />
      {components.some(([, value]) => value) && (
        <>
          <Divider />
          <Facts facts={components} />
        </>
      )}
    </Card>
  );
}

function Owner({ customerId, customerName, site }: UnitDetail): ReactElement | null {
  const nav = useNav();
  return customerId === null ? null : (
    <MenuGroup>
      <MenuRow
        icon="place"
        label={customerName}
        detail={oneLine(site.address)}
        onPress={() => nav.go('Customer', { id: customerId })}
      />
    </MenuGroup>
  );
}

export default function UnitScreen(): ReactElement {
  const nav = useNav();
  const { id } = useParams('Unit');
  const live = useUnit(id);
  const unit = live.data?.unit;
  const editable = !useReadOnly() && Boolean(unit);

  return (
    <Screen
      title={unit ? unitName(unit) : 'Unit'}
      subtitle={unit && dotted(unit.serial, unit.location)}
      actions={editable && <IconButton icon="edit" label="Edit unit" onPress={() => nav.go('EditUnit', { id })} />}
      footer={
        editable && (
          <Button
            variant="accent"
            icon="build"
            label="Start a service"
            onPress={() => nav.go('NewCertificate', { unitId: id })}
          />
        )
      }
    >
      <Loaded live={live} what="unit">
        {(detail) => (
          <>
            <Owner {...detail} />
            <UnitDueDates unitId={id} />
            <Section title="Service history">
              <CertificateHistory of={{ unitId: id }} />
            </Section>
            <Section title="Equipment">
              <EquipmentCard {...detail} />
            </Section>
            <RecordExport record="log" id={id} />
            <Section title="QR label">
              <UnitQr unitId={id} token={detail.unit.qrToken} />
            </Section>
            <DeleteButton {...removal('unit', id)} message="Its QR label will stop working." />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

import { fgasFacts } from '@hvac/core/certificates/fgas/facts';
import { formatFigure } from '@hvac/core/certificates/quantities';
import { titleOf } from '@hvac/core/customers/details';
import { serialText, unitMarks } from '@hvac/core/customers/naming';
import { formatDate } from '@hvac/core/dates/dates';
import type { Component, Head } from '@hvac/core/customers/records';
import { SYSTEMS } from '@hvac/core/customers/systems';
import { oneLine, unitName } from '@hvac/core/reminders/wording';
import type { ReactElement } from 'react';
import { Button, IconButton } from '../../components/Button';
import { Facts, type Fact } from '../../components/Facts';
import { Card, Divider, Section } from '../../components/Layout';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import type { UnitDetail } from '../../data/customers/details';
import { useNav, useParams } from '../../navigation/useNav';
import { useUnit } from '../../store/customers/records';
import { useUnitDue } from '../../store/reminders/unitDue';
import { useReadOnly } from '../../store/team/readOnly';
import { UnitDueDates } from '../reminders/UnitDueDates';
import { UnitQr } from '../labels/UnitQr';
import { RecordExport } from '../stock/RecordExport';
import { CertificateHistory } from './CertificateHistory';
import { dotted } from './dotted';
import { RecordMenu } from './RecordMenu';
import { siteDetailRows } from './siteDetailRows';

function componentFacts(components: readonly (Component & Partial<Head>)[], heading: string, first: number): Fact[] {
  return components.map(({ tag, model, serial, location, address }, index) => [
    tag || `${heading} ${index + first}`,
    dotted(location, model, serial, address ? `Address ${address}` : ''),
  ]);
}

function EquipmentCard({ id, unit, site }: UnitDetail): ReactElement {
  const why = useUnitDue(id).data?.due.stopped?.why;
  const gone = why === 'replaced' || why === 'decommissioned';
  const components = [
    ...componentFacts(unit.modules, 'Module', 2),
    ...componentFacts(unit.branchBoxes, 'Branch box', 1),
    ...componentFacts(unit.indoorUnits, 'Indoor', 1),
  ];
  return (
    <Card>
      <Facts
        facts={[
          ['Manufacturer', unit.manufacturer],
          ['Model', unit.model],
          ['Serial number', serialText(unit)],
          ['Asset reference', unit.assetRef],
          ['Location', unit.location],
          ['System', unit.system && SYSTEMS[unit.system]],
          ['Capacity', unit.capacityKw === null ? null : formatFigure(unit.capacityKw, 'kw')],
          ['Area served', unit.areaServed],
          ['Installed', unit.installedOn && formatDate(unit.installedOn)],
          ...fgasFacts(unit, site.region).filter(([label]) => !gone || label !== 'Leak checks'),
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
      {siteDetailRows(site)}
    </MenuGroup>
  );
}

function Succession({ unit, successor, predecessors }: UnitDetail): ReactElement | null {
  const nav = useNav();
  const since = unit.replacedBy && formatDate(unit.replacedBy.on);
  const rows = [
    ...(successor ? [{ ...successor, label: `Replaced on ${since} by` }] : []),
    ...predecessors.map((each) => ({ ...each, label: 'Took the place of' })),
  ];
  return rows.length === 0 ? null : (
    <MenuGroup>
      {rows.map(({ id, body, label }) => (
        <MenuRow
          key={id}
          icon="swap-horiz"
          label={label}
          detail={titleOf('unit', body)}
          onPress={() => nav.go('Unit', { id })}
        />
      ))}
    </MenuGroup>
  );
}

export default function UnitScreen(): ReactElement {
  const nav = useNav();
  const opened = useParams('Unit').id;
  const live = useUnit(opened);
  const id = live.data?.id ?? opened;
  const unit = live.data?.unit;
  const editable = !useReadOnly() && Boolean(unit);

  return (
    <Screen
      title={unit ? unitName(unit) : 'Unit'}
      subtitle={unit && unitMarks(unit)}
      actions={
        editable && (
          <>
            <IconButton icon="edit" label="Edit unit" onPress={() => nav.go('EditUnit', { id })} />
            <RecordMenu part="unit" id={id} replaced={Boolean(unit?.replacedBy)} />
          </>
        )
      }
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
            <Succession {...detail} />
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
          </>
        )}
      </Loaded>
    </Screen>
  );
}

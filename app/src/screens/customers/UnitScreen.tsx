import { fgasFacts } from '@hvac/core/certificates/fgas/facts';
import { boxName } from '@hvac/core/certificates/heads/naming';
import { formatFigure } from '@hvac/core/certificates/quantities';
import { titleOf } from '@hvac/core/customers/details';
import { serialText, unitMarks } from '@hvac/core/customers/naming';
import { formatDate } from '@hvac/core/dates/dates';
import type { Component, Equipment, Head } from '@hvac/core/customers/records';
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

const kw = (value: number | null): string => (value === null ? '' : formatFigure(value, 'kw'));

const plate = ({ location, model, serial }: Component): string => dotted(location, model, serial);

function componentFacts({ modules, branchBoxes, indoorUnits }: Equipment): Fact[] {
  function headFact(head: Head, index: number): Fact {
    const { tag, capacityKw, address, boxId, port } = head;
    const box = branchBoxes.findIndex(({ id }) => id === boxId);
    const piped = box >= 0 && boxName(box) + (port && `, port ${port}`);
    return [tag || `Indoor ${index + 1}`, dotted(plate(head), kw(capacityKw), address && `Address ${address}`, piped)];
  }
  return [
    ...modules.map((each, index): Fact => [`Module ${index + 2}`, plate(each)]),
    ...branchBoxes.map((box, index): Fact => [
      boxName(index),
      dotted(plate(box), box.ports ? `${box.ports} ports` : ''),
    ]),
    ...indoorUnits.map(headFact),
  ];
}

function EquipmentCard({ id, unit, site }: UnitDetail): ReactElement {
  const why = useUnitDue(id).data?.due.stopped?.why;
  const gone = why === 'replaced' || why === 'decommissioned';
  const components = componentFacts(unit);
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
          ['Capacity', kw(unit.capacityKw)],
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

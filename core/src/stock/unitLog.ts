import { formatDate } from '../dates/dates';
import { LEAK_METHODS, LEAK_RESULTS } from '../certificates/sections/refrigerant';
import { TYPE_LABELS } from '../certificates/state';
import type { Certificate, GasLine, LeakCheck } from '../certificates/records';
import { fgasFacts } from '../certificates/fgas/facts';
import { formatKg, formatTonnes } from '../certificates/fgas/format';
import type { Grams, IsoDate } from '../records/common';
import type { Equipment, Site } from '../customers/records';
import type { Stored } from '../records/kinds';
import { oneLine } from '../reminders/wording';
import { certificateReference } from './movements';
import {
  csvOf,
  engineerColumns,
  engineerText,
  factsOf,
  gasLineColumns,
  gasLineText,
  kgCell,
  lines,
  phrase,
  type RecordSheet,
} from './recordSheet';

interface Subject {
  unit: Equipment;
  site: Pick<Site, 'address' | 'region'>;
  customerName: string;
  /** Any of the unit's certificates. Those that are issued and not superseded are logged. */
  certificates: readonly Stored<'certificate'>[];
  today: IsoDate;
}

interface LogEntry {
  visit: Certificate;
  reference: string;
  /** Opens its visit, so it names the firm and the engineer for the entries that follow. */
  opens?: boolean;
  record: string;
  grams?: Grams | null;
  details: string;
  gasLine?: GasLine;
  leakCheck?: LeakCheck;
}

function standing(certificates: Subject['certificates']): Stored<'certificate'>[] {
  const issued = certificates.filter(({ body }) => body.status === 'issued');
  const order = ({ body, issue }: Stored<'certificate'>): string =>
    `${issue?.issuedAt ?? '~'}${issue?.number ?? body.updatedAt}`;
  // Of two corrections of one certificate, the later stands.
  const latest = new Map(
    [...issued].sort((a, b) => (order(a) < order(b) ? -1 : 1)).map((each) => [each.body.corrects?.id, each.id]),
  );
  return issued
    .filter(({ id, body }) => !latest.has(id) && (!body.corrects || latest.get(body.corrects.id) === id))
    .sort((a, b) => (`${a.body.visitDate}${order(a)}` < `${b.body.visitDate}${order(b)}` ? -1 : 1));
}

function leakCheckText({ leakCheck, snapshot }: Certificate): string {
  const { result, method, location, repaired, repair } = leakCheck;
  const { recheckOn, nextLeakCheckOn } = snapshot?.fgas ?? {};
  return lines(
    [result && LEAK_RESULTS[result], method && `(${LEAK_METHODS[method]})`].filter(Boolean).join(' '),
    location && `Location: ${location}`,
    result === 'leakFound' && (repaired ? `Repaired${repair && `: ${repair}`}` : 'Not repaired'),
    recheckOn && `Recheck by ${formatDate(recheckOn)}`,
    nextLeakCheckOn && `Next check by ${formatDate(nextLeakCheckOn)}`,
  );
}

function entriesOf(certificate: Stored<'certificate'>): LogEntry[] {
  const visit = certificate.body;
  const { type, gasLines, leakCheck, decommissioned, corrects, equipment } = visit;
  const installed = type === 'commissioning' ? visit.snapshot?.fgas.totalChargeGrams : null;
  const gas = (direction: GasLine['direction']): Omit<LogEntry, 'visit' | 'reference'>[] =>
    gasLines
      .filter((line) => line.direction === direction)
      .map((gasLine) => ({
        record: `Gas ${direction}`,
        grams: gasLine.grams,
        gasLine,
        details: lines(
          gasLineText(gasLine),
          gasLine.cylinderNo && `Cylinder ${gasLine.cylinderNo}`,
          gasLine.consignmentNote && `Consignment note ${gasLine.consignmentNote}`,
        ),
      }));
  const opening = lines(
    installed ? `Installed with ${formatKg(installed)} of ${equipment.refrigerant} in all` : null,
    corrects && `Corrects ${corrects.number}`,
    leakCheck.result === null && 'No leak check recorded',
  );
  return [
    { opens: true, record: TYPE_LABELS[type], details: opening },
    ...(leakCheck.result ? [{ record: 'Leak check', details: leakCheckText(visit), leakCheck }] : []),
    ...gas('recovered'),
    ...gas('added'),
    ...(decommissioned ? [{ record: 'Decommissioned', details: decommissioned.disposal }] : []),
  ].map((entry) => ({ ...entry, visit, reference: certificateReference(certificate) }));
}

function reportRow({ visit, reference, opens, record, grams, details }: LogEntry): string[] {
  const { company, engineer } = visit.snapshot ?? {};
  return [
    lines(visit.visitDate && formatDate(visit.visitDate), opens && reference),
    record,
    typeof grams === 'number' ? kgCell(grams) : '',
    details,
    opens ? lines(phrase(company?.name, company?.fgasCertNo), engineerText(engineer)) : '',
  ];
}

function csvRows(entries: readonly LogEntry[]): RecordSheet['csv'] {
  const kg = (grams: Grams | null | undefined): number | null => (typeof grams === 'number' ? grams / 1000 : null);
  const tonnes = (value: number | null | undefined): number | null =>
    typeof value === 'number' ? Number(formatTonnes(value)) : null;
  return csvOf<LogEntry>(
    [
      ['Date', ({ visit }) => visit.visitDate],
      ['Certificate', ({ reference }) => reference],
      ['Record', ({ record }) => record],
      ['Quantity (kg)', ({ grams }) => kg(grams)],
      ...gasLineColumns<LogEntry>(({ gasLine }) => gasLine),
      ['Cylinder', ({ gasLine }) => gasLine?.cylinderNo],
      ['Consignment note', ({ gasLine }) => gasLine?.consignmentNote],
      ['Leak check result', ({ leakCheck }) => leakCheck?.result && LEAK_RESULTS[leakCheck.result]],
      ['Details', ({ gasLine, details }) => (gasLine ? null : details)],
      ['Customer', ({ visit }) => visit.customer.name],
      ['Site', ({ visit }) => visit.site.address],
      ['Manufacturer', ({ visit }) => visit.equipment.manufacturer],
      ['Model', ({ visit }) => visit.equipment.model],
      ['Serial number', ({ visit }) => visit.equipment.serial],
      ['Refrigerant', ({ visit }) => visit.equipment.refrigerant],
      ['GWP', ({ visit }) => visit.snapshot?.fgas.gwp],
      ['Total charge (kg)', ({ visit }) => kg(visit.snapshot?.fgas.totalChargeGrams)],
      ['Tonnes CO2e', ({ visit }) => tonnes(visit.snapshot?.fgas.tonnesCo2e)],
      ['Company', ({ visit }) => visit.snapshot?.company.name],
      ['Company certificate number', ({ visit }) => visit.snapshot?.company.fgasCertNo],
      ...engineerColumns<LogEntry>(({ visit }) => visit.snapshot?.engineer),
    ],
    entries,
  );
}

export function unitLog({ unit, site, customerName, certificates, today }: Subject): RecordSheet {
  const entries = standing(certificates).flatMap(entriesOf);
  return {
    name: ['F-Gas log', customerName, unit.serial],
    report: {
      title: 'F-Gas log',
      subtitle: phrase(unit.serial && `Serial ${unit.serial}`, `as at ${formatDate(today)}`),
      facts: factsOf([
        ['Customer', customerName],
        ['Site', oneLine(site.address)],
        ['Equipment', phrase(`${unit.manufacturer} ${unit.model}`.trim(), unit.location)],
        ['Serial number', phrase(unit.serial, ...unit.modules.map(({ serial }) => serial))],
        ...fgasFacts(unit, site.region),
      ]),
      tables: [
        {
          title: 'Visits, leak checks and gas',
          columns: ['Date', 'Record', 'kg', 'Details', 'Company and engineer'],
          figures: [2],
          rows: entries.map(reportRow),
          empty: 'No certificate has been issued for this unit.',
        },
      ],
      note: 'Keep this record for five years. It is drawn from the unit’s issued certificates, leaving out any that a correction has replaced.',
    },
    csv: csvRows(entries),
  };
}

import { formatKg, formatTonnes } from '../certificates/fgas/format';
import type { People } from '../certificates/people';
import type { Certificate, GasLine, LeakCheck } from '../certificates/records';
import { LEAK_METHODS, LEAK_RESULTS } from '../certificates/sections/refrigerant';
import { chargingOf } from '../certificates/stages/stages';
import { TYPE_LABELS } from '../certificates/state';
import { serialText } from '../customers/naming';
import type { Equipment } from '../customers/records';
import { formatDate } from '../dates/dates';
import type { Grams, Id, IsoDate } from '../records/common';
import type { Stored } from '../records/kinds';
import { oneLine } from '../reminders/wording';
import { certificateReference, movementDate, type Movement } from './movements';
import type { Cylinder } from './records';
import {
  csvOf,
  factsOf,
  gasLineColumns,
  gasLineText,
  kgCell,
  lines,
  peopleColumns,
  peopleText,
  phrase,
  type Firm,
  type RecordSheet,
  type Why,
} from './recordSheet';

type Visit = Stored<'certificate'> & { people: People };

interface Subject {
  unit: Equipment;
  siteAddress: string;
  operator: { name: string; address: string; phone: string };
  /** Its gas and duties today, as its page states them. */
  gasFacts: Parameters<typeof factsOf>[0];
  /** Its certificates that no numbered correction has replaced. */
  certificates: readonly Visit[];
  /** Its gas that is on no certificate. */
  movements: readonly (Movement & { cylinder: Cylinder })[];
  /** By line id, the return that took recovered gas away. */
  returns: ReadonlyMap<Id, Movement>;
  company: Firm;
  today: IsoDate;
}

interface Recorded {
  record: string;
  grams?: Grams | null;
  details: string;
  gas?: Gas & { returned: string };
  leakCheck?: LeakCheck;
}

type Gas = Partial<Why> & Pick<GasLine, 'id' | 'direction' | 'grams' | 'cylinderNo' | 'consignmentNote'>;

/** One visit, one movement, or a charge that had its own day or engineer. */
interface Occasion {
  date: IsoDate | null;
  reference: string;
  visit?: Certificate;
  system: { customer: string; site: string; serial: string; refrigerant: string };
  firm?: Firm;
  people: People;
  records: Recorded[];
}

type Row = Occasion & Recorded & { opens: boolean };

function standing(certificates: Subject['certificates']): Visit[] {
  const issued = certificates.filter(({ body }) => body.status === 'issued');
  const order = ({ body, issue }: Visit): string => `${issue?.issuedAt ?? '~'}${issue?.number ?? body.updatedAt}`;
  // A correction stands from the moment that it is issued, though it awaits its number.
  const corrected = new Set(issued.map(({ body }) => body.corrects?.id));
  return issued.filter(({ id }) => !corrected.has(id)).sort((a, b) => (order(a) < order(b) ? -1 : 1));
}

function leakCheckText({ leakCheck, snapshot }: Certificate): string {
  const { result, method, location, cause, repaired, repair } = leakCheck;
  const { recheckOn, nextLeakCheckOn } = snapshot?.fgas ?? {};
  return lines(
    [result && LEAK_RESULTS[result], method && `(${LEAK_METHODS[method]})`].filter(Boolean).join(' '),
    location && `Location: ${location}`,
    cause && `Cause: ${cause}`,
    result === 'leakFound' && (repaired ? `Repaired${repair && `: ${repair}`}` : 'Not repaired'),
    recheckOn && `Recheck by ${formatDate(recheckOn)}`,
    nextLeakCheckOn && `Next check by ${formatDate(nextLeakCheckOn)}`,
  );
}

function returnText(movement: Movement): string {
  const { note, consignmentNote } = movement;
  const when = `Cylinder returned ${formatDate(movementDate(movement))}`;
  return phrase(when, note, consignmentNote && `consignment note ${consignmentNote}`);
}

function gasRecord(gas: Gas, refrigerant: string, { returns }: Subject): Recorded {
  const taken = returns.get(gas.id);
  const returned = taken ? returnText(taken) : '';
  return {
    record: `Gas ${gas.direction}`,
    grams: gas.grams,
    gas: { ...gas, returned, consignmentNote: gas.consignmentNote || (taken?.consignmentNote ?? '') },
    details: lines(
      gasLineText(gas),
      phrase(refrigerant, gas.cylinderNo && `cylinder ${gas.cylinderNo}`),
      gas.consignmentNote && `Consignment note ${gas.consignmentNote}`,
      returned,
    ),
  };
}

function ofVisit(certificate: Visit, subject: Subject): Occasion[] {
  const { body: visit, people } = certificate;
  const { doneOn, engineer } = visit.stages.charging;
  const isApart = doneOn !== visit.visitDate || engineer?.id !== people.workedBy?.id;
  const charged = visit.gasLines.filter((line) => isApart && chargingOf(visit, line));
  const gasLines = visit.gasLines.filter((line) => !charged.includes(line));
  const { type, leakCheck, decommissioned, corrects, equipment, customer, site } = visit;
  const { refrigerant } = equipment;
  const installed = type === 'commissioning' ? visit.snapshot?.fgas.totalChargeGrams : null;
  const gas = (direction: GasLine['direction']): Recorded[] =>
    gasLines.filter((line) => line.direction === direction).map((line) => gasRecord(line, refrigerant, subject));
  const opening = lines(
    installed ? `Installed with ${formatKg(installed)} of ${refrigerant} in all` : null,
    corrects && `Corrects ${corrects.number}`,
    leakCheck.result === null && 'No leak check recorded',
  );
  const whole: Occasion = {
    date: visit.visitDate,
    reference: certificateReference(certificate),
    visit,
    system: { customer: customer.name, site: site.address, serial: serialText(equipment), refrigerant },
    firm: visit.snapshot?.company,
    people,
    records: [
      { record: TYPE_LABELS[type], details: opening },
      ...(leakCheck.result ? [{ record: 'Leak check', details: leakCheckText(visit), leakCheck }] : []),
      ...gas('recovered'),
      ...gas('added'),
      ...(decommissioned ? [{ record: 'Decommissioned', details: decommissioned.disposal }] : []),
    ],
  };
  const records = charged.map((line) => gasRecord(line, refrigerant, subject));
  return [whole, { ...whole, date: doneOn, people: { ...people, workedBy: engineer }, records }];
}

function ofMovement(movement: Subject['movements'][number], subject: Subject): Occasion {
  const { id, kind, amount, work, cylinder, consignmentNote, note } = movement;
  const { customer = '', site = '', serial = '' } = work ?? {};
  const direction = kind === 'added' ? kind : 'recovered';
  const gas = {
    ...work,
    id,
    direction,
    grams: Math.abs(amount),
    cylinderNo: cylinder.cylinderNo,
    consignmentNote,
  } as const;
  const record = gasRecord(gas, cylinder.gas, subject);
  return {
    date: movementDate(movement),
    reference: 'No certificate',
    system: { customer, site, serial, refrigerant: cylinder.gas },
    firm: subject.company,
    people: movement,
    records: [{ ...record, details: lines(record.details, note) }],
  };
}

function reportRow({ date, reference, opens, record, grams, details, firm, people }: Row): string[] {
  return [
    lines(date && formatDate(date), opens && reference),
    record,
    typeof grams === 'number' ? kgCell(grams) : '',
    details,
    opens ? lines(phrase(firm?.name, firm?.fgasCertNo), peopleText(people)) : '',
  ];
}

function csvRows(rows: readonly Row[], { operator, unit }: Subject): RecordSheet['csv'] {
  const kg = (grams: Grams | null | undefined): number | null => (typeof grams === 'number' ? grams / 1000 : null);
  const tonnes = (value: number | null | undefined): number | null =>
    typeof value === 'number' ? Number(formatTonnes(value)) : null;
  return csvOf<Row>(
    [
      ['Date', ({ date }) => date],
      ['Certificate', ({ reference }) => reference],
      ['Record', ({ record }) => record],
      ['Quantity (kg)', ({ grams }) => kg(grams)],
      ...gasLineColumns<Row>(({ gas }) => gas),
      ['Cylinder', ({ gas }) => gas?.cylinderNo],
      ['Consignment note', ({ gas }) => gas?.consignmentNote],
      ['Leak check result', ({ leakCheck }) => leakCheck?.result && LEAK_RESULTS[leakCheck.result]],
      ['Details', ({ gas, details }) => (gas ? null : details)],
      ['Customer', ({ system }) => system.customer],
      ['Site', ({ system }) => system.site],
      ['Manufacturer', ({ visit }) => (visit?.equipment ?? unit).manufacturer],
      ['Model', ({ visit }) => (visit?.equipment ?? unit).model],
      ['Serial number', ({ system }) => system.serial],
      ['Refrigerant', ({ system }) => system.refrigerant],
      ['GWP', ({ visit }) => visit?.snapshot?.fgas.gwp],
      ['Total charge (kg)', ({ visit }) => kg(visit?.snapshot?.fgas.totalChargeGrams)],
      ['Tonnes CO2e', ({ visit }) => tonnes(visit?.snapshot?.fgas.tonnesCo2e)],
      ['Company', ({ firm }) => firm?.name],
      ['Company certificate number', ({ firm }) => firm?.fgasCertNo],
      ...peopleColumns<Row>(({ people }) => people),
      ['Leak cause', ({ leakCheck }) => leakCheck?.cause],
      ['Disposal', ({ gas }) => gas?.returned],
      ['Asset reference', () => unit.assetRef],
      ['Operator', () => operator.name],
      ['Operator address', () => operator.address],
      ['Operator telephone', () => operator.phone],
    ],
    rows,
  );
}

export function unitLog(subject: Subject): RecordSheet {
  const { unit, siteAddress, operator, gasFacts, certificates, movements, today } = subject;
  const rows = [
    ...standing(certificates).flatMap((visit) => ofVisit(visit, subject)),
    ...movements.map((movement) => ofMovement(movement, subject)),
  ]
    .sort((a, b) => (a.date ?? '').localeCompare(b.date ?? ''))
    .flatMap((occasion) => occasion.records.map((record, index) => ({ ...occasion, ...record, opens: index === 0 })));
  return {
    name: ['F-Gas log', operator.name, unit.serial || unit.assetRef],
    report: {
      title: 'F-Gas log',
      subtitle: phrase(unit.assetRef, unit.serial && `Serial ${unit.serial}`, `as at ${formatDate(today)}`),
      facts: factsOf([
        ['Operator', operator.name],
        ['Operator’s address', oneLine(operator.address)],
        ['Operator’s telephone', operator.phone || 'Not recorded'],
        ['Site', oneLine(siteAddress)],
        ['Equipment', phrase(`${unit.manufacturer} ${unit.model}`.trim(), unit.location)],
        ['Asset reference', unit.assetRef],
        ['Serial number', phrase(serialText(unit), ...unit.modules.map(({ serial }) => serial))],
        ...gasFacts,
      ]),
      tables: [
        {
          title: 'Visits, leak checks and gas',
          columns: ['Date', 'Record', 'kg', 'Details', 'Company and engineer'],
          figures: [2],
          rows: rows.map(reportRow),
          empty: 'No certificate has been issued for this unit.',
        },
      ],
      note: 'Keep this record for five years. It is drawn from the unit’s issued certificates, leaving out any that a correction has replaced, and from gas recorded for it on a cylinder.',
    },
    csv: csvRows(rows, subject),
  };
}

import { formatDate } from '../dates/dates';
import { formatKg } from '../certificates/fgas/format';
import type { IsoDate } from '../records/common';
import type { Company } from '../team/records';
import type { Cylinder } from './records';
import { oneLine } from '../reminders/wording';
import type { EntryKind } from './entries';
import { CYLINDER_USES, ENTRY_LABELS } from './labels';
import { certificateReference, movementDate, signed, type Movement } from './movements';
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
  cylinder: Cylinder;
  /** Oldest first. */
  movements: readonly Movement[];
  company: Pick<Company, 'name' | 'fgasCertNo'>;
  today: IsoDate;
}

const TOTALS: readonly (readonly [EntryKind, string])[] = [
  ['received', 'Total received'],
  ['recovered', 'Total recovered'],
  ['added', 'Total added to systems'],
  ['returned', 'Total returned'],
  ['weighed', 'Weigh-in corrections'],
];

function details({ certificate, gasLine, consignmentNote, note }: Movement): string {
  const body = certificate?.body;
  return lines(
    body && phrase(body.customer.name, oneLine(body.site.address)),
    body?.equipment.serial && `Serial ${body.equipment.serial}`,
    gasLine && gasLineText(gasLine),
    consignmentNote && `Consignment note ${consignmentNote}`,
    note,
  );
}

export function cylinderStatement({ cylinder, movements, company, today }: Subject): RecordSheet {
  const { cylinderNo, gas, use } = cylinder;
  const balance = movements.at(-1)?.balance ?? 0;
  const firmOf = ({ certificate }: Movement): Subject['company'] => certificate?.body.snapshot?.company ?? company;
  const totals = TOTALS.map(([kind, label]) => {
    const grams = movements.reduce((sum, movement) => sum + (movement.kind === kind ? movement.change : 0), 0);
    return [label, grams !== 0 && signed(grams, formatKg)] as const;
  });
  return {
    name: ['Cylinder statement', cylinderNo, gas],
    report: {
      title: 'Cylinder statement',
      subtitle: `${cylinderNo}, as at ${formatDate(today)}`,
      facts: factsOf([
        ['Cylinder', `${cylinderNo} (${CYLINDER_USES[use].toLowerCase()})`],
        ['Refrigerant', gas],
        ...totals,
        ['Balance', formatKg(balance) + (balance < 0 ? ' (shortfall)' : '')],
      ]),
      tables: [
        {
          title: 'Movements',
          columns: ['Date', 'Movement', 'Details', 'Engineer', 'Change kg', 'Balance kg'],
          figures: [4, 5],
          rows: movements.map((movement) => [
            formatDate(movementDate(movement)),
            lines(ENTRY_LABELS[movement.kind], movement.certificate && certificateReference(movement.certificate)),
            details(movement),
            engineerText(movement.engineer),
            signed(movement.change, kgCell),
            kgCell(movement.balance),
          ]),
        },
      ],
      note: 'Keep this record for five years. Weights are of the gas alone.',
    },
    csv: csvOf<Movement>(
      [
        ['Date', movementDate],
        ['Cylinder', () => cylinderNo],
        ['Refrigerant', () => gas],
        ['Movement', ({ kind }) => ENTRY_LABELS[kind]],
        ['Change (kg)', ({ change }) => change / 1000],
        ['Balance (kg)', (movement) => movement.balance / 1000],
        ['Certificate', ({ certificate }) => certificate && certificateReference(certificate)],
        ['Customer', ({ certificate }) => certificate?.body.customer.name],
        ['Site', ({ certificate }) => certificate?.body.site.address],
        ['Serial number', ({ certificate }) => certificate?.body.equipment.serial],
        ...gasLineColumns<Movement>(({ gasLine }) => gasLine),
        ['Consignment note', ({ consignmentNote }) => consignmentNote],
        ['Note', ({ note }) => note],
        ['Company', (movement) => firmOf(movement).name],
        ['Company certificate number', (movement) => firmOf(movement).fgasCertNo],
        ...engineerColumns<Movement>(({ engineer }) => engineer),
      ],
      movements,
    ),
  };
}

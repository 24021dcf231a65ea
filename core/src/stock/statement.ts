import { formatDate } from '../dates/dates';
import { formatKg } from '../certificates/fgas/format';
import type { IsoDate } from '../records/common';
import type { Cylinder } from './records';
import { oneLine } from '../reminders/wording';
import type { EntryKind } from './entries';
import { CYLINDER_USES, ENTRY_LABELS } from './labels';
import { certificateReference, movementDate, paperLines, signed, voidText, type Movement } from './movements';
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
} from './recordSheet';

interface Subject {
  cylinder: Cylinder;
  /** Oldest first. */
  movements: readonly Movement[];
  company: Firm;
  today: IsoDate;
}

const TOTALS: readonly (readonly [EntryKind, string])[] = [
  ['received', 'Total received'],
  ['recovered', 'Total recovered'],
  ['added', 'Total added to systems'],
  ['returned', 'Total returned'],
  ['weighed', 'Weigh-in corrections'],
];

function details(movement: Movement): string {
  const { work } = movement;
  return lines(
    voidText(movement, formatKg),
    work && phrase(work.customer, oneLine(work.site)),
    work?.serial && `Serial ${work.serial}`,
    work && gasLineText(work),
    ...paperLines(movement),
  );
}

export function cylinderStatement({ cylinder, movements, company, today }: Subject): RecordSheet {
  const { cylinderNo, gas, use, maxGrams } = cylinder;
  const balance = movements.at(-1)?.balance ?? 0;
  const firmOf = ({ certificate }: Movement): Firm => certificate?.body.snapshot?.company ?? company;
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
        ['Maximum weight', maxGrams !== null && formatKg(maxGrams)],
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
            peopleText(movement),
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
        ['Customer', ({ work }) => work?.customer],
        ['Site', ({ work }) => work?.site],
        ['Serial number', ({ work }) => work?.serial],
        ...gasLineColumns<Movement>(({ work }) => work),
        ['Consignment note', ({ consignmentNote }) => consignmentNote],
        ['Note', ({ note }) => note],
        ['Company', (movement) => firmOf(movement).name],
        ['Company certificate number', (movement) => firmOf(movement).fgasCertNo],
        ...peopleColumns<Movement>((movement) => movement),
        ['Supplier', ({ supplier }) => supplier],
        ['Delivery note', ({ deliveryNote }) => deliveryNote],
        ['Voided', (movement) => voidText(movement, formatKg)],
      ],
      movements,
    ),
  };
}

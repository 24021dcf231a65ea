import type { Head } from '../../../customers/records';
import type { Id } from '../../../records/common';
import { blankHead } from '../../blank';
import { withValue } from '../../paths';
import type { Certificate } from '../../records';
import { headName, listed } from '../naming';
import { MOST_HEADS, splitSpare } from '../rows';
import { cellText, isAir, withCell, withRunsFor } from './cells';
import { COLUMN_KEYS, COLUMNS, type Column } from './columns';
import { matchRows, NAMING_COLUMNS } from './matching';
import type { PastedRow, PastedSheet } from './sheet';

export interface Choices {
  columns: readonly (Column | null)[];
  /** The first row is the first head's, and so on down, whatever they are called. */
  inOrder: boolean;
  /** A value that is already entered gives way. */
  replace: boolean;
  /** A row that is nobody's makes a new head. */
  adds: boolean;
}

export interface RowOutcome {
  line: number;
  /** The head that it goes to, or else its own first cells. */
  name: string;
  outcome: 'added' | 'changed' | 'unchanged' | 'skipped';
  notes: string[];
}

export interface PastePlan {
  draft: Certificate;
  rows: RowOutcome[];
  /** How many cells differ from a value that is already entered. */
  differing: number;
  /** Why nothing can be pasted yet. */
  problem?: string;
}

/** The columns that this certificate has a place for. */
export const columnsFor = ({ type }: Certificate): Column[] =>
  COLUMN_KEYS.filter((column) => column !== 'airflowM3h' || type === 'commissioning');

export const namesHeads = (columns: Choices['columns']): boolean => NAMING_COLUMNS.some((key) => columns.includes(key));

function targetsOf(draft: Certificate, rows: readonly PastedRow[], choices: Choices): (Head | null | 'several')[] {
  if (choices.inOrder) return rows.map((_, index) => draft.equipment.indoorUnits[index] ?? null);
  const marks = rows.map(({ cells }) => {
    const cell = (column: Column): string => cellText(cells[choices.columns.indexOf(column)]);
    return { tag: cell('tag'), serial: cell('serial'), location: cell('location') };
  });
  return matchRows(marks, draft.equipment.indoorUnits);
}

/** What pasting would do, row by row, and the draft that would result. */
export function planPaste(before: Certificate, sheet: PastedSheet, choices: Choices, newId: () => Id): PastePlan {
  const allowed = columnsFor(before);
  const used = choices.columns.flatMap((column, index) =>
    column && allowed.includes(column) ? [{ column, index }] : [],
  );
  const rows = sheet.rows.filter(({ skip }) => !skip);
  const read = used.filter(({ column, index }) => isAir(column) && rows.some(({ cells }) => cellText(cells[index])));
  const ready =
    used.length > 0
      ? withRunsFor(
          before,
          read.map(({ column }) => column),
        )
      : 'Choose what each column holds.';
  if (typeof ready === 'string') return { draft: before, rows: [], differing: 0, problem: ready };

  let [draft, differing] = [ready, 0];
  const targets = targetsOf(before, rows, choices);
  const spare = choices.inOrder ? [] : splitSpare(before)[1].map(({ id }) => id);

  function newHead(): Id {
    const id = spare.shift() ?? newId();
    const heads = draft.equipment.indoorUnits;
    if (!heads.some((head) => head.id === id))
      draft = withValue(draft, 'equipment.indoorUnits', [...heads, blankHead(id)]);
    return id;
  }

  function paste(row: PastedRow): RowOutcome {
    const { line } = row;
    const skipped = (why: string): RowOutcome => ({
      line,
      name: listed(row.cells).slice(0, 60),
      outcome: 'skipped',
      notes: [why],
    });
    const cells = used
      .map(({ column, index }) => ({ column, heading: sheet.headings[index] ?? '', text: cellText(row.cells[index]) }))
      .filter(({ text }) => text !== '');
    const target = targets[rows.indexOf(row)];
    if (row.skip || cells.length === 0) return skipped(row.skip ?? 'It has nothing in the chosen columns');
    if (target === 'several') return skipped('It could be more than one indoor unit');
    if (!target && !choices.adds) return skipped('No indoor unit has this tag, serial or room');
    if (!target && spare.length === 0 && draft.equipment.indoorUnits.length >= MOST_HEADS) {
      return skipped(`The system already has ${MOST_HEADS} indoor units`);
    }

    const id = target?.id ?? newHead();
    const notes: string[] = [];
    let changed = false;
    for (const cell of cells) {
      const written = withCell(draft, id, cell, newId);
      if (typeof written === 'string') notes.push(written);
      if (typeof written === 'string' || written.effect === 'same') continue;
      if (written.effect === 'differs') {
        differing++;
        const [label, text] = [COLUMNS[cell.column].label, `“${cell.text.slice(0, 40)}”`];
        notes.push(
          `${label}: ${choices.replace ? `${text} replaces ${written.was}` : `keeps ${written.was}, not ${text}`}`,
        );
        if (!choices.replace) continue;
      }
      [draft, changed] = [written.draft, true];
    }
    const index = draft.equipment.indoorUnits.findIndex((head) => head.id === id);
    const name = headName(draft.equipment.indoorUnits[index] as Head, index);
    return { line, name, outcome: target ? (changed ? 'changed' : 'unchanged') : 'added', notes };
  }

  const outcomes = sheet.rows.map(paste);
  return { draft, rows: outcomes, differing };
}

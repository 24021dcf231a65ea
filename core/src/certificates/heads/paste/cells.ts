import type { Id } from '../../../records/common';
import { blankBranchBox, blankHeadCheck, blankRunning } from '../../blank';
import { valueAt, withStored, withValue, type Path } from '../../paths';
import { holdsSomething } from '../../problems';
import { parseReading } from '../../reading';
import type { Certificate, RunningData } from '../../records';
import { NO_AIR } from '../air';
import { markKey } from '../naming';
import { MOST_BOXES } from '../rows';
import { COLUMNS, quantityOf, unitIn, type Column } from './columns';

const NOTHING = /^(?:[-–—?]*|n\/?a|tb[acd]|none|null|#n\/a)$/i;

const modeOf = (column: Column): RunningData['mode'] =>
  column.startsWith('cooling') ? 'cooling' : column.startsWith('heating') ? 'heating' : null;

export const isAir = (column: Column): boolean => quantityOf(column) === 'celsius';

export const cellText = (cell: string = ''): string => (NOTHING.test(cell) ? '' : cell);

/** The draft with a run for each mode that the columns name, or why it cannot have one. */
export function withRunsFor(draft: Certificate, columns: readonly Column[]): Certificate | string {
  const modes = [...new Set(columns.filter(isAir).map(modeOf))];
  if (modes.includes(null)) {
    return modes.length > 1 || draft.running.length > 1 ? 'Choose cooling or heating for each air column.' : draft;
  }
  let { running } = draft;
  for (const mode of modes.filter((each) => !running.some((run) => run.mode === each))) {
    const open = running.find((run) => run.mode === null);
    const { air, ...readings } = open ?? blankRunning();
    const isStarted = [readings, ...Object.values(air)].some(holdsSomething);
    if (isStarted || (!open && running.length > 1)) return `Choose the ${mode} run under Running data first.`;
    running = open ? running.map((run) => (run === open ? { ...run, mode } : run)) : [...running, blankRunning(mode)];
  }
  return { ...draft, running };
}

/** A box goes by its serial, its location or its number, as in "BS2". Those up to that number are made. */
function withBox(draft: Certificate, cell: string, newId: () => Id): [Certificate, Id | undefined] {
  const boxes = draft.equipment.branchBoxes;
  const [named, second] = boxes.filter(({ serial, location }) =>
    [serial, location].map(markKey).includes(markKey(cell)),
  );
  if (named && !second && markKey(cell) !== '') return [draft, named.id];
  const number = Number(/^(?:\p{L}+ )*(\d+)$/u.exec(markKey(cell))?.[1]);
  if (!(number >= 1 && number <= MOST_BOXES)) return [draft, undefined];
  const all = [...boxes, ...Array.from({ length: Math.max(0, number - boxes.length) }, () => blankBranchBox(newId()))];
  return [withValue(draft, 'equipment.branchBoxes', all), all[number - 1]?.id];
}

/** Where a column's cell goes for one head, in a draft that has room for it. */
function placed(draft: Certificate, id: Id, column: Column): [Certificate, Path] {
  if (column === 'airflowM3h') {
    const headChecks = { [id]: blankHeadCheck(), ...draft.headChecks };
    return [{ ...draft, headChecks }, `headChecks.${id}.airflowM3h`];
  }
  if (!isAir(column)) return [draft, `equipment.indoorUnits.${id}.${column}` as Path];
  const index = modeOf(column) ? draft.running.findIndex(({ mode }) => mode === modeOf(column)) : 0;
  const air = { [id]: NO_AIR, ...draft.running[index]?.air };
  return [
    withValue(draft, `running.${index}.air`, air),
    `running.${index}.air.${id}.${column.endsWith('On') ? 'onC' : 'offC'}`,
  ];
}

export interface Cell {
  column: Column;
  heading: string;
  text: string;
}

export interface Written {
  /** With the cell in place, whatever was there. */
  draft: Certificate;
  effect: 'same' | 'fills' | 'differs';
  was: string;
}

/** One cell entered for one head, or why it cannot be read. */
export function withCell(
  before: Certificate,
  id: Id,
  { column, heading, text }: Cell,
  newId: () => Id,
): Written | string {
  const refusal = (reason: string): string => `${COLUMNS[column].label} “${text.slice(0, 40)}”: ${reason}`;
  const quantity = quantityOf(column);
  let [draft, value]: [Certificate, string | number | undefined] = [before, text];
  if (quantity) {
    const read = parseReading(text, quantity, unitIn(heading) || undefined);
    if (read.error !== undefined) return refusal(read.error);
    value = read.value;
  } else if (column === 'boxId') {
    [draft, value] = withBox(before, text, newId);
    if (value === undefined) return refusal("Give the box's number");
  } else if (column === 'serial' && /^\d(?:[.,]\d+)?E\+\d+$/i.test(text)) {
    return refusal('The spreadsheet has rounded it. Format the column as text');
  }
  const [ready, path] = placed(draft, id, column);
  const was = String(valueAt(ready, path) ?? ready.typed[path] ?? '').trim();
  const isSame = column === 'tag' ? markKey(was) === markKey(text) : was.toUpperCase() === String(value).toUpperCase();
  const effect = was === '' ? 'fills' : isSame ? 'same' : 'differs';
  return {
    draft: withStored(ready, path, value as never),
    effect,
    was: column === 'boxId' ? 'another box' : `“${was.slice(0, 40)}”`,
  };
}

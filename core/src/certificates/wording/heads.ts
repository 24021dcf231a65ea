import type { Head } from '../../customers/records';
import { formatDate } from '../../dates/dates';
import { airChange, NO_AIR, runName } from '../heads/air';
import { CHECK_KEYS } from '../heads/checks';
import { boxName, listed } from '../heads/naming';
import { formatNumber } from '../quantities';
import type { Certificate, HeadCheck, RunningData } from '../records';
import { hasHeadsTable } from '../sections/heads';
import type { Remark, WordedSection, WordedTable } from './schema';

interface Column {
  title: string;
  /** What it and its neighbours have in common. */
  band?: string;
  figures?: boolean;
  cells: string[];
}

/** More than these do not fit across a page, so related ones share a cell, one above the other. */
const MOST_PLAIN_COLUMNS = 6;
const MODES = { cooling: 'Cooling', heating: 'Heating' };

const isUsed = ({ cells }: Column): boolean => cells.some(Boolean);
const printed = (value: number | null | undefined, decimals: number = 1): string =>
  typeof value === 'number' ? formatNumber(value, 3, decimals) : '';

/** A blank above keeps its line, so that a serial is never read as a model. */
function stacked(upper: Column, lower: Column): Column[] {
  if (!isUsed(upper) || !isUsed(lower)) return [upper, lower];
  const cells = upper.cells.map((cell, n) => (lower.cells[n] ? `${cell || '–'}\n${lower.cells[n]}` : cell));
  return [{ title: `${upper.title}\n${lower.title}`, cells }];
}

function airColumns(heads: readonly Head[], running: readonly RunningData[], index: number): Column[] {
  const { mode, air } = running[index] as RunningData;
  const name = runName(running, index) || (mode && MODES[mode]);
  const band = name ? `${name} air, °C` : 'Air, °C';
  const readings = heads.map(({ id }) => air[id] ?? NO_AIR);
  const changes = readings
    .map((reading) => airChange(reading))
    .map((kelvin) => (kelvin && kelvin > 0 ? '+' : '') + printed(kelvin));
  return [
    { band, title: 'On', figures: true, cells: readings.map(({ onC }) => printed(onC)) },
    { band, title: 'Off', figures: true, cells: readings.map(({ offC }) => printed(offC)) },
    { band, title: 'Diff.', figures: true, cells: changes },
  ];
}

/** "Drain FAILED · Level, filter OK · Sam Okafor, 5 Jan 2027" */
function checksRemark(check: HeadCheck | undefined): Remark {
  if (!check) return { text: '' };
  const answered = (answer: boolean, word: string): string => {
    const names = CHECK_KEYS.filter((name) => check[name] === answer).join(', ');
    return names && `${names.charAt(0).toUpperCase()}${names.slice(1)} ${word}`;
  };
  const [failed, passed] = [answered(false, 'FAILED'), answered(true, 'OK')];
  const by = listed([check.checkedBy, check.checkedOn && formatDate(check.checkedOn)]);
  const text = listed([failed, passed, by && (failed || passed ? by : `Checked: ${by}`)], ' · ');
  return { text, alert: failed !== '' };
}

function headsTable(certificate: Certificate): WordedTable | null {
  const { equipment, running, headChecks } = certificate;
  const { indoorUnits: heads, branchBoxes } = equipment;
  const column = (title: string, cell: (head: Head) => string, figures?: boolean): Column => ({
    title,
    figures,
    cells: heads.map((head) => cell(head).trim()),
  });
  const boxOf = ({ boxId }: Head): string => {
    const index = branchBoxes.findIndex(({ id }) => id === boxId);
    return index < 0 ? '' : boxName(index);
  };
  const [model, serial, room, floor] = [
    column('Model', (head) => head.model),
    column('Serial number', (head) => head.serial),
    column(hasHeadsTable(certificate) ? 'Room' : 'Location', (head) => head.location),
    column('Floor', (head) => head.floor),
  ];
  const rest = [
    column('kW', (head) => printed(head.capacityKw)),
    column('Address', (head) => head.address),
    column(heads.some(({ port }) => port.trim()) ? 'Box, port' : 'Box', (head) => listed([boxOf(head), head.port])),
    // A split's air stands with its other running data.
    ...(hasHeadsTable(certificate) ? running.flatMap((_, index) => airColumns(heads, running, index)) : []),
    column('Airflow\nm³/h', ({ id }) => printed(headChecks[id]?.airflowM3h, 0), true),
  ].filter(isUsed);
  const remarks = heads.map(({ id }) => checksRemark(headChecks[id]));
  const remarked = remarks.some(({ text }) => text);
  const plain = [model, serial, room, floor].filter(isUsed);
  if (plain.length + rest.length === 0 && !remarked && heads.every(({ tag }) => !tag.trim())) return null;

  const dense = plain.length + rest.length > MOST_PLAIN_COLUMNS;
  const name: Column = {
    title: dense ? 'Unit' : 'Indoor unit',
    cells: heads.map(({ tag }, index) => tag.trim() || String(index + 1)),
  };
  const leading = [name, ...(dense ? [...stacked(room, floor), ...stacked(model, serial)].filter(isUsed) : plain)];
  const columns = [...leading, ...rest];
  return {
    type: 'table',
    columns: columns.map(({ title }) => title),
    rows: heads.map((_, row) => columns.map(({ cells }) => cells[row] ?? '')),
    dense,
    ...(columns.some(({ band }) => band) && { bands: columns.map(({ band = '' }) => band) }),
    ...(columns.some(({ figures }) => figures) && { figures: columns.flatMap(({ figures }, n) => (figures ? n : [])) }),
    ...(remarked && { remarks: { from: dense ? leading.length : 1, rows: remarks } }),
  };
}

/** Every head once, with its equipment, address, readings and checks. */
export function headsWording(certificate: Certificate): WordedSection[] {
  const table = headsTable(certificate);
  const failed = table?.remarks?.rows.some(({ alert }) => alert);
  return table ? [{ key: 'indoor', title: 'Indoor units', failed, blocks: [table] }] : [];
}

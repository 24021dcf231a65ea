import { formatFigure, formatNumber } from '../quantities';
import type { Certificate } from '../records';
import { airChange, changeText, NO_AIR, runName } from './air';
import { CHECK_KEYS, CHECKS } from './checks';
import { boxName, headName, listed } from './naming';

/** One row of a table, as a phone shows it. */
export interface Line {
  title: string;
  detail: string;
  /** What is still to be read from it. Blank when nothing is. */
  open: string;
  failed?: boolean;
}

export type TableKey = 'indoor' | 'boxes' | 'headReadings';

const DOT = ' · ';
const GONE: Line = { title: '', detail: '', open: '' };

const noSerial = (serial: string): string => (serial.trim() === '' ? 'No serial' : '');

function headLine({ equipment }: Certificate, index: number): Line {
  const head = equipment.indoorUnits[index];
  if (!head) return GONE;
  const { model, serial, capacityKw } = head;
  const detail = listed([model, serial, capacityKw !== null && formatFigure(capacityKw, 'kw')], DOT);
  return { title: headName(head, index), detail, open: noSerial(serial) };
}

function boxLine({ equipment }: Certificate, index: number): Line {
  const box = equipment.branchBoxes[index];
  if (!box) return GONE;
  const heads = equipment.indoorUnits.filter(({ boxId }) => boxId === box.id).length;
  const detail = listed([box.model, box.serial, heads > 0 && `${heads} ${heads > 1 ? 'heads' : 'head'}`], DOT);
  return { title: listed([boxName(index), box.location]), detail, open: noSerial(box.serial) };
}

function readingsLine({ equipment, running, headChecks, type }: Certificate, index: number): Line {
  const head = equipment.indoorUnits[index];
  if (!head) return GONE;
  const runs = running.map(({ air }, run) => {
    const { onC, offC } = air[head.id] ?? NO_AIR;
    const change = airChange({ onC, offC });
    if (onC === null || offC === null || change === null) return null;
    const name = runName(running, run);
    return name
      ? `${name} ${changeText(change)}`
      : `${formatNumber(onC)} to ${formatFigure(offC, 'celsius')}, ${changeText(change)}`;
  });
  const answers = type === 'commissioning' ? CHECK_KEYS.map((key) => headChecks[head.id]?.[key] ?? null) : [];
  const faults = CHECK_KEYS.filter((_, at) => answers[at] === false).map((key) => `${CHECKS[key]} fault`);
  return {
    title: headName(head, index),
    detail: listed([...faults, ...runs], DOT),
    open: runs.includes(null) ? 'Unread' : answers.includes(null) ? 'Unchecked' : '',
    failed: faults.length > 0,
  };
}

export const LINES: Record<TableKey, (certificate: Certificate, index: number) => Line> = {
  indoor: headLine,
  boxes: boxLine,
  headReadings: readingsLine,
};

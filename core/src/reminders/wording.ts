import { daysBetween } from '../dates/dates';
import type { IsoDate } from '../records/common';
import { serialText } from '../customers/naming';
import type { Equipment } from '../customers/records';
import { AT_ONCE } from './periods';

/** "1 unit", "5,000 units" */
export function counted(count: number, noun: string): string {
  return `${count.toLocaleString('en-GB')} ${noun}${count === 1 ? '' : 's'}`;
}

/** "3 days late", "Today", "In 5 months" */
export function howSoon({ dueOn: on, repairOn }: { dueOn: IsoDate; repairOn: IsoDate | null }, today: IsoDate): string {
  if (repairOn || on === AT_ONCE) return 'Due now';
  const days = daysBetween(today, on);
  if (days === 0) return 'Today';
  if (days === 1) return 'Tomorrow';
  const distance = Math.abs(days);
  const span = distance > 60 ? counted(Math.round(distance / 30.44), 'month') : counted(distance, 'day');
  return days < 0 ? `${span} late` : `In ${span}`;
}

export type NamedUnit = Pick<Equipment, 'manufacturer' | 'model' | 'serial' | 'location'> &
  Partial<Pick<Equipment, 'assetRef' | 'plateUnreadable'>>;

/** An imported unit may have nothing but a date. */
export function unitName({ manufacturer, model }: Pick<Equipment, 'manufacturer' | 'model'>): string {
  return `${manufacturer} ${model}`.trim() || 'Air conditioning';
}

/** "AC-07 · Roof · Serial E012345" */
export function unitDetail(unit: NamedUnit): string {
  return [unit.assetRef, unit.location, `${unit.serial.trim() && 'Serial '}${serialText(unit)}`]
    .filter(Boolean)
    .join(' · ');
}

export function oneLine(address: string): string {
  return address.trim().replace(/,?\s*\n\s*/g, ', ');
}

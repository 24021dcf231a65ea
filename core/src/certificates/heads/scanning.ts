import type { Equipment } from '../../customers/records';
import type { Id } from '../../records/common';
import { blankHead } from '../blank';
import { withValue } from '../paths';
import type { Certificate } from '../records';
import { serialKey } from './naming';
import { hasSerial, platedParts } from './parts';

/** What a barcode or a plate gave. */
export interface Scanned {
  serial: string;
  model?: string;
}

/** The parts of a barcode's text that could be a serial. A square code often holds the model and a date too. */
export function serialsIn(code: string): string[] {
  if (code.length > 300 || /^\s*([a-z]+:\/\/|www\.)/i.test(code)) return [];
  const parts = code.split(/[\s,;|:=\p{Cc}]+/u).filter((part) => /^[\w./#-]{4,40}$/.test(part) && /\d/.test(part));
  return [...new Set(parts)].slice(0, 3);
}

export const isModel = (equipment: Equipment, code: string): boolean =>
  platedParts(equipment).some(({ model }) => serialKey(model) === serialKey(code));

/** The place of the next head with no serial, going round from `from`. Past the last when every one has its own. */
export function nextUnscanned({ indoorUnits }: Equipment, from: number = 0): number {
  const open = indoorUnits.flatMap(({ serial }, index) => (serial.trim() === '' ? [index] : []));
  return open.find((index) => index >= from) ?? open[0] ?? indoorUnits.length;
}

/** With no head's id it makes a new one. A serial that the system already has changes nothing. */
export function withScanned(draft: Certificate, id: Id | null, scanned: Scanned, newId: () => Id): Certificate {
  const { equipment } = draft;
  if (hasSerial(equipment, scanned.serial)) return draft;
  const read = { serial: scanned.serial.trim(), ...(scanned.model && { model: scanned.model }) };
  const heads = equipment.indoorUnits.some((head) => head.id === id)
    ? equipment.indoorUnits.map((head) => (head.id === id ? { ...head, ...read } : head))
    : [...equipment.indoorUnits, { ...blankHead(newId()), ...read }];
  return withValue(draft, 'equipment.indoorUnits', heads);
}

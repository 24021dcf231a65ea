import type { Equipment, Head } from '../../customers/records';
import type { Id } from '../../records/common';
import { blankHead } from '../blank';
import { markKey, serialKey, tagAfter } from './naming';

/** The heads of a multi or a VRF are usually one model, so a new one carries on from the last. */
export function headAfter({ indoorUnits }: Equipment, id: Id): Head {
  const { model = '', capacityKw = null, floor = '', tag = '' } = indoorUnits.at(-1) ?? {};
  const next = tagAfter(tag);
  const isTaken = indoorUnits.some((head) => markKey(head.tag) === markKey(next));
  return { ...blankHead(id), model, capacityKw, floor, tag: isTaken ? '' : next };
}

/** Every part of the system that has a plate. */
export const platedParts = (equipment: Equipment): readonly { model: string; serial: string }[] => [
  equipment,
  ...equipment.modules,
  ...equipment.indoorUnits,
  ...equipment.branchBoxes,
];

export const hasSerial = (equipment: Equipment, serial: string): boolean =>
  platedParts(equipment).some((part) => serialKey(part.serial) === serialKey(serial));

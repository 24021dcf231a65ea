import type { Pipework } from '../records';
import type { Grams } from '../../records/common';
import { formatKg } from './format';
import { findRefrigerant } from './refrigerants';
import { RULES } from './rules';

type Room = Pick<Pipework, 'smallestRoomM2' | 'roomHeightM' | 'mounting'>;

export interface RoomAdvice {
  message: string;
  /** Null while the room's size is unknown. */
  fits: boolean | null;
}

export function leastFloorAreaM2(r32Kg: number, mounting: NonNullable<Room['mounting']>): number {
  const { lflKgM3, releaseHeightM } = RULES.r32Room;
  return (r32Kg / (2.5 * lflKgM3 ** 1.25 * releaseHeightM[mounting])) ** 2;
}

function r32Advice(grams: Grams, { smallestRoomM2, mounting }: Room): RoomAdvice {
  const { aboveKg } = RULES.r32Room;
  if (grams / 1000 <= aboveKg) return { message: `Up to ${aboveKg} kg of R32 needs no least floor area.`, fits: true };
  if (!mounting) {
    return { message: `Above ${aboveKg} kg, R32 needs a least floor area, which depends on the mounting.`, fits: null };
  }
  const least = leastFloorAreaM2(grams / 1000, mounting);
  const needs = `${formatKg(grams)} of R32 with a ${mounting}-mounted unit needs at least ${least.toFixed(2)} m² of floor.`;
  if (smallestRoomM2 === null) return { message: needs, fits: null };
  return { message: `${needs} The smallest room has ${smallestRoomM2} m².`, fits: smallestRoomM2 >= least };
}

function practicalLimitAdvice(grams: Grams, limitKgM3: number, { smallestRoomM2, roomHeightM }: Room): RoomAdvice {
  const leastM3 = grams / 1000 / limitKgM3;
  const needs = `At the practical limit of ${limitKgM3} kg/m³, ${formatKg(grams)} needs a room of at least ${leastM3.toFixed(1)} m³.`;
  if (smallestRoomM2 === null || roomHeightM === null) return { message: needs, fits: null };
  const roomM3 = smallestRoomM2 * roomHeightM;
  return { message: `${needs} The smallest room has ${roomM3.toFixed(1)} m³.`, fits: roomM3 >= leastM3 - 1e-9 };
}

/** Advice only, for R32 and non-flammable (A1) gases. Other gases follow their maker's manual, and give null. */
export function roomAdvice(refrigerant: string, chargeGrams: Grams | null, room: Room): RoomAdvice | null {
  const gas = findRefrigerant(refrigerant);
  if (!gas || chargeGrams === null) return null;
  if (gas.name === 'R32') return r32Advice(chargeGrams, room);
  if (gas.safetyClass !== 'A1' || gas.practicalLimitKgM3 === null) return null;
  return practicalLimitAdvice(chargeGrams, gas.practicalLimitKgM3, room);
}

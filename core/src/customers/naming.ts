import type { Equipment } from './records';

export const PLATE_UNREADABLE = 'Plate unreadable';

/** A projection's rows hold the flag as a number. */
interface Plate {
  serial: string;
  plateUnreadable?: boolean | number;
}

/** What stands wherever a serial number is shown or printed. */
export function serialText({ serial, plateUnreadable }: Plate): string {
  if (!plateUnreadable) return serial.trim();
  return serial.trim() ? `${serial.trim()} (${PLATE_UNREADABLE.toLowerCase()})` : PLATE_UNREADABLE;
}

/** The space that a system cools: the area served, or else its indoor units' rooms. Blank if neither is recorded. */
export function roomOf({ areaServed, indoorUnits }: Pick<Equipment, 'areaServed' | 'indoorUnits'>): string {
  const rooms = [...new Set(indoorUnits.flatMap(({ location }) => location.trim() || []))];
  return areaServed.trim() || (rooms.length > 2 ? `${rooms[0]} and ${rooms.length - 1} more` : rooms.join(' and '));
}

/** What tells a unit from its neighbours: "AC-07 · Comms room · Roof · E012345". */
export function unitMarks(unit: Plate & { assetRef: string; location: string; room?: string }): string {
  return [...new Set([unit.assetRef, unit.room, unit.location, serialText(unit)])].filter(Boolean).join(' · ');
}

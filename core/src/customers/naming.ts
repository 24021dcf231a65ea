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

/** What tells a unit from its neighbours: "AC-07 · Roof · E012345". */
export function unitMarks(unit: Plate & { assetRef: string; location: string }): string {
  return [unit.assetRef, unit.location, serialText(unit)].filter(Boolean).join(' · ');
}

/** Every postcode there begins BT. Half of one counts only at the end of a line, where it cannot be a unit's number. */
const POSTCODE = /\bBT ?\d{1,2}(?:[ -]*\d ?[A-Z]{2}\b|[ .]*$)/im;
const PLACE =
  /\b(?:northern|n\.?) ?ireland\b|\b(?:county|co\.?) (?:antrim|armagh|down|fermanagh|(?:london)?derry|tyrone)\b/i;

export function inNorthernIreland(address: string): boolean {
  return POSTCODE.test(address) || PLACE.test(address);
}

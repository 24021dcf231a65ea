import { searchKey } from '../text/keys';
import type { Customer, Equipment } from './records';

/* Whether two entries may be one customer, site or unit. A likeness is only ever a reason to ask. */

export const nameKey = (name: string): string =>
  searchKey(name.replace(/&/g, 'and').replace(/\s(?:ltd|limited)\.?$/i, '')) || name;

/** Spacing in a postcode is ignored, but "1-2 High Street" is not "12 High Street". */
export const addressKey = (address: string): string =>
  searchKey(address.replace(/(\d) (\d[a-z]{2})\b/gi, '$1$2').replace(/(\d)\W+(?=\d)/g, '$1x'));

export const phoneKey = (phone: string): string => phone.replace(/\D/g, '').slice(-10);

const STAND_IN = /^(?:tb[acd]|na|nil|none|unknown|notknown|missing|noplate|(?:plate)?unreadable|illegible|x*|0+)$/;
const MISREAD: Record<string, string> = { o: '0', i: '1', l: '1', s: '5', b: '8', z: '2' };

/** "TBC" and its like, which say that there is no serial. */
export const isStandIn = (serial: string): boolean => STAND_IN.test(searchKey(serial));

/** Alike for characters that a worn plate confuses, and blank for a stand-in. Neighbours differ by one digit. */
export const serialKey = (serial: string): string =>
  isStandIn(serial) ? '' : searchKey(serial).replace(/[oilsbz]/g, (letter) => MISREAD[letter] ?? letter);

export const sameKey = (a: string, b: string): boolean => a !== '' && a === b;

/** Shorter than this, one letter or a shared beginning says nothing. */
const TELLING = 6;

/** One begins the other, or they differ by a slip of the finger that is not in a number. */
function nearly(a: string, b: string): boolean {
  if (Math.min(a.length, b.length) < TELLING) return sameKey(a, b);
  let start = 0;
  while (start < a.length && a[start] === b[start]) start++;
  let [restA, restB] = [a.slice(start), b.slice(start)];
  if (!restA || !restB) return !(/\d$/.test(a.slice(0, start)) && /^\d/.test(restA + restB));
  while (restA && restA.at(-1) === restB.at(-1)) [restA, restB] = [restA.slice(0, -1), restB.slice(0, -1)];
  return Math.max(restA.length, restB.length) <= 2 && !/\d/.test(restA + restB);
}

type Contact = Pick<Customer, 'name' | 'email' | 'phone'>;

export function customersAlike(a: Contact, b: Contact): boolean {
  const [first, second] = [a, b].map(({ name }) => nameKey(name.trim().replace(/^the\s/i, ''))) as [string, string];
  return (
    nearly(first, second) ||
    sameKey(a.email.trim().toLowerCase(), b.email.trim().toLowerCase()) ||
    sameKey(phoneKey(a.phone), phoneKey(b.phone))
  );
}

const POSTCODE = /\b[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}\b/i;
const STREET = /\b(?:street|st|road|rd|lane|ln|avenue|ave|drive|dr|close|cl)\b/gi;

/** For two sites of one customer. */
export function addressesAlike(a: string, b: string): boolean {
  const postcode = (address: string): string => searchKey(POSTCODE.exec(address)?.[0] ?? '');
  const bare = (address: string): string => addressKey(address.replace(STREET, ''));
  return addressKey(a) === addressKey(b) || sameKey(postcode(a), postcode(b)) || nearly(bare(a), bare(b));
}

type Marks = Pick<Equipment, 'model' | 'serial' | 'assetRef' | 'location'>;

/** A serial is a clue anywhere. The other marks count only between units on one site. */
export function unitsAlike(typed: Marks, known: Marks, onOneSite: boolean): boolean {
  if (sameKey(serialKey(typed.serial), serialKey(known.serial))) return true;
  const agree = (mark: keyof Marks): boolean => sameKey(searchKey(typed[mark]), searchKey(known[mark]));
  const differ = (mark: keyof Marks): boolean => Boolean(typed[mark].trim() && known[mark].trim()) && !agree(mark);
  if (!onOneSite || agree('assetRef')) return onOneSite;
  if (!isStandIn(typed.serial) && !isStandIn(known.serial)) return false;
  if (differ('assetRef') || differ('model') || differ('location')) return false;
  return agree('location') || known.serial.trim() === '' || typed.serial.trim() === '';
}

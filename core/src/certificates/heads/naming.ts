import type { Head } from '../../customers/records';

export const listed = (parts: readonly (string | false | null | undefined)[], between: string = ', '): string =>
  parts
    .map((part) => (part || '').trim())
    .filter(Boolean)
    .join(between);

/** "IU-03, Boardroom", or with no tag, "3, Boardroom". */
export const headName = ({ tag, location }: Head, index: number): string =>
  listed([tag.trim() || String(index + 1), location]);

export const boxName = (index: number): string => `Box ${index + 1}`;

/** What two spellings of one tag, address or port have in common: "iu 01" is "IU-1", and "1-01" is not "11". */
export const markKey = (mark: string): string =>
  (mark.toUpperCase().match(/\p{L}+|\d+/gu) ?? []).map((part) => part.replace(/^0+(?=\d)/, '')).join(' ');

export const serialKey = (serial: string): string => serial.trim().toUpperCase();

/** Tells whether a key is among these more than once. Blanks never are. */
export function repeatsIn(keys: readonly string[]): (key: string) => boolean {
  const [seen, repeated] = [new Set<string>(), new Set<string>()];
  for (const key of keys) (seen.has(key) ? repeated : seen).add(key);
  return (key) => key !== '' && repeated.has(key);
}

/** The tag so many after this one: "IU-09" runs on to "IU-10". Blank if it holds no number. */
export function tagAfter(tag: string, steps: number = 1): string {
  const [, before, digits, after] = /^(.*?)(\d{1,9})(\D*)$/.exec(tag.trim().slice(-100)) ?? [];
  return digits ? `${before}${String(Number(digits) + steps).padStart(digits.length, '0')}${after}` : '';
}

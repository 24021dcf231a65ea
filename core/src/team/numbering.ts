import { MAX_NUMBER, PREFIX_PATTERN } from '../protocol/terms';

export const PREFIX_RULE = 'Use 1 to 10 letters or digits.';

/** Null unless it is 1 to 10 letters or digits, in either case. */
export function readPrefix(text: string): string | null {
  const prefix = text.trim().toUpperCase().replace(/-$/, '');
  return PREFIX_PATTERN.test(prefix) ? prefix : null;
}

/** "Northern Air & Cooling Ltd" suggests NAC. */
export function suggestPrefix(companyName: string): string {
  const plain = companyName
    .normalize('NFD')
    .toUpperCase()
    .replace(/[^A-Z0-9\s&-]/g, '');
  const words = (plain.match(/[A-Z0-9]+/g) ?? []).filter((word) => !/^(LTD|LIMITED|LLP|PLC|AND|THE)$/.test(word));
  const initials = words.length > 1 ? words.map((word) => word[0]).join('') : (words[0] ?? '');
  return initials.slice(0, 4) || 'CERT';
}

/** A certificate counter as people write it: "42", "00042" or "1,042". Null for anything else. */
export function readCounter(text: string): number | null {
  if (!/^(\d+|\d{1,3}([, ]\d{3})+)$/.test(text.trim())) return null;
  const count = Number(text.replace(/\D/g, ''));
  return count <= MAX_NUMBER ? count : null;
}

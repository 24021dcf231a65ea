import { REFRIGERANTS, refrigerantName } from '../../certificates/fgas/refrigerants';

/** Found on old or unusual plant. Short ones could be a resistor in a wiring diagram, so these count only after a label. */
const UNLISTED = 'R11 R12 R23 R123 R152a R170 R401A R402A R408A R409A R413A R437A R442A R453A R466A R502 R1233zd R1270';
const SHORT_FORMS = 'R410 R404 R134 R507 R1234ze';

const LOOKS_LIKE: Readonly<Record<string, string>> = {
  '0': '[0OQD]',
  '1': '[1Il|!]',
  '2': '[2Z]',
  '4': '[4A]',
  '5': '[5S]',
  '7': '[7T]',
  '8': '[8B]',
  A: ' ?[A4]',
  B: ' ?[B8]',
  C: ' ?[CG€]',
};

/** A gas ends at a gap, or where its charge or GWP runs on: "R410A2.3kg". */
const END = String.raw`(?=$|[^a-z0-9.,]|[.,](?!\d)|,\d{3,4} ?g\b|,\d\.|\d{1,2}[.,]\d+ ?k?[gq9]|\d{3,4} ?g\b|GWP|kg|net|only)`;

function patterns(prefix: string, names: readonly string[], between = ''): { name: string; pattern: RegExp }[] {
  return [...names]
    .sort((a, b) => b.length - a.length)
    .map((name) => {
      const body = [...name.slice(1).toUpperCase()].map((each) => LOOKS_LIKE[each] ?? each.replace(/[()]/, '\\$&'));
      return {
        name: refrigerantName(name),
        pattern: new RegExp(`${prefix}[ ._-]{0,3}${body.join(between)}${END}`, 'iy'),
      };
    });
}

const LISTED = [...REFRIGERANTS.map(({ name }) => name), ...SHORT_FORMS.split(' ')];
const ANYWHERE = patterns('(?:(?:HC?F[CO][ -]?)?R|HC?F[CO])', LISTED);
const AFTER_LABEL = [
  ...ANYWHERE,
  ...patterns('R', UNLISTED.split(' ')),
  ...patterns('(?:RA|[ABFHKPR8])', LISTED, ' ?'),
  ...patterns(
    '',
    LISTED.filter((name) => /[a-z]$/i.test(name)),
  ),
];
const BY_NAME = /(?:propane?|propano|ammonia|NH3)\b/iy;
const CARBON_DIOXIDE = /C[O0]2\b(?![ -]*(?:e|aq))/iy;

/** The refrigerant whose name starts at `start`. A refrigerant label just before it allows a looser spelling. */
export function gasAt(line: string, start: number, afterLabel: boolean): { name: string; end: number } | null {
  for (const { name, pattern } of afterLabel ? AFTER_LABEL : ANYWHERE) {
    pattern.lastIndex = start;
    if (pattern.test(line)) return { name, end: pattern.lastIndex };
  }
  for (const pattern of afterLabel ? [BY_NAME, CARBON_DIOXIDE] : [BY_NAME]) {
    pattern.lastIndex = start;
    const word = pattern.exec(line)?.[0];
    if (word)
      return { name: refrigerantName(word.replace(/^propan.*/i, 'propane').replace('0', 'O')), end: pattern.lastIndex };
  }
  return null;
}

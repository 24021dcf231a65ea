const AS_LETTER: Readonly<Record<string, string>> = {
  '0': 'O',
  '°': 'O',
  '1': 'I',
  L: 'I',
  '|': 'I',
  '!': 'I',
  '2': 'Z',
  '4': 'A',
  '5': 'S',
  '6': 'G',
  '8': 'B',
  $: 'S',
};

/** Letters and digits only, with the characters that OCR confuses made equal. For comparing words, never for keeping. */
export function skeleton(text: string): string {
  return text
    .toUpperCase()
    .replace(/[0°1L|!24568$]/g, (character) => AS_LETTER[character] ?? character)
    .replace(/[^A-Z0-9]/g, '');
}

/** Plain characters, and a line's own spacing: two spaces or more stand between the cells of a table. */
export function plainLines(text: string): string[] {
  return text
    .replace(/[①❶➀]/g, '(1)')
    .replace(/[②❷➁]/g, '(2)')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\t/g, '  ')
    .replace(/(\d) *[\r\n]+ *(kg|g) *$/gim, '$1 $2')
    .replace(/^ *(additional|factory|total|max\.?|oil|net) *[\r\n]+ *(?=(?:charge|refrigerant|weight)\b.*\d)/gim, '$1 ')
    .replace(/\b(?:[A-Z] ){3,}[A-Z]\b/g, (spaced) => spaced.replace(/ /g, ''))
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);
}

export function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

const CONFUSED = ['S5', 'O0', 'I1', 'B8', 'Z2', 'G6'];

/** What a reader may have taken this character for. Models and serials mix letters with digits, so nothing settles it. */
export function twinOf(character: string): string | null {
  const own = character === 'l' ? 'I' : character.toUpperCase();
  return CONFUSED.find((pair) => pair.includes(own))?.replace(own, '') ?? null;
}

/** Stray marks, or small letters among capitals and digits. */
export const isGarbled = (code: string): boolean =>
  /[^a-z\d ./()+,-]/i.test(code) ||
  code.split(/[ /-]/).some((part) => /\d/.test(part) && /[a-z]/.test(part.replace(/kW$/, '')));

const plain = (name: string): string =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.,'‘’"“”\-–—]/g, '');

/** As a person would retype it: letter case, spacing and a keyboard's own quotes and dashes do not matter. */
export function isSameName(typed: string, name: string): boolean {
  return typed.trim() !== '' && plain(typed) === plain(name);
}

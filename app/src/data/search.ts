const MOST_TERMS = 8;

/** Lower case and without accents, for ordering. */
export function sortKey(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().trim();
}

/** Letters and digits alone, so that "ls1 4ap" finds "LS14AP" and "ab123" finds "AB-123". */
export function searchKey(text: string): string {
  return sortKey(text).replace(/[^\p{L}\p{N}]/gu, '');
}

/** A column to search with `instr`. No term holds the separator, so none matches across two fields. */
export function searchText(fields: readonly string[]): string {
  return fields.map(searchKey).join('|');
}

export function searchTerms(text: string): string[] {
  return text.split(/\s+/).map(searchKey).filter(Boolean).slice(0, MOST_TERMS);
}

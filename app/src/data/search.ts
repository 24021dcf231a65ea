import { searchKey } from '@hvac/core/text/keys';

const MOST_TERMS = 8;

/** A column to search with `instr`. No term holds the separator, so none matches across two fields. */
export function searchText(fields: readonly string[]): string {
  return fields.map(searchKey).join('|');
}

export function searchTerms(text: string): string[] {
  return text.split(/\s+/).map(searchKey).filter(Boolean).slice(0, MOST_TERMS);
}

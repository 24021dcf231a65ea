/** Lower case and without accents, for ordering. */
export function sortKey(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().trim();
}

/** Letters and digits alone, so that "ls1 4ap" finds "LS14AP" and "ab123" finds "AB-123". */
export function searchKey(text: string): string {
  return sortKey(text).replace(/[^\p{L}\p{N}]/gu, '');
}

/** The values that were changed, then every value, with text trimmed. */
export function changedAndAll<Values extends object>(entered: Values, dirtyFields: object): [Partial<Values>, Values] {
  const all = Object.entries(entered).map(([name, value]): [string, unknown] => [
    name,
    typeof value === 'string' ? value.trim() : value,
  ]);
  const changed = all.filter(([name]) => name in dirtyFields);
  return [Object.fromEntries(changed) as Partial<Values>, Object.fromEntries(all) as Values];
}

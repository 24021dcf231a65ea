export function trimmed<Values extends object>(entered: Values): Values {
  const entries = Object.entries(entered).map(([name, value]): [string, unknown] => [
    name,
    typeof value === 'string' ? value.trim() : value,
  ]);
  return Object.fromEntries(entries) as Values;
}

/** The values that were changed, then every value, with text trimmed. */
export function changedAndAll<Values extends object>(entered: Values, dirtyFields: object): [Partial<Values>, Values] {
  const all = trimmed(entered);
  const changed = Object.entries(all).filter(([name]) => name in dirtyFields);
  return [Object.fromEntries(changed) as Partial<Values>, all];
}

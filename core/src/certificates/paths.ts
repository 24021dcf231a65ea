/** A place in a certificate, such as `vacuum.holdMin`. A list's item is named by its id, or else by its index. */
export type Path = string;

type Branch = Record<string, unknown>;

function keyIn(node: unknown, segment: string): string {
  if (!Array.isArray(node)) return segment;
  const index = node.findIndex((item: Branch) => item.id === segment);
  return index < 0 ? segment : String(index);
}

export function valueAt(root: object, path: Path): unknown {
  let node: unknown = root;
  for (const segment of path.split('.')) node = (node as Branch | null)?.[keyIn(node, segment)];
  return node ?? null;
}

/** A copy with one value changed. A path whose parent has gone, such as a removed line's, changes nothing. */
export function withValue<T extends object>(root: T, path: Path, value: unknown): T {
  const [segment = '', ...rest] = path.split('.');
  const key = keyIn(root, segment);
  const child = (root as Branch)[key];
  if (rest.length > 0 && (typeof child !== 'object' || child === null)) return root;
  const next = rest.length > 0 ? withValue(child as object, rest.join('.'), value) : value;
  return Object.assign(Array.isArray(root) ? [...root] : { ...root }, { [key]: next }) as T;
}

/** Forgets what was typed at or under a path, so that its fields show their stored values again. */
export function withoutTyped<T extends { typed: Record<Path, string> }>(draft: T, under: Path): T {
  const kept = Object.entries(draft.typed).filter(([path]) => !`${path}.`.startsWith(`${under}.`));
  return { ...draft, typed: Object.fromEntries(kept) };
}

import type { Id } from '../records/common';
import type { Certificate } from './records';

type Editable = Omit<Certificate, 'typed' | 'copiedIn' | 'snapshot' | 'audit' | 'offers'>;

/** How a list names its items: by id, or else by index. */
type ItemKey<Item> = Item extends { id: Id } ? Id : number;

/** Every place inside `T`, with what it holds. None ends in an id, since any misspelling would pass for one. */
type Places<T> = T extends readonly (infer Item)[]
  ? Under<ItemKey<Item>, Item>
  : T extends object
    ? string extends keyof T
      ? Under<Id, T[keyof T]>
      : { [Key in keyof T & string]: [path: Key, value: T[Key]] | Under<Key, T[Key]> }[keyof T & string]
    : never;

type Under<Key extends string | number, T> = Prefixed<Key, Places<T>>;

type Prefixed<Key extends string | number, Place> = Place extends [infer Rest extends string, infer Value]
  ? [path: `${Key}.${Rest}`, value: Value]
  : never;

type Holding<Place, Wanted> = Place extends [infer At extends string, Wanted | null] ? At : never;

/** The paths that lead to a value of one type, or to a blank one. */
export type PathTo<Value> = Holding<Places<Editable>, Value>;

/** A place in a certificate, such as `vacuum.holdMin` or `gasLines.<id>.grams`. Stored drafts hold these spellings. */
export type Path = PathTo<unknown>;

type Child<T, Key> = T extends readonly (infer Item)[] ? Item : Key extends keyof T ? T[Key] : never;

type Within<T, At> = At extends `${infer Key}.${infer Rest}` ? Within<NonNullable<Child<T, Key>>, Rest> : Child<T, At>;

export type ValueAt<At extends Path> = Within<Editable, At>;

type Branch = Record<string, unknown>;

/** Each list's places by id. A certificate's lists are never changed in place. */
const places = new WeakMap<object, Map<unknown, number>>();

function keyIn(node: unknown, segment: string): string | number {
  if (!Array.isArray(node)) return segment;
  let byId = places.get(node);
  if (!byId) places.set(node, (byId = new Map(node.map((item: Branch | null, index) => [item?.id, index]))));
  return byId.get(segment) ?? segment;
}

const MOST_SPLIT = 20_000;
const split = new Map<string, string[]>();

/** Remembered, since validation reads every path of a large system several times. */
function segmentsOf(path: string): string[] {
  if (split.size > MOST_SPLIT) split.clear();
  let segments = split.get(path);
  if (!segments) split.set(path, (segments = path.split('.')));
  return segments;
}

/** Null when the path's parent has gone. */
export function valueAt<At extends Path>(certificate: Certificate, path: At): ValueAt<At> | null {
  let node: unknown = certificate;
  for (const segment of segmentsOf(path)) node = (node as Branch | null)?.[keyIn(node, segment)];
  return (node ?? null) as ValueAt<At> | null;
}

function replaced<T extends object>(node: T, [segment = '', ...rest]: string[], value: unknown): T {
  const key = keyIn(node, segment);
  const child = (node as Branch)[key];
  if (rest.length > 0 && (typeof child !== 'object' || child === null)) return node;
  const next = rest.length > 0 ? replaced(child as object, rest, value) : value;
  return Object.assign(Array.isArray(node) ? [...node] : { ...node }, { [key]: next }) as T;
}

/** A copy with one value changed. A path whose parent has gone, such as a removed line's, changes nothing. */
export function withValue<At extends Path>(certificate: Certificate, path: At, value: ValueAt<At>): Certificate {
  return replaced(certificate, segmentsOf(path), value);
}

/** Forgets what was typed at or under a path, or one item of the list there, so that stored values show again. */
export function withoutTyped(draft: Certificate, path: Path, item?: Id | number): Certificate {
  const under = item === undefined ? `${path}.` : `${path}.${item}.`;
  const kept = Object.entries(draft.typed).filter(([each]) => !`${each}.`.startsWith(under));
  return { ...draft, typed: Object.fromEntries(kept) };
}

/** A value that did not come from the keyboard takes the place of whatever was typed there. */
export function withStored<At extends Path>(draft: Certificate, path: At, value: ValueAt<At>): Certificate {
  return withoutTyped(withValue(draft, path, value), path);
}

function differences(before: unknown, after: unknown, at: string): string[] {
  if (before === after) return [];
  if (typeof after !== 'object' || after === null) return [at];
  return Object.entries(after as Branch).flatMap(([key, child]) => {
    const was = before as Branch | null | undefined;
    if (was?.[key] === child) return [];
    const name = (Array.isArray(after) && (child as { id?: Id } | null)?.id) || key;
    return differences(was?.[keyIn(was, name)], child, at ? `${at}.${name}` : name);
  });
}

/** Where `after` holds another value, or other typed text. Quick after an edit, as what the two share is passed over. */
export function changedPaths(before: Certificate, after: Certificate): Set<string> {
  const retyped = (at: string): boolean => before.typed[at] !== after.typed[at];
  const typed = before.typed === after.typed ? [] : [before.typed, after.typed].flatMap(Object.keys).filter(retyped);
  return new Set([...differences(before, { ...after, typed: before.typed }, ''), ...typed]);
}

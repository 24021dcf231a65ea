import type { Definition, Versioned } from './definition';
import { definitionOf, hasTrait, type Bodies, type Kind } from './kinds';
import type { Payload } from './payload';

/* Between a body as it is stored and as the code sees it. Every read and every write comes through here. */

/** Whether it takes a later release to edit this. */
export const isNewer = (kind: Kind, version: number): boolean => version > (definitionOf(kind)?.version ?? -Infinity);

/** In the definition's present shape, with every default filled in. Null when it does not fit. */
export function upgrade<Body>(
  { schema, version, upgrades, preserve }: Definition<Body>,
  stored: Versioned,
): Body | null {
  let { body } = stored;
  try {
    for (const [from, step] of Object.entries(upgrades)) {
      if (Number(from) >= stored.version && Number(from) < version) body = step(body);
    }
  } catch {
    // A step expects the shape of its version, which nothing has checked yet.
    return null;
  }
  const { success, data } = schema.safeParse(body);
  if (!success) return null;
  return preserve ? preserve.read(data, stored) : data;
}

/** Null when this release cannot show it. */
export function readBody<K extends Kind>(kind: K, version: number, body: object): Bodies[K] | null {
  const definition = definitionOf(kind);
  if (!definition || (isNewer(kind, version) && hasTrait(kind, 'wholeOrNothing'))) return null;
  return upgrade(definition, { version, body: body as Versioned['body'] });
}

/** A body that is not readable is left as it was. */
export function readPayload(kind: Kind, payload: Payload): { payload: Payload; readable: boolean } {
  if (payload.body === null) return { payload, readable: true };
  const body = readBody(kind, payload.schema, payload.body as object);
  return body ? { payload: { ...payload, body }, readable: true } : { payload, readable: false };
}

/** A deletion means the same to every release, so it stays at the first version. */
export function toStore<K extends Kind>(kind: K, body: object | null): Omit<Payload<object>, 'edits'> {
  if (body === null) return { schema: 1, body };
  const definition = definitionOf(kind);
  if (!definition) throw new Error(`This release has no records of the kind ${kind}.`);
  const preserved = definition.preserve?.write(body as Bodies[K]);
  return { schema: preserved?.version ?? definition.version, body: preserved?.body ?? body };
}

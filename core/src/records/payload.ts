import type { Id } from './common';

/** A version vector: how many edits each writer has made to a record. A writer is one launch of one device. */
export type Edits = Readonly<Record<string, number>>;

/** What is sealed. A deleted record's body is null. */
export interface Payload<Body = unknown> {
  /** The version of its kind that it was stored with. */
  schema: number;
  edits: Edits;
  body: Body | null;
  /** On a deletion: what its kind keeps of the body. */
  remains?: object;
}

/** Whether the version with `later` was made in knowledge of everything in `earlier`. */
export function includesEdits(later: Edits, earlier: Edits): boolean {
  return Object.entries(earlier).every(([writer, count]) => (later[writer] ?? 0) >= count);
}

/** The edits of a version that `writer` makes from one or more others. */
export function nextEdits(writer: string, ...sources: readonly Edits[]): Edits {
  const edits: Record<string, number> = {};
  for (const source of sources) {
    for (const [name, count] of Object.entries(source)) edits[name] = Math.max(edits[name] ?? 0, count);
  }
  edits[writer] = (edits[writer] ?? 0) + 1;
  return edits;
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isPayload(value: unknown): value is Payload {
  return (
    isObject(value) &&
    Number.isInteger(value.schema) &&
    isObject(value.edits) &&
    Object.values(value.edits).every(Number.isInteger) &&
    (value.body === null || isObject(value.body))
  );
}

/** Every file that a body names, wherever in it the `MediaRef` is. */
export function mediaIn(body: unknown): Id[] {
  const ids = new Set<Id>();
  const visit = (value: unknown): void => {
    if (typeof value !== 'object' || value === null) return;
    const { id, mime } = value as { id?: unknown; mime?: unknown };
    if (typeof id === 'string' && typeof mime === 'string') ids.add(id);
    else Object.values(value).forEach(visit);
  };
  visit(body);
  return [...ids];
}

import { canonicalJson } from '../text/canonicalJson';

type Fields = Record<string, unknown>;

/** Two versions of a record, neither made in knowledge of the other. */
export interface Sides<Body = unknown> {
  /** The one that arrives later. */
  mine: Body;
  /** The one that the server has. Null is a deletion. */
  theirs: Body | null;
  /** What both were made from, when that is known. */
  ancestor: Body | null;
}

/** A field that both sides changed. */
export interface Clash {
  field: string;
  kept: unknown;
  other: unknown;
}

export interface Resolution {
  /** To be written over the server's version. Without it, the server's version stands. */
  write?: { body: unknown };
  /** The side to keep as a new, marked draft. */
  copy?: 'mine' | 'theirs';
  clashes?: Clash[];
  /** Nothing typed is lost, but a submission or decision did not take effect. */
  overtaken?: boolean;
}

export type MergeRule<Body> = (sides: Sides<Body>) => Resolution;

export const same = (a: unknown, b: unknown): boolean => canonicalJson(a) === canonicalJson(b);

/** For records that are written once. */
export const firstStands: MergeRule<unknown> = () => ({});

/** `notes` are the fields that hold lines of free text. */
export function byField<Body extends object>(..._notes: (keyof Body & string)[]): MergeRule<Body> {
  return ({ mine, theirs, ancestor }) =>
    theirs === null
      ? { write: { body: mine } }
      : mergeFields(mine as Fields, theirs as Fields, ancestor as Fields | null);
}

function mergeFields(mine: Fields, theirs: Fields, ancestor: Fields | null): Resolution {
  const body = { ...theirs };
  const clashes: Clash[] = [];
  const changed = (side: Fields, field: string): boolean => !ancestor || !same(side[field], ancestor[field]);
  for (const [field, value] of Object.entries(mine)) {
    if (same(value, theirs[field]) || !changed(mine, field)) continue;
    body[field] = value;
    if (field in theirs && changed(theirs, field)) clashes.push({ field, kept: value, other: theirs[field] });
  }
  return same(body, theirs) ? {} : { write: { body }, clashes };
}

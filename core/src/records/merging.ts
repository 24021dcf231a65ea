import type { Offer } from '../certificates/offers';
import { canonicalJson } from '../text/canonicalJson';
import { mergeLines } from '../text/mergeLines';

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
  /** Mine is to be kept as a new, marked draft. */
  copy?: 'mine';
  clashes?: Clash[];
  /** A draft's edits that a submission overtook: theirs if there is a `write`, and otherwise mine. */
  missed?: Offer[];
  /** Nothing typed is lost, but a submission or decision did not take effect. */
  overtaken?: boolean;
}

export type MergeRule<Body> = (sides: Sides<Body>) => Resolution;

export const same = (a: unknown, b: unknown): boolean => canonicalJson(a) === canonicalJson(b);

/** For records that are written once. */
export const firstStands: MergeRule<unknown> = () => ({});

/** `notes` are the fields that hold lines of free text, which merge by line. On any other, the later arrival wins. */
export function byField<Body extends object>(...notes: (keyof Body & string)[]): MergeRule<Body> {
  return (sides) => {
    const { mine, theirs, ancestor } = sides as Sides<Fields>;
    if (theirs === null) return { write: { body: mine } };
    const body = { ...theirs };
    const clashes: Clash[] = [];
    const changed = (side: Fields, field: string): boolean => !ancestor || !same(side[field], ancestor[field]);
    for (const [field, value] of Object.entries(mine)) {
      if (same(value, theirs[field]) || !changed(mine, field)) continue;
      body[field] = value;
      if (!(field in theirs && changed(theirs, field))) continue;
      if (notes.some((name) => name === field)) {
        body[field] = mergeLines(String(theirs[field]), String(ancestor?.[field] ?? ''), String(value));
      } else clashes.push({ field, kept: value, other: theirs[field] });
    }
    return same(body, theirs) ? {} : { write: { body }, clashes };
  };
}

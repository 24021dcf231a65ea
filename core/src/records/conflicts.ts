import { canonicalJson, contentFingerprint } from '../certificate/fingerprint';
import type { Certificate } from '../certificate/types';
import type { Kind } from './kinds';
import type { ReadMarker } from './message';

type Fields = Record<string, unknown>;

/** Two versions of a record, neither made in knowledge of the other. Null is a deletion. */
export interface Sides<Body = unknown> {
  /** The one that arrives later. */
  mine: Body | null;
  /** The one that the server has. */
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

const APPEND_ONLY: readonly Kind[] = ['conversation', 'message', 'certificateEvent', 'keyRotation'];

const same = (a: unknown, b: unknown): boolean => canonicalJson(a) === canonicalJson(b);

export function resolveConflict(kind: Kind, sides: Sides): Resolution {
  const { mine, theirs } = sides;
  // An edit outlives a deletion that was made without seeing it.
  if (mine === null || APPEND_ONLY.includes(kind)) return {};
  if (kind === 'certificate') return resolveCertificate(mine as Certificate, theirs as Certificate | null);
  if (theirs === null) return { write: { body: mine } };
  if (kind === 'readMarker') {
    return (mine as ReadMarker).readToSeq > (theirs as ReadMarker).readToSeq ? { write: { body: mine } } : {};
  }
  return mergeFields(mine as Fields, theirs as Fields, sides.ancestor as Fields | null);
}

export function sameContent(a: Certificate, b: Certificate): boolean {
  // Submitting adds the snapshot, so a draft is compared without it.
  const said = (certificate: Certificate): string => contentFingerprint({ ...certificate, snapshot: null });
  return said(a) === said(b) && (a.status !== 'draft' || b.status !== 'draft' || same(a.typed, b.typed));
}

function resolveCertificate(mine: Certificate, theirs: Certificate | null): Resolution {
  if (theirs === null) return { copy: 'mine' };
  if (sameContent(mine, theirs)) return { overtaken: mine.status !== 'draft' && mine.status !== theirs.status };
  const mineStays = mine.status === 'draft' && theirs.status === 'draft' && mine.updatedAt > theirs.updatedAt;
  return mineStays ? { write: { body: mine }, copy: 'theirs' } : { copy: 'mine' };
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

import { mergeCertificates } from '../certificates/merge';
import type { Certificate } from '../certificates/records';
import type { ReadMarker } from '../messages/records';
import type { Kind } from './kinds';
import { byField, type Resolution, type Sides } from './merging';

const APPEND_ONLY: readonly Kind[] = ['conversation', 'message', 'certificateEvent', 'keyRotation'];

/** `mine` is null for a deletion. */
export function resolveConflict(kind: Kind, sides: Sides): Resolution {
  const { mine, theirs } = sides;
  // An edit outlives a deletion that was made without seeing it.
  if (mine === null || APPEND_ONLY.includes(kind)) return {};
  if (kind === 'certificate') return mergeCertificates(sides as Sides<Certificate>);
  if (kind === 'readMarker' && theirs !== null) {
    return (mine as ReadMarker).readToSeq > (theirs as ReadMarker).readToSeq ? { write: { body: mine } } : {};
  }
  return byField()(sides as Sides<object>);
}

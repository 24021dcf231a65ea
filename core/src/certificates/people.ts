import type { Id } from '../records/common';
import type { Member } from '../team/records';
import { isSameName } from '../text/names';
import type { Certificate, Person } from './records';

export interface People {
  /** Null for a correction whose original is not to hand. */
  workedBy: Person | null;
  /** Null unless it is a correction. */
  correctedBy: Person | null;
}

export function personOf(id: Id, { displayName, fgasOperativeNo, category }: Omit<Person, 'id'>): Person {
  return { id, displayName, fgasOperativeNo, category };
}

/** Whose draft it is until someone signs it, and then the signer's. */
export const signerId = ({ engineerSignature, engineerId }: Certificate): Id =>
  engineerSignature?.signer?.id ?? engineerId;

/** The original whose people a correction's depend on. Drafts, and corrections from format 1, do not name its engineer. */
export const restsOn = ({ corrects, snapshot }: Certificate): Id | null =>
  corrects && !snapshot?.workedBy ? corrects.id : null;

/** Who did the work and who corrected its record. A draft names only the people that it is sure of. */
export function peopleOf(certificate: Certificate, originalOf: (id: Id) => Certificate | undefined): People {
  const { corrects, snapshot, engineerId, engineerSignature } = certificate;
  const signer = snapshot ? personOf(engineerId, snapshot.engineer) : (engineerSignature?.signer ?? null);
  if (!corrects) return { workedBy: signer, correctedBy: null };
  const original = snapshot?.workedBy ? undefined : originalOf(corrects.id);
  const earlier = original && peopleOf(original, (id) => (id === corrects.id ? undefined : originalOf(id)));
  return { workedBy: snapshot?.workedBy ?? earlier?.workedBy ?? null, correctedBy: signer };
}

/**
 * Format 1 did not record who signed, and offered the name of the draft's engineer to anyone. So a colleague's name was
 * typed on purpose, while the engineer's counts only if the engineer saved the draft last. Null when it cannot be told.
 */
export function formerSigner(
  { engineerId, engineerSignature }: Certificate,
  savedBy: Id,
  members: readonly { id: Id; body: Member }[],
): Id | null {
  const named = members.filter(({ body }) => isSameName(engineerSignature?.printedName ?? '', body.displayName));
  if (named.length === 0 || named.some(({ id }) => id === engineerId))
    return savedBy === engineerId ? engineerId : null;
  return named.length === 1 ? (named[0]?.id ?? null) : null;
}

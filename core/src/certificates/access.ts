import type { Role } from '../team/plans';

/** What a write does to a certificate: gives it a status, or discards it. */
export type Move = 'draft' | 'pending' | 'rejected' | 'issued' | 'discarded';

/**
 * Who may do what to a certificate, for the app and the server alike. Colleagues finish each other's work, so any member
 * edits, submits and reopens. Null when it is allowed.
 */
export function moveDenial(move: Move, role: Role, isOwn: boolean): 'masterOnly' | 'notYours' | null {
  if (role === 'master') return null;
  if (move === 'issued' || move === 'rejected') return 'masterOnly';
  return move === 'discarded' && !isOwn ? 'notYours' : null;
}

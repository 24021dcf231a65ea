import type { Id } from '../records/common';
import { withAuditEntry } from './audit';
import type { Actor, Certificate } from './records';
import { requireStatus } from './transitions';

/** What was signed, to be issued again because a restored server gave its number twice. It supersedes the original. */
export function reissued(original: Certificate, corrects: { id: Id; number: string }, actor: Actor): Certificate {
  requireStatus(original, 'issued', 'reissued');
  // It is a new record, so it is stored as this release writes one.
  const { asStored: _asStored, ...content }: Certificate & { asStored?: unknown } = original;
  const detail = `${corrects.number} had been given to another certificate first`;
  return withAuditEntry({ ...content, corrects, conflictOf: null }, 'reissued', actor, detail);
}

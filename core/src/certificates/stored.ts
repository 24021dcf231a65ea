import type { Versioned } from '../records/definition';
import type { Certificate } from './records';

/*
 * A locked certificate is read in today's shape like any other record, but its fingerprint covers what was stored. So it
 * carries what the upgrade changed, in plain data that survives copying, and `storedForm` undoes it.
 */

type Fields = Versioned['body'];

interface AsStored {
  version: number;
  /** The top-level fields that reading changed. `was` is missing for one that it added. */
  changes: { field: string; was?: unknown; read?: unknown }[];
}

/** Where a certificate stands, as opposed to what it says. */
const WORKFLOW: ReadonlySet<string> = new Set<keyof Certificate | 'asStored'>([
  'status',
  'approvedBy',
  'rejectReason',
  'conflictOf',
  'updatedAt',
  'typed',
  'copiedIn',
  'offers',
  'audit',
  'asStored',
]);

export const contentOf = (body: object): Fields =>
  Object.fromEntries(Object.entries(body).filter(([field]) => !WORKFLOW.has(field)));

/** Runs on every read, so it does not write out signatures as comparing JSON would. */
function equal(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return false;
  const keys = Object.keys(a);
  return keys.length === Object.keys(b).length && keys.every((key) => equal((a as Fields)[key], (b as Fields)[key]));
}

export function rememberStored(upgraded: Certificate, { version, body }: Versioned): Certificate {
  // Only reading may say how a certificate was stored.
  const { asStored: _claimed, ...read } = upgraded as Fields;
  if (upgraded.status === 'draft') return read as Certificate;
  const changes = Object.keys({ ...body, ...read })
    .filter((field) => !WORKFLOW.has(field) && !equal(body[field], read[field]))
    .map((field) => ({ field, was: body[field], read: read[field] }));
  const asStored: AsStored = { version, changes };
  return { ...(read as Certificate), ...(changes.length > 0 && { asStored }) };
}

/** What to store, and to fingerprint. One whose content has been changed since it was read is stored as it now is. */
export function storedForm(certificate: Certificate): Pick<Versioned, 'body'> & Partial<Versioned> {
  const { asStored, ...body }: Fields & { asStored?: AsStored } = certificate;
  if (certificate.status === 'draft') return { body };
  // The first release would count them in the fingerprint, and only a draft has a use for them.
  delete body.offers;
  if (!asStored?.changes.every(({ field, read }) => equal(body[field], read))) return { body };
  for (const { field, was } of asStored.changes) {
    if (was === undefined) delete body[field];
    else body[field] = was;
  }
  return { version: asStored.version, body };
}

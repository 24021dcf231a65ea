import { same, type Resolution, type Sides } from '../records/merging';
import { contentFingerprint } from './fingerprint';
import type { Certificate } from './records';

export function sameContent(a: Certificate, b: Certificate): boolean {
  // Submitting adds the snapshot, so a draft is compared without it.
  const said = (certificate: Certificate): string => contentFingerprint({ ...certificate, snapshot: null });
  return said(a) === said(b) && (a.status !== 'draft' || b.status !== 'draft' || same(a.typed, b.typed));
}

export function mergeCertificates({ mine, theirs }: Sides<Certificate>): Resolution {
  if (theirs === null) return { copy: 'mine' };
  if (sameContent(mine, theirs)) return { overtaken: mine.status !== 'draft' && mine.status !== theirs.status };
  const mineStays = mine.status === 'draft' && theirs.status === 'draft' && mine.updatedAt > theirs.updatedAt;
  return mineStays ? { write: { body: mine }, copy: 'theirs' } : { copy: 'mine' };
}

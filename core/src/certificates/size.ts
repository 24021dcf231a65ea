import { utf8ToBytes } from '@noble/hashes/utils.js';
import { LIMITS } from '../protocol/limits';
import type { Photo } from '../records/common';
import { mediaIn } from '../records/payload';
import type { Certificate } from './records';
import { CertificateRefusal } from './transitions';

/** Far above any visit's, and low enough that two drafts that each hold this many can merge and still be sent. */
export const MOST_PHOTOS = 2_000;
/** For its seal, and for the audit entries of its approval. */
const SPARE_BYTES = 256 * 1024;

export function withPhoto(photos: readonly Photo[], photo: Photo): Photo[] {
  if (photos.length < MOST_PHOTOS) return [...photos, photo];
  throw new CertificateRefusal('One certificate holds up to 2,000 photos. Put any more in a job folder.');
}

/** A certificate that the server would refuse could never get its number, so it is not locked. */
export function requireSendable(certificate: Certificate): Certificate {
  const text = JSON.stringify(certificate);
  const most = LIMITS.recordBytes - SPARE_BYTES;
  // A character is at most three bytes, so an ordinary certificate needs no encoding.
  const tooLong = text.length * 3 > most && utf8ToBytes(text).length > most;
  if (!tooLong && mediaIn(certificate).length <= LIMITS.mediaPerRecord) return certificate;
  throw new CertificateRefusal(
    'This certificate is too large to send. Remove some photos or shorten its longest text.',
  );
}

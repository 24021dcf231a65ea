import { same } from '../../records/merging';
import { digest, shortened } from '../fingerprint';
import { withoutTyped } from '../paths';
import type { Certificate, PressureRecord } from '../records';

/* A signed pressure test is a record of its own inside the certificate, whose figures are held to it. */

type Holder = Pick<Certificate, 'pressureRecords'>;

/** The first signed comes first. There are two only if two devices each signed it with no signal. */
export function standingRecords({ pressureRecords }: Holder): PressureRecord[] {
  const order = ({ signatures, id }: PressureRecord): string => signatures.engineer.signedAt + id;
  return pressureRecords.filter(({ withdrawn }) => !withdrawn).sort((a, b) => (order(a) < order(b) ? -1 : 1));
}

export const isHeld = (certificate: Holder, path: string = 'pressure'): boolean =>
  /^(stages\.)?pressure(\.|$)/.test(path) && standingRecords(certificate).length > 0;

/** Undoes whatever has been done to a signed test. */
export function withHeldTest(certificate: Certificate): Certificate {
  const [record] = standingRecords(certificate);
  if (!record) return certificate;
  const { test, doneOn, signatures } = record;
  const stage = { doneOn, engineer: signatures.engineer.signer ?? null, entered: null };
  const isTyped = Object.keys(certificate.typed).some((path) => path.startsWith('pressure.'));
  if (!isTyped && same(certificate.pressure, test) && same(certificate.stages.pressure, stage)) return certificate;
  const stages = { ...certificate.stages, pressure: stage };
  return withoutTyped({ ...certificate, pressure: test, stages }, 'pressure');
}

/** Of its words and its signatures' strokes, which no upgrade changes. */
export function recordFingerprint({ wording, signatures: { engineer, witness } }: PressureRecord): string {
  return shortened(digest([wording, engineer.strokes, witness?.strokes ?? null]));
}

/** For the question that is put before a draft is discarded. Blank when it holds no signed test. */
export function discardWarning(draft: Holder): string {
  const [record] = standingRecords(draft);
  if (!record) return '';
  const { printedName } = record.signatures.engineer;
  return `It holds a pressure test signed by ${printedName}, which will be deleted with it. Save that PDF first if you need it.`;
}

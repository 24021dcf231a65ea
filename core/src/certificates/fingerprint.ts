import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { canonicalJson } from '../text/canonicalJson';
import type { Certificate } from './records';

/** Where a certificate stands, as opposed to what it says. */
const WORKFLOW: ReadonlySet<string> = new Set<keyof Certificate>([
  'status',
  'approvedBy',
  'rejectReason',
  'conflictOf',
  'updatedAt',
  'typed',
  'copiedIn',
  'audit',
]);

export const digest = (value: unknown): string => bytesToHex(sha256(utf8ToBytes(canonicalJson(value))));

/** SHA-256 of everything that the certificate says, signatures and snapshot included. Approval does not change it. */
export function contentFingerprint(certificate: Certificate): string {
  return digest(Object.fromEntries(Object.entries(certificate).filter(([key]) => !WORKFLOW.has(key))));
}

/** As printed: "3F9A-12C4-77E0". */
export function shortFingerprint(certificate: Certificate): string {
  return contentFingerprint(certificate)
    .slice(0, 12)
    .toUpperCase()
    .replace(/(.{4})(?!$)/g, '$1-');
}

import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { canonicalJson } from '../text/canonicalJson';
import type { Certificate } from './records';
import { contentOf, storedForm } from './stored';

export const digest = (value: unknown): string => bytesToHex(sha256(utf8ToBytes(canonicalJson(value))));

/** A UUID that every device works out alike. */
export const idFrom = (value: unknown): string =>
  digest(value).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');

/** SHA-256 of everything that it says as stored, signatures and snapshot included. No approval or upgrade changes it. */
export function contentFingerprint(certificate: Certificate): string {
  return digest(contentOf(storedForm(certificate).body));
}

/** As printed: "3F9A-12C4-77E0". */
export const shortened = (hash: string): string =>
  hash
    .slice(0, 12)
    .toUpperCase()
    .replace(/(.{4})(?!$)/g, '$1-');

export const shortFingerprint = (certificate: Certificate): string => shortened(contentFingerprint(certificate));

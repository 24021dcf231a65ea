import { deriveKey } from '../keys/derive';
import type { CompanyStanding } from '../../protocol/standing';
import { LIMITS } from '../../protocol/limits';
import type { Id, Instant } from '../../records/common';
import { isObject } from '../../records/payload';
import { isArchivedRecord, type ArchivedRecord } from './records';

/* A backup is a set of separately sealed parts, and a sealed manifest that lists them. docs/formats.md has the layout. */

export const BACKUP_FORMAT = 1;
const PART_TYPES = ['records', 'pdf', 'file'] as const;

export interface Part {
  /** Random, and bound to the ciphertext, so that no part can stand in for another. */
  id: Id;
  type: (typeof PART_TYPES)[number];
  /** What it holds: a digest of the records' versions, a `pdfName`, or a file's id. Equal ones need not be made again. */
  of: string;
  /** Sealed. */
  bytes: number;
}

export interface Manifest {
  createdAt: Instant;
  companyId: Id;
  memberId: Id;
  companyName: string;
  standing: Pick<CompanyStanding, 'role' | 'plan' | 'prefix' | 'nextNumber' | 'epoch'>;
  parts: Part[];
}

export interface Backup {
  manifest: Manifest;
  /** Rejects with `BadBackup` unless the part is exactly as it was sealed. */
  read(part: Part): Promise<Uint8Array>;
}

const PROBLEMS = {
  notBackup: 'That file is not an HVAC Certificates backup.',
  newer: 'That backup was made by a newer version. Update, then try again.',
  otherCode: 'That recovery code does not open this backup. Enter the code that you had when it was made.',
  damaged: 'That backup is damaged or incomplete, so nothing was taken from it. Try another copy.',
};

export class BadBackup extends Error {
  constructor(readonly reason: keyof typeof PROBLEMS) {
    super(PROBLEMS[reason]);
  }
}

/** AES-256-GCM. Sealed bytes are the nonce, the ciphertext and the tag. */
export interface Aes {
  seal(key: Uint8Array, plain: Uint8Array, associated: Uint8Array): Promise<Uint8Array>;
  open(key: Uint8Array, sealed: Uint8Array, associated: Uint8Array): Promise<Uint8Array>;
}

/** Seals and opens under one recovery code. */
export interface Lock {
  /** Public. It tells a wrong code from damage. */
  check: Uint8Array;
  seal(name: string, plain: Uint8Array): Promise<Uint8Array>;
  open(name: string, sealed: Uint8Array): Promise<Uint8Array>;
}

export const CHECK_BYTES = 8;

export const toJson = (value: unknown): Uint8Array => new TextEncoder().encode(JSON.stringify(value));

export function lockOf(aes: Aes, code: Uint8Array): Lock {
  const key = deriveKey(code, 'backup');
  const binding = (name: string): Uint8Array => toJson(['backup', BACKUP_FORMAT, name]);
  return {
    check: deriveKey(code, 'backupCheck').subarray(0, CHECK_BYTES),
    seal: (name, plain) => aes.seal(key, plain, binding(name)),
    open: (name, sealed) => aes.open(key, sealed, binding(name)).catch(() => Promise.reject(new BadBackup('damaged'))),
  };
}

/** An issued certificate never changes, so its PDF differs only once a correction has superseded it. */
export const pdfName = (id: Id, supersededBy: string | null): string => (supersededBy ? `${id} ${supersededBy}` : id);

/** Parts of one type by what they hold. A PDF's annexes follow it. */
export function partsBySubject(parts: readonly Part[], type: Part['type']): Map<string, Part[]> {
  const found = new Map<string, Part[]>();
  for (const part of parts) if (part.type === type) found.set(part.of, [...(found.get(part.of) ?? []), part]);
  return found;
}

function parsed<T>(bytes: Uint8Array, fits: (value: unknown) => value is T): T {
  try {
    const value: unknown = JSON.parse(new TextDecoder().decode(bytes));
    if (fits(value)) return value;
  } catch {
    // Refused below, like any other shape.
  }
  throw new BadBackup('damaged');
}

const hasText = (value: Record<string, unknown>, ...names: string[]): boolean =>
  names.every((name) => typeof value[name] === 'string');

const isCount = (value: unknown, most: number): boolean =>
  Number.isInteger(value) && Number(value) > 0 && Number(value) <= most;

function isPart(value: unknown): boolean {
  return (
    isObject(value) &&
    hasText(value, 'id', 'of') &&
    PART_TYPES.includes(value.type as Part['type']) &&
    isCount(value.bytes, LIMITS.fileBytes)
  );
}

function isManifest(value: unknown): value is Manifest {
  return (
    isObject(value) &&
    hasText(value, 'createdAt', 'companyId', 'memberId', 'companyName') &&
    !Number.isNaN(Date.parse(String(value.createdAt))) &&
    isObject(value.standing) &&
    Array.isArray(value.parts) &&
    value.parts.every(isPart)
  );
}

export const manifestIn = (bytes: Uint8Array): Manifest => parsed(bytes, isManifest);

const recordsIn = (bytes: Uint8Array): ArchivedRecord[] =>
  parsed(bytes, (value): value is ArchivedRecord[] => Array.isArray(value) && value.every(isArchivedRecord));

export type OnProgress = (fraction: number) => void;

/** The parts one by one, reporting the share of their bytes that has gone by. */
export function* inTurn(parts: readonly Part[], onProgress?: OnProgress): Generator<Part> {
  const total = parts.reduce((sum, { bytes }) => sum + bytes, 0);
  let done = 0;
  for (const part of parts) {
    onProgress?.(done / total);
    yield part;
    done += part.bytes;
  }
}

export async function* recordPages(backup: Backup, onProgress?: OnProgress): AsyncGenerator<ArchivedRecord[]> {
  const parts = backup.manifest.parts.filter(({ type }) => type === 'records');
  for (const part of inTurn(parts, onProgress)) yield recordsIn(await backup.read(part));
}

/** Reads every part and keeps none. */
export async function verify(backup: Backup, onProgress?: OnProgress): Promise<void> {
  for (const part of inTurn(backup.manifest.parts, onProgress)) {
    const bytes = await backup.read(part);
    if (part.type === 'records') recordsIn(bytes);
  }
}

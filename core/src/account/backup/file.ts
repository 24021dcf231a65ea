import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { LIMITS } from '../../protocol/limits';
import {
  BACKUP_FORMAT,
  BadBackup,
  CHECK_BYTES,
  manifestIn,
  toJson,
  type Backup,
  type Lock,
  type Manifest,
} from './format';

/* A file is its opening, the sealed parts in the manifest's order, and its closing. */

export const BACKUP_EXTENSION = '.hvacbackup';

const MAGIC = utf8ToBytes('HVACBAK');
const OPENING_BYTES = MAGIC.length + 1 + CHECK_BYTES;
const LENGTH_BYTES = 4;
const MANIFEST = 'manifest';

/** Read a range at a time, so that its size does not matter. */
export interface Source {
  size: number;
  read(start: number, end: number): Promise<Uint8Array>;
}

export function sourceOf(bytes: Uint8Array): Source {
  return { size: bytes.length, read: async (start, end) => bytes.slice(start, end) };
}

export const opening = (lock: Lock): Uint8Array => concatBytes(MAGIC, Uint8Array.of(BACKUP_FORMAT), lock.check);

export async function closing(lock: Lock, manifest: Manifest): Promise<Uint8Array> {
  const sealed = await lock.seal(MANIFEST, toJson(manifest));
  const length = new Uint8Array(LENGTH_BYTES);
  new DataView(length.buffer).setUint32(0, sealed.length);
  return concatBytes(sealed, length);
}

const same = (a: Uint8Array, b: Uint8Array): boolean => bytesToHex(a) === bytesToHex(b);

/** Refuses what no code could open. Resolves to the check of the code that sealed it. */
export async function readOpening(source: Source): Promise<Uint8Array> {
  const start = await source.read(0, Math.min(OPENING_BYTES, source.size));
  if (!same(start.subarray(0, MAGIC.length), MAGIC)) throw new BadBackup('notBackup');
  const format = start[MAGIC.length] ?? 0;
  if (format > BACKUP_FORMAT) throw new BadBackup('newer');
  if (format < 1 || source.size < OPENING_BYTES + LENGTH_BYTES) throw new BadBackup('damaged');
  return start.subarray(MAGIC.length + 1);
}

async function readClosing(source: Source, lock: Lock): Promise<{ manifest: Manifest; partsEnd: number }> {
  const end = source.size - LENGTH_BYTES;
  const length = (await source.read(end, source.size)).reduce((sum, byte) => sum * 256 + byte, 0);
  const partsEnd = end - length;
  if (partsEnd < OPENING_BYTES || length > LIMITS.fileBytes) throw new BadBackup('damaged');
  return { manifest: manifestIn(await lock.open(MANIFEST, await source.read(partsEnd, end))), partsEnd };
}

export async function readManifest(source: Source, lock: Lock): ReturnType<typeof readClosing> {
  if (same(await readOpening(source), lock.check)) return readClosing(source, lock);
  // A manifest that opens all the same shows that the code is right and the check is what was damaged.
  const opens = await readClosing(source, lock).then(Boolean, () => false);
  throw new BadBackup(opens ? 'damaged' : 'otherCode');
}

/** Checks the manifest and the file's length. `verify` checks the rest. */
export async function openBackupFile(source: Source, lock: Lock): Promise<Backup> {
  const { manifest, partsEnd } = await readManifest(source, lock);
  const starts = new Map<string, number>();
  let end = OPENING_BYTES;
  for (const { id, bytes } of manifest.parts) {
    starts.set(id, end);
    end += bytes;
  }
  if (end !== partsEnd || starts.size !== manifest.parts.length) throw new BadBackup('damaged');
  return {
    manifest,
    async read({ id, bytes }) {
      const start = starts.get(id) ?? 0;
      return lock.open(id, await source.read(start, start + bytes));
    },
  };
}

import {
  inTurn,
  recordPages,
  verify,
  type Backup,
  type Manifest,
  type OnProgress,
} from '@hvac/core/account/backup/format';
import type { Client } from '../types';

export interface Restored {
  records: number;
  files: number;
}

/** A backup holds its owner's chats and unsent work, and its company's numbers, so it goes to no other account. */
function requireOwn({ companyId, memberId }: Client, manifest: Manifest): void {
  if (manifest.companyId !== companyId) {
    const name = manifest.companyName ? ` (${manifest.companyName})` : '';
    throw new Error(
      `That backup belongs to another company${name}, so nothing was restored. To bring that company back, sign in with an account that has none and choose "Start from a saved copy".`,
    );
  }
  if (manifest.memberId !== memberId) throw new Error('That backup belongs to a colleague. Only they can restore it.');
}

/** Issued certificates give their PDFs again, so a restore need not fetch them. */
export function withoutPdfs(backup: Backup): Backup {
  const parts = backup.manifest.parts.filter(({ type }) => type !== 'pdf');
  return { ...backup, manifest: { ...backup.manifest, parts } };
}

/** Reads all of it, and changes nothing. */
export async function check(client: Client, backup: Backup, onProgress?: OnProgress): Promise<void> {
  requireOwn(client, backup.manifest);
  await verify(backup, onProgress);
}

/** For a backup that has passed `check`. If it is cut short, running it again finishes it. */
export async function merge(client: Client, backup: Backup, onProgress?: OnProgress): Promise<Restored> {
  requireOwn(client, backup.manifest);
  // What the server has comes first, so that the backup adds only what is really lost.
  await client.sync.run();
  const carried = backup.manifest.parts.filter(({ type }) => type === 'file');
  const lost = await client.media.missingOnServer(carried.map(({ of }) => of)).then(
    (ids) => new Set(ids),
    () => null,
  );
  // Files go before records, so that no record is ever restored without its photos.
  let files = 0;
  const needed = carried.filter(({ of }) => lost?.has(of) ?? true);
  for (const part of inTurn(needed, (fraction) => onProgress?.(fraction / 2))) {
    if (!(await client.media.isOnDevice(part.of))) files += 1;
    await client.media.restore(part.of, await backup.read(part));
  }
  const records = await client.archive.merge(recordPages(backup, (fraction) => onProgress?.((1 + fraction) / 2)));
  return { records, files };
}

import { readManifest, sourceOf } from '@hvac/core/account/backup/file';
import { BadBackup, type Backup, type Lock } from '@hvac/core/account/backup/format';
import type { BackupInfo } from '@hvac/core/protocol/account';
import type { Id } from '@hvac/core/records/common';
import { call } from '../../api/client';
import { isRefusal } from '../../api/failures';
import type { Client } from '../types';

/* On the server each part is a file of its own, and a backup is a small index: an opening and a closing, with no parts between. */

function download({ api }: Client, key: Id): Promise<Uint8Array> {
  return call(api, 'GET /media/:key', { params: { key } }).catch((error: unknown) => {
    throw isRefusal(error, 'notFound') ? new BadBackup('damaged') : error;
  });
}

const DAMAGED = 'backup.damaged';

/** Parts that this device has found damaged, which no later backup may share. */
export async function damagedParts({ records }: Client): Promise<Id[]> {
  return (await records.setting<Id[]>(DAMAGED)) ?? [];
}

export async function readPart(client: Client, lock: Lock, id: Id): Promise<Uint8Array> {
  try {
    return await lock.open(id, await download(client, id));
  } catch (error) {
    if (error instanceof BadBackup)
      await client.records.setSetting(DAMAGED, [...new Set(await damagedParts(client)).add(id)]);
    throw error;
  }
}

/** Newest first. */
export async function listBackups({ api }: Client): Promise<BackupInfo[]> {
  return (await call(api, 'GET /backups')).backups;
}

export async function openStored(client: Client, { parts }: Pick<BackupInfo, 'parts'>, lock: Lock): Promise<Backup> {
  const [index = ''] = parts;
  const { manifest } = await readManifest(sourceOf(await download(client, index)), lock);
  return { manifest, read: ({ id }) => readPart(client, lock, id) };
}

/** Null for a backup that is damaged or under an earlier recovery code. */
export function unlessBad(error: unknown): null {
  if (error instanceof BadBackup) return null;
  throw error;
}

export async function openLatest(client: Client, lock: Lock): Promise<Backup | null> {
  const [latest] = await listBackups(client);
  return latest ? openStored(client, latest, lock).catch(unlessBad) : null;
}

import { closing, opening } from '@hvac/core/account/backup/file';
import {
  BadBackup,
  partsBySubject,
  toJson,
  type Lock,
  type OnProgress,
  type Part,
} from '@hvac/core/account/backup/format';
import { filesIn } from '@hvac/core/account/backup/records';
import type { Id, Instant } from '@hvac/core/records/common';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { call } from '../../api/client';
import { NoSignal } from '../../api/failures';
import type { OpenAccount } from '../account/open';
import { sendFile } from '../files/send';
import type { Client } from '../types';
import { currentLock, manifestOf, namedFiles, PDFS_A_RUN, recordGroups, wantedPdfs, type PrintPdfs } from './contents';
import { damagedParts, openLatest, openStored, readPart, unlessBad } from './stored';

export interface BackupOptions {
  print: PrintPdfs;
  /** Asked before each PDF, with how many this run has tried. */
  mayPrint?(tried: number): boolean;
  onProgress?: OnProgress;
}

export interface BackupResult {
  at: Instant;
  /** Issued certificates whose PDF is not in it yet. They are made from their records if it is opened. */
  pdfsLeft: number;
}

/** What this device remembers between runs. */
interface Memory {
  check: string;
  /** Verified parts of a run that did not finish. */
  loose: Part[];
  /** Where the re-reading of old parts has got to. */
  rechecked: number;
}

const MEMORY = 'backup.memory';
const RECHECKED_A_RUN = 3;

/** Parts that earlier runs sent and the server still has. A few are read again each time, so that decay is mended. */
async function reusable(client: Client, lock: Lock, memory: Memory): Promise<Part[]> {
  const kept = (await openLatest(client, lock))?.manifest.parts ?? [];
  const subjects = new Set(kept.map(({ of }) => of));
  const parts = [...kept, ...memory.loose.filter(({ of }) => !subjects.has(of))].filter(({ of }) => of !== '');
  for (let n = 0; n < Math.min(RECHECKED_A_RUN, parts.length); n++) {
    await readPart(client, lock, (parts[memory.rechecked++ % parts.length] as Part).id).catch(unlessBad);
  }
  const missing = await client.media.missingOnServer(parts.map(({ id }) => id));
  const bad = new Set([...missing, ...(await damagedParts(client))]);
  // A PDF and its annexes stand or fall together.
  const lost = new Set(parts.filter(({ id }) => bad.has(id)).map(({ of }) => of));
  return parts.filter(({ of }) => !lost.has(of));
}

/**
 * Uploads a part, and checks it against what the server then reads from its storage. As a backup of its own, it lasts for
 * as long as any kept backup names it.
 */
async function send(
  account: OpenAccount,
  lock: Lock,
  type: Part['type'],
  of: string,
  plain: Uint8Array,
): Promise<Part> {
  const { client, device } = account;
  const id = client.newId();
  const sealed = await lock.seal(id, plain);
  await sendFile(client.api, { id, backup: id }, sealed);
  const { sha256 } = await call(client.api, 'GET /media/:key/sha256', { params: { key: id } });
  if (sha256 !== bytesToHex(await device.cipher.sha256(sealed))) throw new BadBackup('damaged');
  return { id, type, of, bytes: sealed.length };
}

/** Only once all of it has been checked does the server keep it, and drop the oldest of the member's backups. */
async function keep(client: Client, lock: Lock, parts: Part[], files: Id[]): Promise<Instant> {
  const [id, index] = [client.newId(), client.newId()];
  const body = concatBytes(opening(lock), await closing(lock, await manifestOf(client, parts)));
  await sendFile(client.api, { id: index, backup: id }, body);
  await openStored(client, { parts: [index] }, lock);
  const media = [...parts.map((part) => part.id), ...files];
  return (await call(client.api, 'POST /backups', { body: { id, parts: [index], media } })).createdAt;
}

async function sendPdf(account: OpenAccount, lock: Lock, of: string, pdfs: ReturnType<PrintPdfs>): Promise<Part[]> {
  const parts: Part[] = [];
  for await (const bytes of pdfs) {
    if (!bytes) return [];
    parts.push(await send(account, lock, 'pdf', of, bytes));
  }
  return parts;
}

/** Backup Now. Each backup is whole, but shares with the one before it every part that has not changed. */
export async function backUp(account: OpenAccount, options: BackupOptions): Promise<BackupResult> {
  const { print, mayPrint = (tried: number) => tried < PDFS_A_RUN, onProgress } = options;
  const { client } = account;
  // A device that is half way through its first sync must not push a whole backup out with a partial one.
  if (!(await client.sync.run()) && !client.sync.status.getState().problem) throw new NoSignal();
  const lock = currentLock(account);
  const check = bytesToHex(lock.check);
  const remembered = await client.records.setting<Memory>(MEMORY);
  const memory = remembered?.check === check ? remembered : { check, loose: [], rechecked: 0 };
  const old = await reusable(client, lock, memory);
  const [oldRecords, oldPdfs, oldFiles] = [
    partsBySubject(old, 'records'),
    partsBySubject(old, 'pdf'),
    partsBySubject(old, 'file'),
  ];
  const groups = await recordGroups(client);
  const pdfs = await wantedPdfs(client);
  const files = new Set(await namedFiles(client));
  const due = pdfs.filter(({ of }) => !oldPdfs.has(of)).filter((_, tried) => mayPrint(tried));
  const steps = groups.filter(({ of }) => !oldRecords.has(of)).length + due.length + 1;

  const parts: Part[] = [];
  let [done, pdfsLeft] = [0, 0];
  const sent = (made: Part[]): Part[] => {
    memory.loose.push(...made);
    onProgress?.(Math.min(++done, steps - 1) / steps);
    return made;
  };
  const oldIds = new Set(old.map(({ id }) => id));
  memory.loose = memory.loose.filter(({ id }) => oldIds.has(id));
  try {
    for (const { ids, of } of groups) {
      const records = oldRecords.has(of) ? [] : await client.archive.get(ids);
      for (const id of filesIn(records)) files.add(id);
      parts.push(...(oldRecords.get(of) ?? sent([await send(account, lock, 'records', of, toJson(records))])));
    }
    // The server keeps the files that it has for as long as the backup. Those of refused work are on this device alone.
    for (const id of await client.media.missingOnServer(await client.media.unsent([...files]))) {
      const bytes = oldFiles.has(id) ? null : await client.media.peek(id);
      parts.push(...(bytes ? sent([await send(account, lock, 'file', id, bytes)]) : (oldFiles.get(id) ?? [])));
    }
    let tried = 0;
    for (const { id, of } of pdfs) {
      const made = oldPdfs.get(of) ?? (mayPrint(tried++) ? sent(await sendPdf(account, lock, of, print(id))) : []);
      if (made.length === 0) pdfsLeft += 1;
      parts.push(...made);
    }
    const at = await keep(client, lock, parts, [...files]);
    memory.loose = [];
    return { at, pdfsLeft };
  } finally {
    // It only saves work, so a full disk or a closed account need not hide how the backup ended.
    await client.records.setSetting(MEMORY, memory).catch(() => undefined);
  }
}

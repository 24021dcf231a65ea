import { closing, opening } from '@hvac/core/account/backup/file';
import { partsBySubject, toJson, type OnProgress, type Part } from '@hvac/core/account/backup/format';
import { filesIn } from '@hvac/core/account/backup/records';
import { whileTicking } from '@hvac/core/documents/waiting';
import type { Id } from '@hvac/core/records/common';
import type { OpenAccount } from '../account/open';
import { currentLock, manifestOf, PDFS_A_RUN, recordGroups, wantedPdfs, type PrintPdfs } from './contents';
import { reachOf } from './reach';
import { openLatest } from './stored';

export interface CopyOptions {
  print: PrintPdfs;
  write(chunk: Uint8Array): Promise<void>;
  /** To stop, throw from it. */
  onProgress?: OnProgress;
}

/** Where each stage ends on the progress bar. */
const [RECORDS_END, FILES_END] = [0.15, 0.8];

/**
 * Save a copy: every record and file, one part in memory at a time. It needs no server. Resolves to the number of files
 * that neither this device nor the server could give.
 */
export async function writeCopy(account: OpenAccount, { print, write, onProgress }: CopyOptions): Promise<number> {
  const { client } = account;
  let fraction = 0;
  const report = (): void => onProgress?.(fraction);
  const reach = reachOf(client, report);
  await whileTicking(client.sync.run(), report);
  const lock = currentLock(account);
  const parts: Part[] = [];
  async function add(type: Part['type'], of: string, plain: Uint8Array): Promise<void> {
    const id = client.newId();
    const sealed = await lock.seal(id, plain);
    await write(sealed);
    parts.push({ id, type, of, bytes: sealed.length });
  }
  function* stage<T>(items: readonly T[], from: number, to: number): Generator<T> {
    for (const [n, item] of items.entries()) {
      fraction = from + ((to - from) * n) / items.length;
      report();
      yield item;
    }
  }

  await write(opening(lock));
  const files = new Set<Id>();
  const wanted = await wantedPdfs(client);
  for (const { ids, of } of stage(await recordGroups(client), 0, RECORDS_END)) {
    const records = await client.archive.get(ids);
    for (const id of filesIn(records)) files.add(id);
    await add('records', of, toJson(records));
  }

  let missing = 0;
  for (const id of stage([...files], RECORDS_END, FILES_END)) {
    const bytes = await reach.file(id);
    if (bytes) await add('file', id, bytes);
    else missing += 1;
  }

  const latest = await reach.ask(() => openLatest(client, lock));
  const kept = partsBySubject(latest?.manifest.parts ?? [], 'pdf');
  async function* fetched(stored: readonly Part[]): ReturnType<PrintPdfs> {
    for (const part of stored) yield latest && (await reach.ask(() => latest.read(part)));
  }
  let printed = 0;
  for (const { id, of } of stage(wanted, FILES_END, 1)) {
    const stored = kept.get(of);
    const first = parts.length;
    for await (const bytes of stored ? fetched(stored) : printed++ < PDFS_A_RUN ? print(id) : []) {
      if (bytes) {
        await add('pdf', of, bytes);
        continue;
      }
      // What was written of it stays in the file, unnamed, so that it is not taken for the whole PDF.
      for (const part of parts.slice(first)) part.of = '';
      break;
    }
  }

  await write(await closing(lock, await manifestOf(client, parts)));
  return missing;
}

import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { DAY_MS } from '../time';
import type { BlobStore } from './blobStore';

const INCOMING = '.incoming';
/** A folder may be the top of a disk, with the system's own folders beside the companies'. */
const COMPANY_FOLDER = /^[0-9a-f-]{36}$/;

function unlessMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

/** A new name is durable only once its folder is flushed. Windows neither needs nor allows that. */
async function flushFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** Uploads that a crash cut short. Recent ones may belong to another instance. */
async function clearAbandoned(incoming: string): Promise<void> {
  for (const name of await readdir(incoming)) {
    const file = await stat(join(incoming, name)).catch(unlessMissing);
    if (file && file.mtimeMs < Date.now() - DAY_MS) await rm(join(incoming, name), { force: true });
  }
}

/** Makes and changes nothing, so the folder may be on a read-only disk. */
export function folderReader(root: string): Pick<BlobStore, 'get'> {
  return {
    async get(key, span) {
      const file = await open(join(root, key)).catch(unlessMissing);
      if (!file) return null;
      const { size } = await file.stat();
      const [start, end] = span ?? [0, Infinity];
      return {
        bytes: Math.max(0, Math.min(size, end) - start),
        content: file.createReadStream({ start, end: end - 1 }),
      };
    },
  };
}

export async function folderStore(root: string): Promise<BlobStore> {
  const incoming = join(root, INCOMING);
  await mkdir(incoming, { recursive: true, mode: 0o700 });
  await clearAbandoned(incoming);
  return {
    async put(key, content) {
      const partial = join(incoming, randomUUID());
      const path = join(root, key);
      try {
        await pipeline(content, createWriteStream(partial, { flush: true }));
        if (await mkdir(dirname(path), { recursive: true })) await flushFolder(root);
        await rename(partial, path);
        await flushFolder(dirname(path));
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
    },
    ...folderReader(root),
    remove: (key) => rm(join(root, key), { force: true }),
    async *keys(companyId) {
      const entries = companyId ? [] : await readdir(root, { withFileTypes: true });
      const folders = entries
        .filter((entry) => entry.isDirectory() && COMPANY_FOLDER.test(entry.name))
        .map(({ name }) => name);
      for (const folder of companyId ? [companyId] : folders) {
        for (const name of (await readdir(join(root, folder)).catch(unlessMissing)) ?? [])
          if (!name.startsWith('.')) yield `${folder}/${name}`;
      }
    },
  };
}

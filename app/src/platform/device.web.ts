import { OpenInAnotherTab } from '../data/errors';
import type { Device, FileStore } from '../data/ports';
import { cipher } from './storage/cipher';
import { deleteDatabase, openDatabase } from './storage/database';
import { whenPoolIsFree } from './storage/pool.web';

/** After a reload, the page that is going may hold the lock for a moment. */
const LOCK_WAIT_MS = 2_000;
let claim: Promise<void> | null = null;

/** SQLite's worker holds its files until the page closes, so the lock is held as long. */
function claimStorage(): Promise<void> {
  return (claim ??= new Promise((resolve, reject) => {
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        resolve();
        void navigator.storage.persist();
        return new Promise<never>(() => undefined);
      })
      .catch(() => {
        claim = null;
        reject(new OpenInAnotherTab());
      });
  }));
}

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

async function accountsFolder(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('accounts', { create: true });
}

async function openFiles(scope: string): Promise<FileStore> {
  const folder = await (await accountsFolder()).getDirectoryHandle(scope, { create: true });

  async function find(name: string): Promise<File | null> {
    const file = await (await folder.getFileHandle(name).catch(nullIfMissing))?.getFile();
    // A file is empty until its write has closed, when all of it appears at once.
    return file?.size ? file : null;
  }

  return {
    async write(name, bytes) {
      const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await stream.write(bytes as Uint8Array<ArrayBuffer>);
      await stream.close();
    },
    async read(name) {
      const file = await find(name);
      return file && new Uint8Array(await file.arrayBuffer());
    },
    has: async (name) => (await find(name)) !== null,
    remove: async (name) => void (await folder.removeEntry(name).catch(nullIfMissing)),
  };
}

export const device: Device = {
  async openDatabase(scope) {
    await claimStorage();
    return whenPoolIsFree(() => openDatabase(scope));
  },
  openFiles,
  async wipe(scope) {
    await claimStorage();
    await whenPoolIsFree(() => deleteDatabase(scope));
    await (await accountsFolder()).removeEntry(scope, { recursive: true }).catch(nullIfMissing);
  },
  secrets: {
    get: async (name) => localStorage.getItem(name),
    set: async (name, value) => localStorage.setItem(name, value),
    remove: async (name) => localStorage.removeItem(name),
  },
  cipher,
  clock: { now: () => new Date() },
  openSocket: (url) => new WebSocket(url),
};

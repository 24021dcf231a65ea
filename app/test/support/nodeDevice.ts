import Sqlite from 'better-sqlite3';
import { createCipheriv, createDecipheriv, createHash, randomFillSync } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { WebSocket as NodeSocket } from 'ws';
import {
  DATABASE_SETTINGS,
  type Cipher,
  type Clock,
  type Database,
  type Device,
  type FileStore,
  type SqlValue,
} from '../../src/data/ports';

const NONCE = 12;
const TAG = 16;
const pool = new Uint8Array(16_384);
let used = pool.length;

export const nodeCipher: Cipher = {
  randomBytes(length) {
    if (length > 64) return randomFillSync(new Uint8Array(length));
    // One call to the system costs as much as sealing a record, so small amounts come from a pool.
    if (used + length > pool.length) [used] = [0, randomFillSync(pool)];
    return pool.slice(used, (used += length));
  },

  async seal(key, plain, associated) {
    const nonce = nodeCipher.randomBytes(NONCE);
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(associated);
    return plainBytes(Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]));
  },

  async open(key, sealed, associated) {
    const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE), { authTagLength: TAG });
    decipher.setAAD(associated).setAuthTag(sealed.subarray(-TAG));
    const plain = decipher.update(sealed.subarray(NONCE, -TAG));
    decipher.final();
    return plainBytes(plain);
  },

  sha256: async (bytes) => plainBytes(createHash('sha256').update(bytes).digest()),
};

const plainBytes = ({ buffer, byteOffset, length }: Buffer): Uint8Array => new Uint8Array(buffer, byteOffset, length);

/** As expo-sqlite binds them: a whole number as an integer, and `?1` by position. */
function bound(sql: string, params: SqlValue[] = []): unknown {
  const values = params.map((value) => (Number.isInteger(value) ? BigInt(value as number) : value));
  return /\?1/.test(sql) ? Object.fromEntries(values.map((value, index) => [index + 1, value])) : values;
}

function databaseOf(sqlite: Sqlite.Database, close: () => void): Database {
  const statements = new Map<string, Sqlite.Statement>();
  const prepare = (sql: string): Sqlite.Statement => {
    const statement = statements.get(sql) ?? sqlite.prepare(sql);
    statements.set(sql, statement);
    return statement;
  };
  return {
    exec: async (sql) => void sqlite.exec(sql),
    run: async (sql, params) => void prepare(sql).run(bound(sql, params)),
    all: async <Row>(sql: string, params?: SqlValue[]) => prepare(sql).all(bound(sql, params)) as Row[],
    close: async () => close(),
  };
}

function memoryFiles(): FileStore {
  const files = new Map<string, Uint8Array>();
  return {
    write: async (name, bytes) => void files.set(name, Uint8Array.from(bytes)),
    read: async (name) => files.get(name) ?? null,
    has: async (name) => files.has(name),
    remove: async (name) => void files.delete(name),
  };
}

async function diskFiles(folder: string): Promise<FileStore> {
  await mkdir(folder, { recursive: true });
  const has = async (name: string): Promise<boolean> => existsSync(join(folder, name));
  return {
    async write(name, bytes) {
      await writeFile(join(folder, `${name}.part`), bytes);
      await rename(join(folder, `${name}.part`), join(folder, name));
    },
    read: async (name) => ((await has(name)) ? plainBytes(await readFile(join(folder, name))) : null),
    has,
    remove: (name) => rm(join(folder, name), { force: true }),
  };
}

export interface NodeDeviceOptions {
  /** Keeps the database and files on disk here. Otherwise they are in memory, and last as long as the device. */
  folder?: string;
  clock?: Clock;
}

export function nodeDevice({ folder, clock = { now: () => new Date() } }: NodeDeviceOptions = {}): Device {
  const secrets = new Map<string, string>();
  const memory = new Map<string, { sqlite: Sqlite.Database; files: FileStore }>();
  const inMemory = (scope: string): { sqlite: Sqlite.Database; files: FileStore } => {
    const storage = memory.get(scope) ?? { sqlite: new Sqlite(':memory:'), files: memoryFiles() };
    memory.set(scope, storage);
    return storage;
  };

  return {
    async openDatabase(scope) {
      if (!folder) return databaseOf(inMemory(scope).sqlite, () => undefined);
      await mkdir(join(folder, scope), { recursive: true });
      const sqlite = new Sqlite(join(folder, scope, 'records.db')).exec(DATABASE_SETTINGS);
      return databaseOf(sqlite, () => sqlite.close());
    },
    openFiles: async (scope) => (folder ? diskFiles(join(folder, scope, 'files')) : inMemory(scope).files),
    async wipe(scope) {
      memory.delete(scope);
      if (folder) await rm(join(folder, scope), { recursive: true, force: true });
    },
    secrets: {
      get: async (name) => secrets.get(name) ?? null,
      set: async (name, value) => void secrets.set(name, value),
      remove: async (name) => void secrets.delete(name),
    },
    cipher: nodeCipher,
    clock,
    openSocket: (url) => new NodeSocket(url) as unknown as WebSocket,
  };
}

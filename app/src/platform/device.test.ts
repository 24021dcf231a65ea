import { beforeEach, expect, it, vi } from 'vitest';
import { nodeCipher } from '../../test/support/nodeDevice';
import { device } from './device';

const { disk, calls } = vi.hoisted(() => ({ disk: new Map(), calls: [] }));

vi.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return disk.has(this.uri);
    }
    create() {
      disk.set(this.uri, new Uint8Array());
    }
    write(bytes) {
      if (bytes.length > 100) throw new Error('ENOSPC (No space left on device)');
      disk.set(this.uri, bytes);
    }
    async bytes() {
      return disk.get(this.uri);
    }
    async move(to) {
      disk.set(to.uri, disk.get(this.uri));
      disk.delete(this.uri);
    }
    delete() {
      for (const uri of disk.keys()) if (uri === this.uri || uri.startsWith(`${this.uri}/`)) disk.delete(uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'documents' } };
});

vi.mock('expo-sqlite', () => {
  const log =
    (name) =>
    async (...args) =>
      void calls.push([name, ...args]);
  const database = { execAsync: log('exec'), runAsync: log('run'), getAllAsync: log('all'), closeAsync: log('close') };
  return {
    openDatabaseAsync: async (name) => (calls.push(['open', name]), database),
    deleteDatabaseAsync: log('delete'),
  };
});

vi.mock('expo-secure-store', () => ({ setItemAsync: async (...args) => void calls.push(args) }));

// The package's own AES code, over its browser module in place of the native one.
vi.mock('expo', () => ({ NativeModule: class {}, registerWebModule: (Module) => new Module() }));
vi.mock('expo-modules-core', () => ({ CodedError: Error }));
vi.mock(
  '../../../node_modules/expo-crypto/src/aes/ExpoCryptoAES',
  () => import('../../../node_modules/expo-crypto/src/aes/ExpoCryptoAES.web'),
);
vi.mock('expo-crypto', async () => {
  const aes = await import('../../../node_modules/expo-crypto/src/aes');
  return {
    ...aes,
    // As on an Android whose cipher asks for room for the tag as well.
    aesDecryptAsync: async (...args) => Uint8Array.of(...(await aes.aesDecryptAsync(...args)), ...new Uint8Array(16)),
    getRandomValues: (bytes) => crypto.getRandomValues(bytes),
  };
});

beforeEach(() => {
  disk.clear();
  calls.length = 0;
});

it('seals bytes that Node opens, and the other way round, only with the same associated data', async () => {
  const { cipher } = device;
  const [key, plain, bound] = [32, 100, 9].map(cipher.randomBytes);
  expect(await nodeCipher.open(key, await cipher.seal(key, plain, bound), bound)).toEqual(plain);
  const sealed = await nodeCipher.seal(key, plain, bound);
  expect(await cipher.open(key, sealed, bound)).toEqual(plain);
  await expect(cipher.open(key, sealed, plain)).rejects.toThrow();
});

it('opens a database that syncs each commit to disk', async () => {
  await (await device.openDatabase('one')).run('SELECT ?', [1]);
  expect(calls).toEqual([
    ['open', 'one.db'],
    ['exec', expect.stringContaining('synchronous = FULL')],
    ['run', 'SELECT ?', [1]],
  ]);
});

it('never shows half a file, and clears away what a failed write left', async () => {
  const files = await device.openFiles('one');
  await files.write('small', Uint8Array.of(1, 2));
  await expect(files.write('large', new Uint8Array(200))).rejects.toThrow('ENOSPC');
  expect([await files.read('small'), await files.read('large')]).toEqual([Uint8Array.of(1, 2), null]);
  await files.remove('large');
  expect([...disk.keys()]).toEqual(['documents/accounts/one', 'documents/accounts/one/small']);
});

it("wipes one account's database and files and no other's", async () => {
  for (const scope of ['one', 'two']) await (await device.openFiles(scope)).write('photo', Uint8Array.of(1));
  await device.wipe('one');
  expect(calls.slice(-2)).toEqual([['close'], ['delete', 'one.db']]);
  expect([...disk.keys()]).toEqual(['documents/accounts/two', 'documents/accounts/two/photo']);
});

it('keeps secrets without tying them to a fingerprint', async () => {
  await device.secrets.set('vault', 'keys');
  expect(calls).toEqual([['vault', 'keys']]);
});

import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import type { Device, FileStore } from '../data/ports';
import { cipher } from './storage/cipher';
import { deleteDatabase, openDatabase } from './storage/database';

/** Looked up each time: on iOS the app's folder moves with each update. */
const folderOf = (scope: string): Directory => new Directory(Paths.document, 'accounts', scope);

async function openFiles(scope: string): Promise<FileStore> {
  const folder = folderOf(scope);
  folder.create({ intermediates: true, idempotent: true });
  return {
    async write(name, bytes) {
      // Under its own name a file is always whole.
      const partial = new File(folder, `${name}.part`);
      partial.create({ overwrite: true });
      partial.write(bytes);
      await partial.move(new File(folder, name), { overwrite: true });
    },
    async read(name) {
      const file = new File(folder, name);
      return file.exists ? file.bytes() : null;
    },
    has: async (name) => new File(folder, name).exists,
    async remove(name) {
      for (const file of [new File(folder, name), new File(folder, `${name}.part`)]) if (file.exists) file.delete();
    },
  };
}

export const device: Device = {
  openDatabase,
  openFiles,
  async wipe(scope) {
    await deleteDatabase(scope);
    const folder = folderOf(scope);
    if (folder.exists) folder.delete();
  },
  secrets: {
    get: (name) => SecureStore.getItemAsync(name),
    set: (name, value) => SecureStore.setItemAsync(name, value),
    remove: (name) => SecureStore.deleteItemAsync(name),
  },
  cipher,
  clock: { now: () => new Date() },
  openSocket: (url) => new WebSocket(url),
};

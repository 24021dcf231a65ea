import { expect, test, vi } from 'vitest';
import { unsavedTextOf } from './unsavedText';

vi.mock('expo-file-system', () => {
  const disk = new Map<string, string>();
  const join = (parts) => parts.map((part) => part.uri ?? part).join('/');
  class File {
    uri: string;
    constructor(...parts) {
      this.uri = join(parts);
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get exists() {
      return disk.has(this.uri);
    }
    create({ intermediates }) {
      if (this.exists || !intermediates) throw new Error('Cannot create');
      disk.set(this.uri, '');
    }
    write(text) {
      if (!this.exists) throw new Error('No such folder');
      disk.set(this.uri, text);
    }
    textSync() {
      return disk.get(this.uri);
    }
    delete() {
      if (!disk.delete(this.uri)) throw new Error('No such file');
    }
  }
  class Directory {
    uri: string;
    constructor(...parts) {
      this.uri = join(parts);
    }
    get exists() {
      return [...disk.keys()].some((uri) => uri.startsWith(`${this.uri}/`));
    }
    list() {
      if (!this.exists) throw new Error('No such folder');
      return [...disk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
    }
  }
  return { File, Directory, Paths: { document: 'documents' } };
});

test("the phone's unsaved text holds the latest text of each draft, for its own member only", () => {
  const unsavedText = unsavedTextOf('sam');
  unsavedText.write('draft', 'a');
  unsavedText.write('draft', 'ab');
  expect(unsavedTextOf('sam').entries()).toEqual([['draft', 'ab']]);
  expect(unsavedTextOf('jo').entries()).toEqual([]);
  unsavedText.remove('draft');
  unsavedText.remove('draft');
  expect(unsavedText.entries()).toEqual([]);
});

import { Zip, ZipPassThrough } from 'fflate';
import { distinctNames } from './fileName';

/** The limits of a ZIP file without the ZIP64 extension, less room for its directory. */
export const MAX_ZIP_FILES = 60_000;
const MAX_ZIP_BYTES = 4_000_000_000;

/** Info-ZIP's unzip ignores the UTF-8 flag on an entry that says it is from DOS, which is the default. */
const UNIX_FILE = { os: 3, attrs: 0o100644 << 16 };

export interface ZipWriter {
  /** Resolves to the name it was given, which is numbered if an earlier file has the same one. */
  add(name: string, bytes: Uint8Array): Promise<string>;
  end(): Promise<void>;
}

/** Hands each file on as it is added and keeps none. PDFs are compressed already, so they are stored as they are. */
export function zipWriter(
  write: (chunk: Uint8Array) => Promise<void>,
  ifFull: string = 'Export a shorter period.',
): ZipWriter {
  const chunks: Uint8Array[] = [];
  const distinct = distinctNames();
  let [size, count] = [0, 0];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  async function flush(): Promise<void> {
    for (const chunk of chunks.splice(0)) await write(chunk);
  }

  return {
    async add(wanted, bytes) {
      size += bytes.length;
      if (size > MAX_ZIP_BYTES || count++ >= MAX_ZIP_FILES) {
        throw new Error(`This is more than one ZIP file can hold. ${ifFull}`);
      }
      const name = distinct(wanted);
      const file = Object.assign(new ZipPassThrough(name), UNIX_FILE);
      zip.add(file);
      file.push(bytes, true);
      await flush();
      return name;
    },
    async end() {
      zip.end();
      await flush();
    },
  };
}

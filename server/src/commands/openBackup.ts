import { createDecipheriv } from 'node:crypto';
import { mkdir, open, readdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { openBackupFile, readOpening, type Source } from '@hvac/core/account/backup/file';
import {
  type Aes,
  type Backup,
  BadBackup,
  lockOf,
  type Manifest,
  partsBySubject,
  pdfName,
  recordPages,
  verify,
} from '@hvac/core/account/backup/format';
import { type Contents, writeReadable, type Written } from '@hvac/core/account/backup/readable';
import { shownIn } from '@hvac/core/account/backup/records';
import { distinctNames } from '@hvac/core/documents/fileName';
import { toPdf } from '@hvac/core/documents/render/direct';
import bold from '@hvac/core/fonts/Inter-Bold.ttf';
import regular from '@hvac/core/fonts/Inter-Regular.ttf';
import { parseRecoveryCode } from '@hvac/core/account/keys/codes';
import { OperatorError } from '../config/config';

const [NONCE, TAG] = [12, 16];

const aes: Aes = {
  seal: () => Promise.reject(new Error('This command only reads backups.')),
  async open(key, sealed, associated) {
    const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE), { authTagLength: TAG });
    const plain = decipher.setAAD(associated).setAuthTag(sealed.subarray(-TAG)).update(sealed.subarray(NONCE, -TAG));
    decipher.final();
    return new Uint8Array(plain.buffer, plain.byteOffset, plain.length);
  },
};

function contentsOf(backup: Backup): Contents {
  const files = partsBySubject(backup.manifest.parts, 'file');
  const pdfs = partsBySubject(backup.manifest.parts, 'pdf');
  return {
    async *pages() {
      for await (const page of recordPages(backup)) yield shownIn(page);
    },
    async readFile(id) {
      const [part] = files.get(id) ?? [];
      return part ? backup.read(part) : null;
    },
    pdfMaker: { print: (printable) => toPdf(printable, { regular, bold }) },
    async *keptPdf(id, supersededBy) {
      for (const part of pdfs.get(pdfName(id, supersededBy)) ?? []) yield backup.read(part);
    },
  };
}

async function requireEmpty(folder: string): Promise<void> {
  const names = await readdir(folder).catch((error: NodeJS.ErrnoException) =>
    error.code === 'ENOENT' ? [] : Promise.reject(error),
  );
  if (names.length > 0) throw new OperatorError(`${folder} is not empty. Name a new or empty folder with --out.`);
}

interface Opening {
  file: string;
  out: string;
  askForCode(): Promise<string>;
  onProgress(stage: string, fraction: number): void;
}

/** Writes nothing until the whole file has been verified. What it writes is not encrypted, so only its owner may read it. */
export async function openBackup({ file, out, askForCode, onProgress }: Opening): Promise<Written & Manifest> {
  await requireEmpty(out);
  const handle = await open(file);
  try {
    const source: Source = {
      size: (await handle.stat()).size,
      read: async (start, end) => (await handle.read(new Uint8Array(end - start), 0, end - start, start)).buffer,
    };
    await readOpening(source);
    const code = parseRecoveryCode(await askForCode());
    if (code.error !== undefined) throw new OperatorError(code.error);
    const backup = await openBackupFile(source, lockOf(aes, code.value));
    await verify(backup, (fraction) => onProgress('Checking', fraction));

    const distinct = distinctNames();
    const put = async (wanted: string, bytes: Uint8Array): Promise<string> => {
      const path = distinct(wanted);
      await mkdir(dirname(join(out, path)), { recursive: true, mode: 0o700 });
      await writeFile(join(out, path), bytes, { flag: 'wx', mode: 0o600 });
      return path;
    };
    const written = await writeReadable(contentsOf(backup), put, (fraction) => onProgress('Writing', fraction));
    return { ...backup.manifest, ...written };
  } catch (error) {
    throw error instanceof BadBackup ? new OperatorError(error.message) : error;
  } finally {
    await handle.close();
  }
}

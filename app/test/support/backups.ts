import { openBackupFile, sourceOf } from '@hvac/core/account/backup/file';
import { lockOf } from '@hvac/core/account/backup/format';
import { toPdf } from '@hvac/core/documents/render/direct';
import { fonts } from '../../../core/test/documents';
import { wholePdfs } from '../../src/data/documents/pdfs';
import { writeCopy } from '../../src/sync/backup/copy';
import { check, merge } from '../../src/sync/backup/restore';
import { nodeCipher } from './nodeDevice';

/** Makes real PDFs, as the browser app does. */
export function printerOf({ client }) {
  return (id) => wholePdfs(client, id, { readMedia: client.media.read, print: (pages) => toPdf(pages, fonts) });
}

export async function savedCopy(account, print = printerOf(account)) {
  const chunks = [];
  const missing = await writeCopy(account, { print, write: async (chunk) => void chunks.push(chunk) });
  return { bytes: new Uint8Array(Buffer.concat(chunks)), missing };
}

export const openCopy = (bytes, code) => openBackupFile(sourceOf(bytes), lockOf(nodeCipher, code));

export async function restore(client, backup) {
  await check(client, backup);
  return merge(client, backup);
}

import { BACKUP_EXTENSION } from '@hvac/core/account/backup/file';
import type { OnProgress } from '@hvac/core/account/backup/format';
import { saveStream } from '../../../platform/share';
import { PDFS_A_RUN, type PrintPdfs } from '../../../sync/backup/contents';
import { writeCopy } from '../../../sync/backup/copy';
import { reachOf } from '../../../sync/backup/reach';
import { backUp as upload, type BackupResult } from '../../../sync/backup/upload';
import type { Client } from '../../../sync/types';
import { documentEngine } from '../../documents/documents';
import { getAccount } from '../session';
import { today } from '../../today';

/** The PDF code loads only if there is a PDF to make, and the photos fetched for it are not kept. */
function printer(client: Client): PrintPdfs {
  const readMedia = reachOf(client).file;
  return async function* print(id) {
    const { wholePdfs, newPdfMaker } = await documentEngine();
    yield* wholePdfs(client, id, { ...newPdfMaker(), readMedia });
  };
}

interface Options {
  allPdfs: boolean;
  isFinishing(): boolean;
  onProgress: OnProgress;
}

export function backUp({ allPdfs, isFinishing, onProgress }: Options): Promise<BackupResult> {
  const account = getAccount();
  const mayPrint = (tried: number): boolean => !isFinishing() && (allPdfs || tried < PDFS_A_RUN);
  return upload(account, { print: printer(account.client), mayPrint, onProgress });
}

/** Resolves to the number of files that it lacks. */
export async function saveCopy(onProgress: OnProgress): Promise<number> {
  const account = getAccount();
  const file = { name: `HVAC Certificates ${today()}${BACKUP_EXTENSION}`, mime: 'application/octet-stream' };
  let missing = 0;
  await saveStream(file, async (write) => {
    missing = await writeCopy(account, { print: printer(account.client), write, onProgress });
  });
  return missing;
}

import { toJson, type OnProgress } from '@hvac/core/account/backup/format';
import type { Contents } from '@hvac/core/account/backup/readable';
import { shownIn } from '@hvac/core/account/backup/records';
import { whileTicking } from '@hvac/core/documents/waiting';
import type { Stored } from '@hvac/core/records/kinds';
import { mediaIn } from '@hvac/core/records/payload';
import { call } from '../../../api/client';
import { saveStream } from '../../../platform/share';
import { namedFiles } from '../../../sync/backup/contents';
import { concerns } from '../../../sync/backup/personal';
import { reachOf } from '../../../sync/backup/reach';
import { getClient } from '../../client';
import { documentEngine } from '../../documents/documents';
import { today } from '../../today';

const IF_FULL = 'Save a copy instead, and open it on a computer with "hvac-cert open-backup".';

interface Export extends Pick<Contents, 'pdfMaker'> {
  name: string;
  includes(record: Stored): boolean;
  /** Written as Account.json. */
  account?: object;
}

/** A plain ZIP. Resolves to the number of files that it lacks. */
async function saveZip({ name, includes, pdfMaker, account }: Export, onProgress: OnProgress): Promise<number> {
  const client = getClient();
  const { writeReadable, zipWriter } = await documentEngine();
  let fraction = 0;
  const report = (done: number = fraction): void => onProgress((fraction = done));
  await whileTicking(client.sync.run(), report);
  async function* pages(): AsyncGenerator<Stored[]> {
    for await (const page of client.archive.read()) yield shownIn(page).filter(includes);
  }
  let missing = 0;
  await saveStream({ name: `${name} ${today()}.zip`, mime: 'application/zip' }, async (write) => {
    const zip = zipWriter(write, IF_FULL);
    if (account) await zip.add('Account.json', toJson(account));
    missing = (await writeReadable({ pages, pdfMaker, readFile: reachOf(client, report).file }, zip.add, report))
      .missingFiles;
    await zip.end();
  });
  return missing;
}

export async function exportCompany(onProgress: OnProgress): Promise<number> {
  const pdfMaker = (await documentEngine()).newPdfMaker();
  return saveZip({ name: 'Company records', pdfMaker, includes: ({ kind }) => kind !== 'keyRotation' }, onProgress);
}

/** Each record that the server lacks, or that names a file which it lacks, with the details that explain it. */
export async function exportUnsent(onProgress: OnProgress): Promise<number> {
  const client = getClient();
  const pdfMaker = (await documentEngine()).newPdfMaker();
  const files = new Set(await client.media.unsent(await namedFiles(client)));
  const includes = ({ kind, unsent, body }: Stored): boolean =>
    unsent || kind === 'company' || kind === 'member' || mediaIn(body).some((id) => files.has(id));
  return saveZip({ name: 'Unsent work', pdfMaker, includes }, onProgress);
}

export async function exportMyData(onProgress: OnProgress): Promise<number> {
  const client = getClient();
  const { api, companyId, memberId, standing } = client;
  const { ask } = reachOf(client);
  const signIn = await ask(() => call(api, 'GET /account'));
  const account = {
    companyId,
    memberId,
    role: standing.getState().role,
    // Each of these is null when the server cannot be reached.
    signIn: signIn && { provider: signIn.provider, identityId: signIn.identityId },
    devices: (await ask(() => call(api, 'GET /auth/sessions')))?.sessions ?? null,
    backups: (await ask(() => call(api, 'GET /backups')))?.backups.map(({ createdAt }) => createdAt) ?? null,
  };
  return saveZip({ name: 'My data', account, includes: (record) => concerns(memberId, record) }, onProgress);
}

import { recordPages, verify, type Backup, type Manifest, type OnProgress } from '@hvac/core/account/backup/format';
import { shownIn } from '@hvac/core/account/backup/records';
import { KEY_BYTES } from '@hvac/core/account/keys/derive';
import type { Membership } from '@hvac/core/protocol/company';
import { countOf } from '@hvac/core/protocol/terms';
import type { Company, Member } from '@hvac/core/team/records';
import { call, createApi } from '../../api/client';
import { receiptKeyOf } from '../account/dormant';
import type { Login, OpenAccount } from '../account/open';
import { recoverKeys } from '../account/recover';
import { sealDirect } from '../account/sealing';
import { loadIdentity, wrapRing } from '../keys/wrap';

/** What is needed to set a company up on a server that does not have it. */
export interface Founding extends Pick<Manifest, 'companyId' | 'memberId' | 'standing'> {
  code: Uint8Array;
  company: Company;
  member: Member;
  /** The highest counter that is known of. */
  lastNumber: number;
  /** The old server's, where it is known. */
  receiptKey?: string;
  /** The device had not finished fetching the company's history. */
  partial?: boolean;
}

/** From a master's saved copy, verified. */
export interface Revival extends Founding {
  backup: Backup;
}

/** From the records that a master's device holds. */
export async function foundingOnDevice({ client, keys }: OpenAccount): Promise<Founding> {
  const { companyId, memberId, records } = client;
  const standing = client.standing.getState();
  if (standing.role !== 'master') throw new Error('Only a master can bring the company back. They then invite you.');
  const company = (await records.get('company', companyId))?.body;
  const member = (await records.get('member', memberId))?.body;
  if (!company || !member) throw new Error("The company's details never reached this device.");
  const issued = await records.query<{ number: string }>('SELECT number FROM certificates WHERE number IS NOT NULL');
  const lastNumber = issued.reduce((last, { number }) => Math.max(last, countOf(number)), standing.nextNumber - 1);
  const receiptKey = (await receiptKeyOf(client)) ?? undefined;
  const partial = client.sync.status.getState().fetched !== null;
  return { companyId, memberId, standing, code: keys.vault().code, company, member, lastNumber, receiptKey, partial };
}

export async function prepareRevival(backup: Backup, code: Uint8Array, onProgress?: OnProgress): Promise<Revival> {
  const { companyId, memberId, standing } = backup.manifest;
  if (standing.role !== 'master') {
    throw new Error("That is an engineer's copy. A master brings the company back from theirs, then invites you.");
  }
  await verify(backup, (fraction) => onProgress?.(fraction * 0.8));
  let [company, member]: [Company?, Member?] = [];
  let lastNumber = standing.nextNumber - 1;
  for await (const page of recordPages(backup, (fraction) => onProgress?.(0.8 + fraction * 0.2))) {
    for (const { id, body, issue } of shownIn(page)) {
      if (id === companyId) company = body as Company;
      if (id === memberId) member = body as Member;
      if (issue) lastNumber = Math.max(lastNumber, countOf(issue.number));
    }
  }
  if (!company || !member) throw new Error("That copy was saved before the company's details had reached its device.");
  return { backup, companyId, memberId, standing, code, company, member, lastNumber };
}

/**
 * Sets the company up again under its own ids, with a new company key, so that what follows is like any other
 * restore. The master's code stays their recovery code, so a lost reply strands nobody.
 */
export async function reviveCompany(login: Login, founding: Founding, lastNumber: number): Promise<Membership> {
  const { companyId, memberId, standing, code, company, member } = founding;
  const { cipher } = login.device;
  const ring = [cipher.randomBytes(KEY_BYTES)];
  const sealer = { cipher, ring, companyId, memberId };
  const publicKey = (await loadIdentity()).publicKeyOf(code);
  const body = {
    companyId,
    memberId,
    prefix: standing.prefix,
    firstNumber: Math.max(lastNumber, founding.lastNumber) + 1,
    plan: standing.plan,
    copyEpoch: standing.epoch,
    copyReceiptKey: founding.receiptKey,
    wrappedRing: await wrapRing(cipher, { use: 'ring', secret: code, companyId }, ring),
    records: [
      await sealDirect(sealer, { kind: 'member', id: memberId, body: { ...member, publicKey } }),
      await sealDirect(sealer, { kind: 'company', id: companyId, body: company }),
    ],
  };
  await call(createApi(login.serverUrl, login.token), 'POST /company', { body });
  return recoverKeys(login, code);
}

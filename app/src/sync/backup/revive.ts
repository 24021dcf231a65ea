import { recordPages, verify, type Backup, type OnProgress } from '@hvac/core/account/backup/format';
import { shownIn } from '@hvac/core/account/backup/records';
import { KEY_BYTES } from '@hvac/core/account/keys/derive';
import type { Membership } from '@hvac/core/protocol/company';
import { countOf } from '@hvac/core/protocol/terms';
import type { Company, Member } from '@hvac/core/team/records';
import { call, createApi } from '../../api/client';
import type { Login } from '../account/open';
import { recoverKeys } from '../account/recover';
import { sealDirect } from '../account/sealing';
import { loadIdentity, wrapRing } from '../keys/wrap';

/** A master's saved copy, verified, with what is needed to set its company up on a server that never had it. */
export interface Revival {
  backup: Backup;
  code: Uint8Array;
  company: Company;
  member: Member;
  /** The highest counter that the copy knows of. */
  lastNumber: number;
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
  return { backup, code, company, member, lastNumber };
}

/**
 * Sets the company up again under its own ids, with a new company key, so that restoring the copy is then like any other
 * restore. The copy's code stays the recovery code, so a lost reply strands nobody.
 */
export async function reviveCompany(login: Login, revival: Revival, lastNumber: number): Promise<Membership> {
  const { backup, code, company, member } = revival;
  const { companyId, memberId, standing } = backup.manifest;
  const { cipher } = login.device;
  const ring = [cipher.randomBytes(KEY_BYTES)];
  const sealer = { cipher, ring, companyId, memberId };
  const publicKey = (await loadIdentity()).publicKeyOf(code);
  const body = {
    companyId,
    memberId,
    prefix: standing.prefix,
    firstNumber: Math.max(lastNumber, revival.lastNumber) + 1,
    plan: standing.plan,
    copyEpoch: standing.epoch,
    wrappedRing: await wrapRing(cipher, { use: 'ring', secret: code, companyId }, ring),
    records: [
      await sealDirect(sealer, { kind: 'member', id: memberId, body: { ...member, publicKey } }),
      await sealDirect(sealer, { kind: 'company', id: companyId, body: company }),
    ],
  };
  await call(createApi(login.serverUrl, login.token), 'POST /company', { body });
  return recoverKeys(login, code);
}

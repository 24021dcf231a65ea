import { signerId } from '@hvac/core/certificates/people';
import { snapshotOf, tidy } from '@hvac/core/certificates/submit';
import type { Certificate, Snapshot } from '@hvac/core/certificates/records';
import { wordingOf } from '@hvac/core/certificates/wording/frozen';
import type { CertificateSource } from '@hvac/core/documents/certificate/source';
import type { Id } from '@hvac/core/records/common';
import { UNKNOWN_MEMBER, type Company } from '@hvac/core/team/records';
import { lessErased } from '../certificates/erasure';
import { listCertificates } from '../certificates/list';
import { peopleFor } from '../certificates/people';
import { untouchedDraft } from '../certificates/started';
import type { Reader } from '../types';

interface Account {
  records: Reader;
  companyId: Id;
}

export async function companyOf({ records, companyId }: Account): Promise<Company> {
  const company = await records.get('company', companyId);
  if (!company) throw new Error('The company’s details have not reached this device yet.');
  return company.body;
}

/** The snapshot that the certificate would get if it were submitted now. One that has been submitted keeps its words. */
export async function snapshotNow(account: Account, certificate: Certificate): Promise<Snapshot> {
  const engineer = await account.records.get('member', signerId(certificate));
  const { workedBy } = await peopleFor(account.records, certificate);
  const now = snapshotOf(
    certificate,
    await companyOf(account),
    engineer?.body ?? certificate.engineerSignature?.signer ?? UNKNOWN_MEMBER,
    workedBy,
  );
  const { snapshot } = certificate;
  return snapshot ? { ...now, wording: wordingOf({ ...certificate, snapshot }) } : now;
}

/** A stored certificate, ready for `certificateParts`. */
export async function certificateSource(account: Account, id: Id): Promise<CertificateSource> {
  const [stored, [row]] = await Promise.all([
    account.records.get('certificate', id),
    listCertificates(account.records, { ids: [id] }),
  ]);
  const held = stored?.body ?? (await untouchedDraft(account.records, id));
  if (!held) throw new Error('This certificate has been deleted, or has not reached this device yet.');
  // A draft is shown as it would be issued, without whatever has been switched off.
  const body = held.snapshot ? held : tidy(await lessErased(account.records, held));
  const snapshot = body.snapshot ?? (await snapshotNow(account, body));
  return { certificate: { ...body, snapshot }, issue: stored?.issue ?? null, supersededBy: row?.supersededBy ?? null };
}

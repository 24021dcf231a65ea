import { company, engineer, splitCertificate, withSigner } from '../../../core/test/certificates';
import { localClient } from './localClient';

/** A client with no signal whose company has been set up. */
export async function companyClient(options?: Parameters<typeof localClient>[0]) {
  const client = await localClient(options);
  await client.records.put('company', client.companyId, company);
  await client.records.put('member', client.memberId, engineer);
  return client;
}

/** Stores a signed draft as this member's, and gives its id. */
export async function putDraft(client, draft = splitCertificate()) {
  const id = client.newId();
  await client.records.put('certificate', id, withSigner({ ...draft, engineerId: client.memberId }));
  return id;
}

import { company, engineer, splitCertificate, withSigner } from '../../../core/test/certificates';
import { planSubject } from '../../src/data/certificates/subjects';
import { localClient } from './localClient';

/** A client with no signal whose company has been set up. */
export async function companyClient(options?: Parameters<typeof localClient>[0]) {
  const client = await localClient(options);
  await client.records.put('company', client.companyId, company);
  await client.records.put('member', client.memberId, engineer);
  return client;
}

/** Answers as an engineer would who had typed in the same customer, site or serial again. */
async function onRecord(client, draft) {
  const [question] = (await planSubject(client.records, draft)).questions;
  return question?.topic === 'alike' ? onRecord(client, question.answers[0].apply(draft)) : draft;
}

/** The same, for a stored draft. */
export async function linkToRecords(client, id) {
  const { body } = await client.records.get('certificate', id);
  const linked = await onRecord(client, body);
  if (linked !== body) await client.records.put('certificate', id, linked);
}

/** Stores a signed draft as this member's, and gives its id. */
export async function putDraft(client, draft = splitCertificate()) {
  const id = client.newId();
  await client.records.put(
    'certificate',
    id,
    withSigner({ ...(await onRecord(client, draft)), engineerId: client.memberId }),
  );
  return id;
}

/** Answers that the plate typed over a known unit is still that unit's. */
export async function sameUnit(client, id) {
  const { body } = await client.records.get('certificate', id);
  const [{ answers }] = (await planSubject(client.records, body)).questions;
  await client.records.put('certificate', id, answers.find(({ label }) => label.startsWith('Same unit')).apply(body));
}

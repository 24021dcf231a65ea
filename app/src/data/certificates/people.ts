import { formerSigner, peopleOf, personOf, restsOn, type People } from '@hvac/core/certificates/people';
import type { Certificate, Person } from '@hvac/core/certificates/records';
import { STAGES } from '@hvac/core/certificates/stages/stages';
import { CertificateRefusal } from '@hvac/core/certificates/transitions';
import type { Id } from '@hvac/core/records/common';
import type { Stored } from '@hvac/core/records/kinds';
import type { Reader } from '../types';

/** `peopleOf`, with whichever earlier certificates it needs. */
export async function peopleFor(reader: Reader, certificate: Certificate): Promise<People> {
  const originals = new Map<Id, Certificate | undefined>();
  for (let id = restsOn(certificate); id && !originals.has(id);) {
    const original = (await reader.get('certificate', id))?.body;
    originals.set(id, original);
    id = original ? restsOn(original) : null;
  }
  return peopleOf(certificate, (id) => originals.get(id));
}

/** The member who signed, as their profile now stands, or as it stood then if it has been erased. */
export async function signerOf(reader: Reader, { body, author }: Stored<'certificate'>): Promise<Person> {
  const signer = body.engineerSignature?.signer;
  const id = signer?.id ?? formerSigner(body, author, await reader.list('member'));
  const member = id ? await reader.get('member', id) : null;
  if (member) return personOf(member.id, member.body);
  if (signer) return signer;
  throw new CertificateRefusal('It is not recorded who made the engineer’s signature. Sign again, then submit.');
}

/** Each stage's engineer as their profile now stands. A correction keeps them as they stood for the original. */
export async function withPresentProfiles(reader: Reader, draft: Certificate): Promise<Certificate> {
  const stages = { ...draft.stages };
  for (const key of draft.corrects ? [] : STAGES) {
    const { engineer } = stages[key];
    const member = engineer && (await reader.get('member', engineer.id));
    if (member) stages[key] = { ...stages[key], engineer: personOf(member.id, member.body) };
  }
  return { ...draft, stages };
}

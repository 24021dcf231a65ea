import { personOf } from '@hvac/core/certificates/people';
import type { Certificate, Person } from '@hvac/core/certificates/records';
import { isHeld } from '@hvac/core/certificates/stages/held';
import { signPressureTest, withdrawPressureTest, type Signing } from '@hvac/core/certificates/stages/signing';
import type { Id } from '@hvac/core/records/common';
import { same } from '@hvac/core/records/merging';
import { actorOf } from '../../data/certificates/actor';
import { getClient } from '../client';
import { useLive, type Live } from '../live';
import type { Editing } from './draft';

/** Everyone whom a stage can name, by name. */
export function usePeople(): Live<Person[]> {
  return useLive(
    ['member'],
    async ({ records }) =>
      (await records.list('member'))
        .map(({ id, body }) => personOf(id, body))
        .sort((a, b) => a.displayName.localeCompare(b.displayName)),
    [],
  );
}

/** `seen` is the test as its signers read it. False if the user kept the draft as it was. */
export async function signTest(
  { get, change, saved }: Editing,
  seen: Certificate['pressure'],
  signed: Pick<Signing, 'doneOn' | 'engineer' | 'witness'>,
): Promise<boolean> {
  const { records, companyId, newId } = getClient();
  const company = (await records.get('company', companyId))?.body;
  if (!company) throw new Error('The company’s details are not on this device. Connect, then try again.');
  const signing = { ...signed, company, id: newId(), actor: await actorOf(getClient(), records) };
  await change((draft) => {
    if (same(draft.pressure, seen)) return signPressureTest(draft, signing);
    throw new Error('The test has just been changed on another device. Close this, check it and sign again.');
  });
  await saved();
  return isHeld(get());
}

export async function withdrawTest({ change, saved }: Editing, id: Id, reason: string): Promise<void> {
  const actor = await actorOf(getClient(), getClient().records);
  await change((draft) => withdrawPressureTest(draft, id, actor, reason));
  await saved();
}

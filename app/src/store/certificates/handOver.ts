import { handedTo } from '@hvac/core/certificates/handOver';
import type { Id } from '@hvac/core/records/common';
import { actorOf } from '../../data/certificates/actor';
import { RecordGone } from '../../data/errors';
import { getClient } from '../client';
import type { Editing } from './draft';

export async function handOver({ change, saved }: Editing, engineerId: Id): Promise<void> {
  const client = getClient();
  const [actor, engineer] = await Promise.all([
    actorOf(client, client.records),
    client.records.get('member', engineerId),
  ]);
  if (!engineer) throw new RecordGone();
  await change((draft) => handedTo(draft, engineerId, engineer.body, actor));
  await saved();
}

import { blankHeadCheck } from '@hvac/core/certificates/blank';
import { withChecks, type Answers } from '@hvac/core/certificates/heads/checks';
import type { HeadCheck } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import { getStringAsync } from 'expo-clipboard';
import { actorOf } from '../../data/certificates/actor';
import { getClient } from '../client';
import { today } from '../today';
import type { Editing } from './draft';

/** Answers a head's checks in the signed-in member's name. */
export async function checkHead({ change }: Editing, id: Id, answer: (was: HeadCheck) => Answers): Promise<void> {
  const client = getClient();
  const { memberName } = await actorOf(client, client.records);
  await change((draft) => withChecks(draft, id, answer(draft.headChecks[id] ?? blankHeadCheck()), memberName, today()));
}

/** Blank if the clipboard is refused, and the rows are then pasted into a box. */
export const copiedText = (): Promise<string> => getStringAsync().catch(() => '');

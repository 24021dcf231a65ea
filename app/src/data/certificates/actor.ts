import type { Actor } from '@hvac/core/certificates/records';
import type { Client } from '../../sync/types';
import type { Reader } from '../types';

/** The signed-in member, now. */
export async function actorOf({ memberId, clock }: Pick<Client, 'memberId' | 'clock'>, reader: Reader): Promise<Actor> {
  const member = await reader.get('member', memberId);
  return { memberId, memberName: member?.body.displayName ?? '', at: clock.now().toISOString() };
}

import type { Id } from '@hvac/core/records/common';
import type { Reader } from '../types';

export interface Colleague {
  id: Id;
  name: string;
  hasLeft: boolean;
}

/** A leaver's record stays, for their name on old work. This setting holds those whom the server last left off its roster. */
export const LEAVERS = 'formerMembers';

/** Everyone but `memberId`, by name. */
export async function listColleagues(reader: Reader, memberId: Id): Promise<Colleague[]> {
  const [members, leavers] = await Promise.all([reader.list('member'), reader.setting<Id[]>(LEAVERS)]);
  return members
    .filter(({ id }) => id !== memberId)
    .map(({ id, body }) => ({ id, name: body.displayName, hasLeft: leavers?.includes(id) ?? false }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

export function colleagueOf(colleagues: readonly Colleague[], id: Id): Colleague {
  return colleagues.find((each) => each.id === id) ?? { id, name: 'Former member', hasLeft: true };
}

import type { Id } from '@hvac/core/records/common';
import * as copies from '../../data/certificates/copies';
import * as missed from '../../data/certificates/missed';
import { getClient } from '../client';
import { useLive } from '../live';

export type Missed = missed.Missed;

/** Another version of the same visit that has been submitted, and what that means for this one. */
export function useRival(id: Id): (copies.Rival & { text: string }) | null {
  const rival = useLive(['certificate'], ({ records }) => copies.rivalOf(records, id), [id]).data;
  return rival ? { ...rival, text: copies.rivalText(rival) } : null;
}

/** What this device could not settle about one certificate: edits that missed it, and the server's refusal of it. */
export function useUnsettled(id: Id): { missed: Missed[]; refusal: string | undefined } {
  const all = useLive(['attention'], ({ attention }) => attention.list()).data ?? [];
  const items = all.filter(({ recordId }) => recordId === id);
  return {
    missed: items.filter((item) => item.reason === 'missed'),
    refusal: items.find((item) => item.reason === 'refused')?.message,
  };
}

export const turnIntoCorrection = (id: Id): Promise<void> => copies.turnIntoCorrection(getClient(), id);

export const takeUpMissed = (item: Missed): Promise<Id> => missed.takeUpMissed(getClient(), item);

import type { Id } from '@hvac/core/records/common';
import type { Kind, Stored } from '@hvac/core/records/kinds';
import { createContext, useContext, useEffect, useEffectEvent, useId } from 'react';
import type { ChangeKind } from '../data/types';
import type { Client } from '../sync/types';
import { getClient } from './client';
import { queries, useAnswer, type Answer, type Live } from './queries';

export type { Live };

/** False beneath a screen that another covers. */
export const ShownContext = createContext(true);

/** A read that is under way may have missed the change. It ends first, so that a long sync cannot starve a list. */
async function readAgain(id: string): Promise<void> {
  const filter = { queryKey: [id] };
  await Promise.allSettled(
    queries
      .getQueryCache()
      .findAll(filter)
      .map(({ promise }) => promise),
  );
  await queries.invalidateQueries(filter, { cancelRefetch: false });
}

/**
 * Reads from the device's database, and again whenever `inputs` or a record of those kinds changes. A screen that is
 * covered waits until it is shown, so that typing in the editor does not rerun the lists beneath it.
 */
export function useLive<T extends Answer>(
  kinds: readonly ChangeKind[],
  load: (client: Client) => Promise<T>,
  inputs: readonly unknown[] = [],
): Live<T> {
  const id = useId();
  const concerns = useEffectEvent((changed: ReadonlySet<ChangeKind>) => kinds.some((kind) => changed.has(kind)));
  useEffect(() => getClient().records.subscribe((change) => concerns(change.kinds) && void readAgain(id)), [id]);
  return useAnswer([id, kinds, inputs], () => load(getClient()), useContext(ShownContext));
}

export function useRecord<K extends Kind>(kind: K, id: Id | null | undefined): Live<Stored<K> | null> {
  return useLive([kind], async ({ records }) => (id ? records.get(kind, id) : null), [id]);
}

import type { Id } from '@hvac/core/records/common';
import type { Kind, Stored } from '@hvac/core/records/kinds';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import type { ChangeKind } from '../data/types';
import type { Client } from '../sync/types';
import { getClient } from './client';

export interface Live<T> {
  /** Undefined until the first answer. The last answer stays while the next one loads. */
  data: T | undefined;
  error: Error | null;
  reload(): void;
}

const GATHER_MS = 40;
let reading = 0;
let answers: (() => void)[] = [];

function showAnswers(): void {
  const ready = answers;
  answers = [];
  for (const show of ready) show();
}

/** A screen's queries answer one after another. Drawing after each would hold up the rest, so they show together. */
async function gather<T>(read: Promise<T>, show: (state: Omit<Live<T>, 'reload'>) => void): Promise<void> {
  reading++;
  const state = await read.then(
    (data) => ({ data, error: null }),
    (error: Error) => ({ data: undefined, error }),
  );
  answers.push(() => show(state));
  if (--reading === 0) showAnswers();
  else setTimeout(showAnswers, GATHER_MS);
}

/**
 * Reads from the device's database, and again whenever `inputs` or a record of those kinds changes. A screen that is
 * covered waits until it is shown, so that typing in the editor does not rerun the lists beneath it.
 */
export function useLive<T>(
  kinds: readonly ChangeKind[],
  load: (client: Client) => Promise<T>,
  inputs: readonly unknown[] = [],
): Live<T> {
  const navigation = useContext(NavigationContext);
  const [state, setState] = useState<Omit<Live<T>, 'reload'>>({ data: undefined, error: null });
  const [attempt, setAttempt] = useState(0);
  const read = useEffectEvent(load);
  const watched = kinds.join();
  const key = JSON.stringify(inputs);

  useEffect(() => {
    const client = getClient();
    let [mounted, loading, stale] = [true, false, true];

    async function refresh(): Promise<void> {
      if (loading) return;
      loading = true;
      while (stale && mounted) {
        stale = false;
        await gather((async () => read(client))(), (answer) => mounted && setState(answer));
      }
      loading = false;
    }

    const stopWatching = client.records.subscribe((change) => {
      if (!watched.split(',').some((kind) => change.kinds.has(kind as Kind))) return;
      stale = true;
      if (navigation?.isFocused() ?? true) void refresh();
    });
    const stopListening = navigation?.addListener('focus', refresh);
    void refresh();
    return () => {
      mounted = false;
      stopWatching();
      stopListening?.();
    };
  }, [watched, key, attempt, navigation]);

  return { ...state, reload: () => setAttempt(attempt + 1) };
}

export function useRecord<K extends Kind>(kind: K, id: Id | null | undefined): Live<Stored<K> | null> {
  return useLive([kind], async ({ records }) => (id ? records.get(kind, id) : null), [id]);
}

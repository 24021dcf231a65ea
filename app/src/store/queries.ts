import { keepPreviousData, notifyManager, QueryClient, useQuery, type QueryKey } from '@tanstack/react-query';

export interface Live<T> {
  /** Undefined until the first answer. The last answer stays while the next one loads. */
  data: T | undefined;
  error: Error | null;
  reload(): void;
}

/** Undefined would read as "still loading". */
export type Answer = NonNullable<unknown> | null;

export const queries = new QueryClient({
  defaultOptions: {
    // The database needs no signal, and a request without one must fail and say so, not wait.
    queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 1000, structuralSharing: false },
  },
});

// A screen's queries answer one after another. Drawing after each would hold up the rest, so they show together.
const GATHER_MS = 40;
const answers: (() => void)[] = [];
notifyManager.setScheduler((show) => {
  answers.push(show);
  setTimeout(() => answers.splice(0).forEach((each) => each()), queries.isFetching() ? GATHER_MS : 0);
});

/** Begin the key with `useId()`: no answer then outlives its screen, to be shown stale or to the next account. */
export function useAnswer<T extends Answer>(queryKey: QueryKey, load: () => Promise<T>, shown = true): Live<T> {
  const { data, error, refetch } = useQuery(
    {
      queryKey,
      queryFn: load,
      placeholderData: keepPreviousData,
      enabled: ({ state }) => shown || !state.dataUpdatedAt,
    },
    queries,
  );
  return { data: error ? undefined : data, error, reload: () => void refetch() };
}

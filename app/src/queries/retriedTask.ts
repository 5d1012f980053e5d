import { skipToken, useQuery, type QueryKey } from '@tanstack/react-query';

interface RetriedTaskOptions {
  taskKey: QueryKey;
  /** Null while the task's input is missing. */
  runTask: (() => Promise<unknown>) | null;
  retryIntervalMs: number;
}

/**
 * Calls `runTask` on mount and when `taskKey` changes. Until it succeeds, it is repeated every
 * `retryIntervalMs` and whenever all queries are refetched, as after a reconnect.
 */
export function useRetriedTask({ taskKey, runTask, retryIntervalMs }: RetriedTaskOptions): void {
  useQuery({
    queryKey: taskKey,
    queryFn: runTask ? () => runTask().then(() => true) : skipToken,
    staleTime: (query) => (query.state.data ? 'static' : 0),
    refetchInterval: (query) => (query.state.data ? false : retryIntervalMs),
    refetchIntervalInBackground: true,
    // An earlier `taskKey` that returns must run again.
    gcTime: 0,
    notifyOnChangeProps: [],
    meta: { isTransient: true },
  });
}

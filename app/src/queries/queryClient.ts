import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';

import { PHONE_SCOPE } from './keys';
import { removePhoneFromCache } from './phoneCache';

declare module '@tanstack/react-query' {
  interface Register {
    /** With `hasInlineErrors`, the caller shows the failure, so no toast does. */
    mutationMeta: { hasInlineErrors?: boolean };
    /** With `isTransient`, the result is not written to storage. */
    queryMeta: { isTransient?: boolean };
  }
}

// Events can be lost while the socket stays connected, so visible data is also polled.
const REFETCH_INTERVAL_MS = 60_000;
const FAILED_REFETCH_INTERVAL_MS = 5_000;

export function createQueryClient(reportMutationError: (error: unknown) => void): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        networkMode: 'always',
        retry: false,
        refetchInterval: (query) =>
          query.state.error ? FAILED_REFETCH_INTERVAL_MS : REFETCH_INTERVAL_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({
      onError(error, { queryKey: [scope, phoneId] }) {
        if (scope === PHONE_SCOPE && hasErrorCode(error, 'notFound')) {
          removePhoneFromCache(queryClient, String(phoneId));
        }
      },
    }),
    mutationCache: new MutationCache({
      async onError(error, _variables, _context, mutation) {
        if (hasErrorCode(error, 'versionConflict') || hasErrorCode(error, 'notFound')) {
          await queryClient.invalidateQueries();
        }
        if (!mutation.meta?.hasInlineErrors) reportMutationError(error);
      },
    }),
  });
  return queryClient;
}

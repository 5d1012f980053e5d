import { QueryClientProvider, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { showToast } from '@/components/Toast';
import { describeError } from '@/localization/errorMessages';
import { clearPersistedCache, createPersistOptions } from '@/queries/persistence';
import { createQueryClient } from '@/queries/queryClient';
import { useAccountId } from '@/stores/session';

import { useNotificationCleanup } from './useNotificationCleanup';
import { usePrivateFileCleanup } from './usePrivateFileCleanup';

/** Gives each account its own cache, and deletes it when the account signs out. */
export function QueryProvider({ children }: PropsWithChildren) {
  const accountId = useAccountId();
  if (!accountId) return <SignedOutCache>{children}</SignedOutCache>;
  return (
    <AccountCache key={accountId} accountId={accountId}>
      {children}
    </AccountCache>
  );
}

function SignedOutCache({ children }: PropsWithChildren) {
  const queryClient = useScopedQueryClient();
  useEffect(() => void clearPersistedCache(), []);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function AccountCache({ accountId, children }: PropsWithChildren<{ accountId: string }>) {
  const queryClient = useScopedQueryClient();
  const [persistOptions] = useState(() => createPersistOptions(accountId));
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <RestoredCacheGate>{children}</RestoredCacheGate>
    </PersistQueryClientProvider>
  );
}

/** The first frame then shows cached data, not a skeleton. */
function RestoredCacheGate({ children }: PropsWithChildren) {
  usePrivateFileCleanup();
  useNotificationCleanup();
  return useIsRestoring() ? null : children;
}

function useScopedQueryClient() {
  const [queryClient] = useState(() =>
    createQueryClient((error) => showToast(describeError(error), 'error')),
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return queryClient;
}

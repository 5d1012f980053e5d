import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

import { getSession } from '@/stores/session';

const STORAGE_KEY = 'queryCache';
/** Changing it discards stored caches, which is needed when the shape of cached data changes. */
const FORMAT_VERSION = '1.0.0';
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

export function createPersistOptions(
  accountId: string,
): PersistQueryClientProviderProps['persistOptions'] {
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one may still be waiting when the account signs out.
      async setItem(key, value) {
        if (getSession()?.accountId === accountId) await AsyncStorage.setItem(key, value);
      },
    },
  });
  return {
    persister,
    maxAge: MAX_AGE_MS,
    buster: `${FORMAT_VERSION}:${accountId}`,
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, which is every query when offline.
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
      shouldDehydrateMutation: () => false,
      serializeData: keepFirstPage,
    },
  };
}

export function clearPersistedCache(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

/** Android cannot read back a stored value of more than about 2 MB. */
function keepFirstPage(data: unknown): unknown {
  if (typeof data !== 'object' || data === null || !('pages' in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

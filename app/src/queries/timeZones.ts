import { useQuery } from '@tanstack/react-query';

import { listTimeZones } from '@/api/generated/pairing';

import { queryKeys } from './keys';

/** Fetched once and dropped when unused: the list is long, and in the account's language. */
export function useTimeZones() {
  return useQuery({
    queryKey: queryKeys.timeZones,
    queryFn: async () => (await listTimeZones()).items,
    staleTime: 'static',
    refetchInterval: false,
    gcTime: 0,
    meta: { isTransient: true },
  });
}

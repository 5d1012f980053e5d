import { useQuery } from '@tanstack/react-query';

import { listTimeZones } from '@/api/generated/pairing';

import { useAccount } from './account';
import { queryKeys } from './keys';

/** The list is long, so it is fetched once per account language and dropped when unused. */
export function useTimeZones() {
  const accountLanguage = useAccount().data?.language;
  return useQuery({
    queryKey: [...queryKeys.timeZones, { accountLanguage }],
    queryFn: async () => (await listTimeZones()).items,
    staleTime: 'static',
    refetchInterval: false,
    gcTime: 0,
    meta: { isTransient: true },
  });
}

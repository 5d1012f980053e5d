import { useQuery } from '@tanstack/react-query';

import { getActivity } from '@/api/generated/activity';

import { queryKeys } from './keys';

export function useActivity(phoneId: string, dayCount: number) {
  return useQuery({
    queryKey: [...queryKeys.phoneResource(phoneId, 'activity'), { dayCount }],
    queryFn: () => getActivity(phoneId, { days: dayCount }),
  });
}

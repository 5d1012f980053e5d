import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  deleteListedNumber,
  listListedNumbers,
  saveListedNumber,
} from '@/api/generated/listed-numbers';
import type { ListedNumberRequest } from '@/api/types';

import { queryKeys } from './keys';
import { refetchPhoneResources } from './phoneCache';

export function useListedNumbers(phoneId: string) {
  return useQuery({
    queryKey: queryKeys.phoneResource(phoneId, 'listedNumbers'),
    queryFn: async () => (await listListedNumbers(phoneId)).items,
  });
}

export function useSaveListedNumber(phoneId: string, { hasInlineErrors = false } = {}) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ListedNumberRequest) => saveListedNumber(phoneId, body),
    onSuccess: () => refetchPhoneResources(queryClient, phoneId, ['listedNumbers']),
    meta: { hasInlineErrors },
  });
}

export function useDeleteListedNumber(phoneId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (listedNumberId: string) => deleteListedNumber(phoneId, listedNumberId),
    onSuccess: () => refetchPhoneResources(queryClient, phoneId, ['listedNumbers']),
  });
}

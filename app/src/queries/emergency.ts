import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getEmergencyConfig, updateEmergencyConfig } from '@/api/generated/emergency';
import type { EmergencyUpdateRequest } from '@/api/types';

import { queryKeys } from './keys';
import { refetchPhoneResources } from './phoneCache';

export function useEmergencyConfig(phoneId: string) {
  return useQuery({
    queryKey: queryKeys.phoneResource(phoneId, 'emergency'),
    queryFn: () => getEmergencyConfig(phoneId),
  });
}

export function useUpdateEmergencyConfig(phoneId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: EmergencyUpdateRequest) => updateEmergencyConfig(phoneId, body),
    onSuccess(config) {
      queryClient.setQueryData(queryKeys.phoneResource(phoneId, 'emergency'), config);
      // The phone may have applied the edit before this response arrived.
      void refetchPhoneResources(queryClient, phoneId, ['emergency', 'summary']);
    },
    meta: { hasInlineErrors: true },
  });
}

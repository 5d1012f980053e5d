import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { createInvite } from '@/api/generated/invites';
import { listMembers } from '@/api/generated/members';
import type { InviteRequest } from '@/api/types';

import { queryKeys } from './keys';
import { refetchPhoneResources } from './phoneCache';

export function useMembers(phoneId: string) {
  return useQuery({
    queryKey: queryKeys.phoneResource(phoneId, 'members'),
    queryFn: async () => (await listMembers(phoneId)).items,
  });
}

export function useCreateInvite(phoneId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: InviteRequest) => createInvite(phoneId, body),
    onSuccess: () => refetchPhoneResources(queryClient, phoneId, ['members']),
    meta: { hasInlineErrors: true },
  });
}

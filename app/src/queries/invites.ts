import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { acceptInvite, declineInvite, listInvites } from '@/api/generated/invites';

import { queryKeys } from './keys';

/** The open invites addressed to the signed-in account. */
export function useReceivedInvites() {
  return useQuery({
    queryKey: queryKeys.invites,
    queryFn: async () => (await listInvites()).items,
  });
}

/** Succeeds once the phones are refetched, so that the caller can open the new one. */
export function useAcceptInvite() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (inviteId: string) => acceptInvite(inviteId),
    async onSuccess() {
      void queryClient.invalidateQueries({ queryKey: queryKeys.alerts });
      await queryClient.invalidateQueries({ queryKey: queryKeys.phones });
    },
    // An invite that is refused as expired leaves the list too.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.invites }),
  });
}

export function useDeclineInvite() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (inviteId: string) => declineInvite(inviteId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.invites }),
  });
}

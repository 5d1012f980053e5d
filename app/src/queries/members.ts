import {
  queryOptions,
  useMutation,
  useQueries,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { createInvite, resendInvite, revokeInvite } from '@/api/generated/invites';
import { listMembers, removeMember, updateMember } from '@/api/generated/members';
import type { InviteRequest, MemberUpdateRequest } from '@/api/types';

import { queryKeys } from './keys';
import { refetchPhoneResources, removePhoneFromCache } from './phoneCache';

function createMembersQuery(phoneId: string) {
  return queryOptions({
    queryKey: queryKeys.phoneResource(phoneId, 'members'),
    queryFn: async () => (await listMembers(phoneId)).items,
  });
}

export function useMembers(phoneId: string) {
  return useQuery(createMembersQuery(phoneId));
}

/** The members of several phones as one query, which has data once every phone's are loaded. */
export function useMembersOfPhones(phoneIds: string[]) {
  return useQueries({
    queries: phoneIds.map(createMembersQuery),
    combine: (queries) => ({
      data: queries.every(({ data }) => data)
        ? queries.flatMap(({ data }) => data ?? [])
        : undefined,
      error: queries.find(({ error }) => error)?.error ?? null,
      errorUpdateCount: queries.reduce((sum, query) => sum + query.errorUpdateCount, 0),
      isFetching: queries.some(({ isFetching }) => isFetching),
      refetch: () => Promise.all(queries.map((query) => query.refetch())),
    }),
  });
}

function useMembersMutation<Variables, Response>(
  phoneId: string,
  mutationFn: (variables: Variables) => Promise<Response>,
  { hasInlineErrors = false } = {},
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => refetchPhoneResources(queryClient, phoneId, ['members', 'summary']),
    meta: { hasInlineErrors },
  });
}

export function useCreateInvite(phoneId: string) {
  return useMembersMutation(phoneId, (body: InviteRequest) => createInvite(phoneId, body), {
    hasInlineErrors: true,
  });
}

export function useResendInvite(phoneId: string) {
  return useMembersMutation(phoneId, (inviteId: string) => resendInvite(phoneId, inviteId));
}

export function useRevokeInvite(phoneId: string) {
  return useMembersMutation(phoneId, (inviteId: string) => revokeInvite(phoneId, inviteId));
}

export function useChangeMemberRole(phoneId: string) {
  return useMembersMutation(
    phoneId,
    ({ accountId, role }: MemberUpdateRequest & { accountId: string }) =>
      updateMember(phoneId, accountId, { role }),
  );
}

export function useRemoveMember(phoneId: string) {
  return useMembersMutation(phoneId, (accountId: string) => removeMember(phoneId, accountId));
}

export function useLeavePhone(phoneId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (ownAccountId: string) => removeMember(phoneId, ownAccountId),
    onSuccess: () => removePhoneFromCache(queryClient, phoneId),
  });
}

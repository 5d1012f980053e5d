import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { deleteAccount, getAccount, updateAccount } from '@/api/generated/account';
import { changePassword } from '@/api/generated/auth';
import { updateMember } from '@/api/generated/members';
import { deletePhone } from '@/api/generated/pairing';
import type { AccountUpdateRequest, PasswordChangeRequest } from '@/api/types';
import { useLanguage } from '@/localization/locale';
import { setSession } from '@/stores/session';

import { queryKeys } from './keys';
import { useRetriedTask } from './retriedTask';

const LANGUAGE_RETRY_INTERVAL_MS = 30_000;

/** What happens to each phone of which the account is the last owner. */
export interface AccountDeletionPlan {
  transfers: { phoneId: string; newOwnerId: string }[];
  removals: { phoneId: string }[];
}

const accountQuery = queryOptions({ queryKey: queryKeys.account, queryFn: () => getAccount() });

export function useAccount() {
  return useQuery(accountQuery);
}

/** Saves `changes` over the server's current values, so another device's edits are kept. */
export function useUpdateAccount({ hasInlineErrors = false } = {}) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (changes: Partial<AccountUpdateRequest>) =>
      updateAccount({ ...(await getAccount()), ...changes }),
    onSuccess(account) {
      queryClient.setQueryData(accountQuery.queryKey, account);
      void queryClient.invalidateQueries({ queryKey: queryKeys.channels });
    },
    scope: { id: 'account' },
    meta: { hasInlineErrors },
  });
}

export function useChangePassword() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: PasswordChangeRequest) => changePassword(body),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: queryKeys.account }),
    meta: { hasInlineErrors: true },
  });
}

export function useDeleteAccount() {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ transfers, removals }: AccountDeletionPlan) {
      // Transfers can be undone, so they go first: if one fails, nothing has been deleted.
      for (const { phoneId, newOwnerId } of transfers) {
        await updateMember(phoneId, newOwnerId, { role: 'owner' });
      }
      for (const { phoneId } of removals) await deletePhone(phoneId);
      await deleteAccount();
    },
    onSuccess: () => setSession(null),
    // Some steps may have succeeded, so the next attempt is planned from fresh data.
    onError: () => queryClient.invalidateQueries(),
    meta: { hasInlineErrors: true },
  });
}

/**
 * Saves the app's language as the account's, in which the server writes alerts and place names.
 * It does not react to a change of the account's language, or two devices would keep reverting it.
 */
export function useAccountLanguageSync(): void {
  const language = useLanguage();
  const { mutateAsync: saveAccount } = useUpdateAccount({ hasInlineErrors: true });

  async function saveLanguage() {
    const account = await getAccount();
    if (account.language !== language) await saveAccount({ language });
  }

  useRetriedTask({
    taskKey: ['accountLanguageSync', language],
    runTask: saveLanguage,
    retryIntervalMs: LANGUAGE_RETRY_INTERVAL_MS,
  });
}

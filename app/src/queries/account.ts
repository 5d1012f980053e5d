import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { deleteAccount, getAccount, updateAccount } from '@/api/generated/account';
import { changePassword } from '@/api/generated/auth';
import { updateMember } from '@/api/generated/members';
import { deletePhone } from '@/api/generated/pairing';
import type { AccountUpdateRequest, PasswordChangeRequest } from '@/api/types';
import { getLanguage } from '@/localization/locale';
import { usePreferencesStore } from '@/stores/preferences';
import { setSession } from '@/stores/session';

import { queryKeys } from './keys';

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

/** Keeps the language of e-mails and notifications the same as the app's. */
export function useAccountLanguageSync(): void {
  const preference = usePreferencesStore((state) => state.language);
  const accountLanguage = useAccount().data?.language;
  const { mutate: saveAccount } = useUpdateAccount({ hasInlineErrors: true });
  const isAccountLoaded = accountLanguage !== undefined;
  const saveLanguage = useEffectEvent(() => {
    if (accountLanguage !== getLanguage()) saveAccount({ language: getLanguage() });
  });
  // Not on each change of the account's language, or two devices would keep reverting it.
  useEffect(() => {
    if (isAccountLoaded) saveLanguage();
  }, [preference, isAccountLoaded]);
}

import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getAccount, updateAccount } from '@/api/generated/account';
import type { AccountUpdateRequest } from '@/api/types';
import { getLanguage } from '@/localization/locale';
import { usePreferencesStore } from '@/stores/preferences';

import { queryKeys } from './keys';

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

/** Keeps the language of e-mails and notifications the same as the app's. */
export function useAccountLanguageSync(): void {
  const preference = usePreferencesStore((state) => state.language);
  const accountLanguage = useAccount().data?.language;
  const { mutate: saveAccount } = useUpdateAccount({ hasInlineErrors: true });
  useEffect(() => {
    const language = getLanguage();
    if (accountLanguage && accountLanguage !== language) saveAccount({ language });
  }, [preference, accountLanguage, saveAccount]);
}

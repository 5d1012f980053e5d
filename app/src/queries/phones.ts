import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { retrySync } from '@/api/generated/commands';
import { deletePhone, pairPhone, replaceDevice, updatePhone } from '@/api/generated/pairing';
import { getPhoneSummary, listPhones } from '@/api/generated/phones';
import type { PairRequest, PhoneResponse, PhoneUpdateRequest } from '@/api/types';

import { PHONE_SCOPE, queryKeys } from './keys';
import { listLostPhoneIds, removePhoneFromCache, storePhone } from './phoneCache';

const phonesQuery = queryOptions({
  queryKey: queryKeys.phones,
  async queryFn({ client, signal }) {
    const { items: phones } = await listPhones({ signal });
    // Access may have ended while the app was closed and could not receive the event.
    const cachedPhones = client.getQueryData<PhoneResponse[]>(queryKeys.phones);
    listLostPhoneIds(cachedPhones, phones).forEach((id) => removePhoneFromCache(client, id));
    return phones;
  },
});

export function usePhones() {
  return useQuery(phonesQuery);
}

export function usePhoneSummary(phoneId: string) {
  return useQuery({
    queryKey: queryKeys.phoneResource(phoneId, 'summary'),
    queryFn: () => getPhoneSummary(phoneId),
  });
}

export function usePairPhone() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: PairRequest) => pairPhone(body),
    onSuccess: (phone) => storePhone(queryClient, phone),
    meta: { hasInlineErrors: true },
  });
}

export function useUpdatePhone(phoneId: string, { hasInlineErrors = false } = {}) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: PhoneUpdateRequest) => updatePhone(phoneId, body),
    onSuccess(phone) {
      storePhone(queryClient, phone);
      // The phone's other resources hold times and numbers formatted for its zone and region.
      void queryClient.invalidateQueries({ queryKey: [PHONE_SCOPE, phoneId] });
    },
    meta: { hasInlineErrors },
  });
}

export function useReplaceDevice(phoneId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (code: string) => replaceDevice(phoneId, { code }),
    onSuccess: (phone) => storePhone(queryClient, phone),
    meta: { hasInlineErrors: true },
  });
}

export function useDeletePhone(phoneId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deletePhone(phoneId),
    onSuccess: () => removePhoneFromCache(queryClient, phoneId),
  });
}

export function useRetrySync(phoneId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => retrySync(phoneId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [PHONE_SCOPE, phoneId] }),
  });
}

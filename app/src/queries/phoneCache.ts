import type { QueryClient } from '@tanstack/react-query';

import type { CaregiverPhone, PhoneResponse, TelemetryEvent } from '@/api/types';

import { PHONE_SCOPE, queryKeys, type PhoneResource } from './keys';

export function isCaregiverPhone(phone: PhoneResponse): phone is CaregiverPhone {
  return phone.role !== 'contact';
}

export async function refetchPhoneResources(
  queryClient: QueryClient,
  phoneId: string,
  resources: PhoneResource[],
): Promise<void> {
  await Promise.all(
    resources.map((resource) =>
      queryClient.invalidateQueries({ queryKey: queryKeys.phoneResource(phoneId, resource) }),
    ),
  );
}

export function storePhone(queryClient: QueryClient, phone: PhoneResponse): void {
  queryClient.setQueryData<PhoneResponse[]>(queryKeys.phones, (phones = []) =>
    phones.some(({ id }) => id === phone.id)
      ? phones.map((cachedPhone) => (cachedPhone.id === phone.id ? phone : cachedPhone))
      : [...phones, phone],
  );
}

export function storeTelemetry(
  queryClient: QueryClient,
  { phoneId, ...status }: TelemetryEvent,
): void {
  queryClient.setQueryData<PhoneResponse[]>(queryKeys.phones, (phones) =>
    phones?.map((phone) => (phone.id === phoneId ? { ...phone, ...status, online: true } : phone)),
  );
}

/** Returns the phones that are gone from `currentPhones`, or on which a caregiver became a contact. */
export function listLostPhoneIds(
  previousPhones: PhoneResponse[] = [],
  currentPhones: PhoneResponse[] = [],
): string[] {
  return previousPhones
    .filter((previous) => {
      const current = currentPhones.find(({ id }) => id === previous.id);
      return !current || (isCaregiverPhone(previous) && !isCaregiverPhone(current));
    })
    .map(({ id }) => id);
}

/** Deletes every query about a phone to which the account has lost access. */
export function removePhoneFromCache(queryClient: QueryClient, phoneId: string): void {
  queryClient.setQueryData<PhoneResponse[]>(queryKeys.phones, (phones) =>
    phones?.filter(({ id }) => id !== phoneId),
  );
  queryClient.removeQueries({ queryKey: [PHONE_SCOPE, phoneId] });
  void queryClient.resetQueries({ queryKey: queryKeys.alerts });
}

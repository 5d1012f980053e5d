import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createContact,
  deleteContact,
  listContacts,
  reorderContacts,
  updateContact,
} from '@/api/generated/contacts';
import type { ContactCreateRequest } from '@/api/types';

import { queryKeys } from './keys';
import { refetchPhoneResources } from './phoneCache';

/** `version` is null for a contact that does not exist yet. */
export type ContactDraft = ContactCreateRequest & { id: string; version: number | null };

export function useContacts(phoneId: string) {
  return useQuery({
    queryKey: queryKeys.phoneResource(phoneId, 'contacts'),
    queryFn: () => listContacts(phoneId),
  });
}

export function useSaveContact(phoneId: string, { hasInlineErrors = false } = {}) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ version, ...contact }: ContactDraft) =>
      version === null
        ? createContact(phoneId, contact)
        : updateContact(phoneId, contact.id, { ...contact, version }),
    onSuccess: () => refetchPhoneResources(queryClient, phoneId, ['contacts']),
    meta: { hasInlineErrors },
  });
}

export function useReorderContacts(phoneId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    // Mutations of one scope run in sequence, so the last move is the one that stays.
    scope: { id: `contactOrder:${phoneId}` },
    mutationFn: (contactIds: string[]) => reorderContacts(phoneId, { contactIds }),
    onSuccess: () => refetchPhoneResources(queryClient, phoneId, ['contacts']),
  });
}

export function useDeleteContact(phoneId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (contactId: string) => deleteContact(phoneId, contactId),
    onSuccess: () => refetchPhoneResources(queryClient, phoneId, ['contacts']),
  });
}

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createReminder,
  deleteReminder,
  listReminders,
  updateReminder,
} from '@/api/generated/reminders';
import type { ReminderCreateRequest } from '@/api/types';

import { queryKeys } from './keys';
import { refetchPhoneResources } from './phoneCache';

/** `version` is null for a reminder that does not exist yet. */
export type ReminderDraft = ReminderCreateRequest & { id: string; version: number | null };

export function useReminders(phoneId: string) {
  return useQuery({
    queryKey: queryKeys.phoneResource(phoneId, 'reminders'),
    queryFn: () => listReminders(phoneId),
  });
}

export function useSaveReminder(phoneId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ version, ...reminder }: ReminderDraft) =>
      version === null
        ? createReminder(phoneId, reminder)
        : updateReminder(phoneId, reminder.id, { ...reminder, version }),
    onSuccess: () => refetchPhoneResources(queryClient, phoneId, ['reminders']),
    meta: { hasInlineErrors: true },
  });
}

export function useDeleteReminder(phoneId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (reminderId: string) => deleteReminder(phoneId, reminderId),
    onSuccess: () => refetchPhoneResources(queryClient, phoneId, ['reminders']),
  });
}

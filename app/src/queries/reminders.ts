import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getErrorResponse } from '@/api/errors';
import {
  createReminder,
  deleteReminder,
  listReminders,
  updateReminder,
} from '@/api/generated/reminders';
import type { ReminderCreateRequest, ReminderResponse } from '@/api/types';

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

/** Switching on a one-off reminder whose time has passed moves it to its next occurrence. */
export function useSetReminderActive(
  reminder: ReminderResponse,
  onRescheduled: (date: string) => void,
) {
  const queryClient = useQueryClient();
  const { phoneId, id } = reminder;
  return useMutation({
    async mutationFn(active: boolean) {
      try {
        await updateReminder(phoneId, id, { ...reminder, active });
      } catch (error) {
        if (getErrorResponse(error)?.fields?.date !== 'dateInPast') throw error;
        const { date } = await updateReminder(phoneId, id, { ...reminder, active, date: null });
        if (date) onRescheduled(date);
      }
    },
    onSuccess: () => refetchPhoneResources(queryClient, phoneId, ['reminders']),
  });
}

export function useDeleteReminder(phoneId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (reminderId: string) => deleteReminder(phoneId, reminderId),
    onSuccess: () => refetchPhoneResources(queryClient, phoneId, ['reminders']),
  });
}

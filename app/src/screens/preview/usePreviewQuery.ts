import { useMemo } from 'react';

import type { ContactResponse, ReminderResponse } from '@/api/types';
import { createMediaSource } from '@/hooks/useMediaSource';
import { useContacts } from '@/queries/contacts';
import { useReminders } from '@/queries/reminders';
import { useSettings } from '@/queries/settings';
import { useServices } from '@/services';

/** Joins the phone's contacts, reminders and settings into one query for `QueryView`. */
export function usePreviewQuery(phoneId: string) {
  const queries = [useContacts(phoneId), useReminders(phoneId), useSettings(phoneId)] as const;
  const [{ data: contactList }, { data: reminderList }, { data: settings }] = queries;
  const contacts = useContactsWithImages(contactList?.items);

  const isSynced = queries.every((query) => query.data?.syncStatus === 'applied');
  const unloadedQueries = queries.filter((query) => query.data === undefined);
  return {
    data:
      contacts && reminderList && settings
        ? { contacts, settings, nextNote: findNextNote(reminderList.items), isSynced }
        : undefined,
    error: unloadedQueries.find((query) => query.error)?.error ?? null,
    errorUpdateCount: Math.max(0, ...unloadedQueries.map((query) => query.errorUpdateCount)),
    isFetching: unloadedQueries.some((query) => query.isFetching),
    refetch: () => unloadedQueries.forEach((query) => void query.refetch()),
  };
}

function useContactsWithImages(contacts: ContactResponse[] | undefined) {
  const { apiUrl } = useServices();
  return useMemo(
    () =>
      contacts?.map((contact) => ({
        ...contact,
        imageSource: createMediaSource(apiUrl, contact.photoUrl),
      })),
    [apiUrl, contacts],
  );
}

function findNextNote(reminders: ReminderResponse[]) {
  const notes = reminders.flatMap(({ text, nextOccurrenceAt }) =>
    nextOccurrenceAt ? [{ text, occurrenceAt: nextOccurrenceAt }] : [],
  );
  notes.sort((first, second) => Date.parse(first.occurrenceAt) - Date.parse(second.occurrenceAt));
  return notes[0];
}

import type {
  ReminderCreateRequest,
  ReminderListResponse,
  ReminderResponse,
  ReminderUpdateRequest,
} from '@/api/types';

import type { InMemoryApiServer } from '../InMemoryApiServer';
import { PHONE_ID } from './phones';
import { saveVersionedItem } from './versions';

export function buildReminder(overrides: Partial<ReminderResponse> = {}): ReminderResponse {
  return {
    id: 'reminder-pill',
    phoneId: PHONE_ID,
    type: 'general',
    text: 'Take the blue pill',
    time: '09:00',
    repeat: 'daily',
    weekdays: [],
    date: null,
    mode: 'note',
    audioSource: 'recording',
    audioUrl: null,
    audioDurationSec: null,
    audioRecordedBy: null,
    active: true,
    nextOccurrenceAt: '2027-01-09T09:00:00-05:00',
    lastOccurrenceAt: null,
    lastOccurrenceStatus: null,
    lastShownAt: null,
    version: 1,
    syncStatus: 'applied',
    ...overrides,
  };
}

export function serveReminders(api: InMemoryApiServer, reminders: ReminderResponse[]): void {
  api.handleRoute<ReminderListResponse>('GET /phones/:phoneId/reminders', () => ({
    items: reminders,
    syncStatus: reminders.at(-1)?.syncStatus ?? 'applied',
  }));
  api.handleRoute<ReminderResponse, ReminderCreateRequest>(
    'POST /phones/:phoneId/reminders',
    ({ body }) => {
      const reminder = buildReminder({ ...body, syncStatus: 'pending' });
      reminders.push(reminder);
      return reminder;
    },
  );
  api.handleRoute<ReminderResponse, ReminderUpdateRequest>(
    'PUT /phones/:phoneId/reminders/:reminderId',
    ({ params, body }) =>
      saveVersionedItem(
        reminders.find(({ id }) => id === params.reminderId),
        body,
      ),
  );
  api.handleRoute('DELETE /phones/:phoneId/reminders/:reminderId', ({ params }) => {
    reminders.splice(
      reminders.findIndex(({ id }) => id === params.reminderId),
      1,
    );
  });
}

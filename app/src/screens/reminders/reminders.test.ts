import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { MediaResponse, ReminderResponse } from '@/api/types';
import { navigationRef } from '@/navigation/navigationRef';
import { createTestApp, fillField, pressButton } from '@test/createTestApp';
import { PHONE_ID } from '@test/resources/phones';
import { buildReminder, serveReminders } from '@test/resources/reminders';

const UPDATE_ROUTE = 'PUT /phones/:phoneId/reminders/:reminderId';
const UPLOAD_ROUTE = 'POST /phones/:phoneId/media';
const UPLOADED_CLIP: MediaResponse = { kind: 'audio', url: '/media/new', durationSec: 6 };

async function renderList(reminders: ReminderResponse[]) {
  const app = createTestApp();
  serveReminders(app.api, reminders);
  await app.renderScreen('Reminders', { phoneId: PHONE_ID });
  return app;
}

async function renderAudioForm(overrides: Partial<ReminderResponse> = {}) {
  const app = createTestApp();
  const reminder = buildReminder({
    mode: 'noteAudio',
    audioUrl: '/media/stored',
    audioDurationSec: 4,
    ...overrides,
  });
  serveReminders(app.api, [reminder]);
  app.api.handleRoute(UPLOAD_ROUTE, () => UPLOADED_CLIP);
  await app.renderScreen('ReminderForm', { phoneId: PHONE_ID, reminderId: reminder.id });
  await screen.findByDisplayValue(reminder.text);
  return { ...app, reminder, recorder: app.services.audio.recorder };
}

async function selectOption(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('radio', { name })));
}

describe('the list', () => {
  test('a reminder that is switched off moves to Off', async () => {
    await renderList([buildReminder()]);

    fireEvent.press(await screen.findByRole('switch', { name: 'Take the blue pill' }));

    expect(await screen.findByRole('heading', { name: 'Off' })).toBeVisible();
  });

  test('the charging preset is saved as a daily reminder that is read aloud', async () => {
    const reminders: ReminderResponse[] = [];
    await renderList(reminders);

    await pressButton(/Add a charging reminder/);
    await pressButton('Save reminder');

    expect(await screen.findByText('Pending on phone')).toBeVisible();
    expect(reminders).toMatchObject([{ type: 'charging', repeat: 'daily', audioSource: 'speech' }]);
  });
});

describe('the form', () => {
  test('the counter counts an emoji as one character', async () => {
    await renderAudioForm();

    await fillField('What the note says', 'Pill 💊');

    expect(screen.getByText('6/120')).toBeVisible();
  });

  test('an empty clip is reported and not uploaded', async () => {
    const { api, recorder } = await renderAudioForm();
    recorder.getStatus.mockReturnValue({ durationSec: 0, levelDb: -160 });
    await fillField('What the note says', 'Lunch');

    await pressButton('Record again');
    await pressButton('Stop recording');

    expect(await screen.findByText(/^Nothing was recorded/)).toBeVisible();
    expect(api.listRequestBodies(UPLOAD_ROUTE)).toEqual([]);
    expect(screen.getByDisplayValue('Lunch')).toBeVisible();
  });

  test('recording stops by itself at 60 seconds', async () => {
    const { recorder } = await renderAudioForm();
    await pressButton('Record again');

    recorder.getStatus.mockReturnValue({ durationSec: 60, levelDb: -20 });

    await screen.findByRole('button', { name: 'Play recording' });
    expect(recorder.stopRecording).toHaveBeenCalledTimes(1);
  });

  test('recording stops when another screen covers the form', async () => {
    const { recorder } = await renderAudioForm();
    await pressButton('Record again');

    await act(async () => navigationRef.navigate('Reminders', { phoneId: PHONE_ID }));

    await waitFor(() => expect(recorder.stopRecording).toHaveBeenCalled());
  });

  test('the form cannot be saved while recording', async () => {
    await renderAudioForm();

    await pressButton('Record again');

    expect(screen.getByRole('button', { name: 'Save reminder' })).toBeDisabled();
  });

  test.each([/Note only/, /Read aloud/])('%s cannot be chosen while recording', async (name) => {
    await renderAudioForm();

    await pressButton('Record again');

    expect(screen.getByRole('radio', { name })).toBeDisabled();
  });

  test('a clip whose upload finishes while Read aloud is chosen is kept', async () => {
    const { api } = await renderAudioForm();
    let finishUpload!: (clip: MediaResponse) => void;
    const response = new Promise<MediaResponse>((resolve) => (finishUpload = resolve));
    api.handleRoute(UPLOAD_ROUTE, () => response);
    await pressButton('Record again');
    await pressButton('Stop recording');

    await selectOption('Read aloud');
    await act(async () => finishUpload(UPLOADED_CLIP));
    await selectOption('Your voice');

    expect(await screen.findByText('0:06')).toBeVisible();
  });

  test('a failed upload is retried without recording again', async () => {
    const { api, reminder } = await renderAudioForm();
    api.failRoute(UPLOAD_ROUTE, 429, { code: 'rateLimited' });
    await pressButton('Record again');
    await pressButton('Stop recording');
    await screen.findByText("The upload didn't work");
    api.handleRoute(UPLOAD_ROUTE, () => UPLOADED_CLIP);

    await pressButton('Retry');
    await screen.findByText('0:06');
    await pressButton('Save reminder');

    await waitFor(() => expect(reminder.audioUrl).toBe(UPLOADED_CLIP.url));
  });

  test('a refused microphone permission shows its banner', async () => {
    const { services, recorder } = await renderAudioForm();
    services.permissions.getStatus.mockResolvedValue('denied');
    services.permissions.requestPermission.mockResolvedValue('denied');

    await pressButton('Record again');

    expect(await screen.findByText('No microphone access')).toBeVisible();
    expect(recorder.startRecording).not.toHaveBeenCalled();
  });

  test('a stored clip is played with the bearer header', async () => {
    const { services } = await renderAudioForm();

    await pressButton('Play recording');

    const source = services.audio.playClip.mock.lastCall?.[0];
    expect(source?.uri).toBe('https://api.test/media/stored');
    expect(source?.headers.Authorization).toMatch(/^Bearer .+-token$/);
  });

  test('playback stops when the form closes', async () => {
    const { services } = await renderAudioForm();
    await pressButton('Play recording');

    await act(async () => navigationRef.goBack());

    expect(services.audio.stopPlayback).toHaveBeenCalledTimes(1);
  });

  test('Hear it speaks the text as typed', async () => {
    const { services } = await renderAudioForm({ audioSource: 'speech', audioUrl: null });
    await fillField('What the note says', 'Lunch is ready');

    await pressButton('Hear it');

    expect(services.speech.speakText).toHaveBeenCalledWith(
      'Lunch is ready',
      'en-US',
      expect.anything(),
    );
  });

  test('choosing Read aloud resolves a missing recording', async () => {
    const { api, reminder } = await renderAudioForm({ audioUrl: null });
    api.failRoute(UPDATE_ROUTE, 422, {
      code: 'audioRequired',
      fields: { audioUrl: 'audioRequired' },
    });
    await pressButton('Save reminder');
    await screen.findByText('Record a message, or choose Read aloud');
    serveReminders(api, [reminder]);

    await selectOption('Read aloud');
    await pressButton('Save reminder');

    await waitFor(() => expect(reminder.audioSource).toBe('speech'));
  });

  test('a new date switches an expired one-off reminder on', async () => {
    const { reminder } = await renderAudioForm({
      repeat: 'none',
      date: '2026-01-05',
      active: false,
    });
    await pressButton(/^Date/);

    await act(async () =>
      fireEvent.changeText(screen.getByDisplayValue('2026-01-05'), '2099-01-05'),
    );
    await pressButton('Save reminder');

    await waitFor(() => expect(reminder).toMatchObject({ date: '2099-01-05', active: true }));
  });

  test('a conflict keeps the chosen weekdays', async () => {
    const { reminder } = await renderAudioForm({ repeat: 'weekdays', weekdays: [1, 3] });
    await act(async () => fireEvent.press(screen.getByRole('checkbox', { name: 'Wednesday' })));
    Object.assign(reminder, { version: 2, text: 'Lunch' });

    await pressButton('Save reminder');
    await screen.findByDisplayValue('Lunch');
    await pressButton('Save reminder');

    await waitFor(() => expect(reminder).toMatchObject({ version: 3, weekdays: [1] }));
  });
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';

import type { SettingsResponse } from '@/api/types';
import { createTestApp, fillField, pressButton } from '@test/createTestApp';
import {
  buildEmergencyCaregiver,
  buildEmergencyConfig,
  serveEmergencyConfig,
} from '@test/resources/emergency';
import { buildPhone, PHONE_ID, servePhones } from '@test/resources/phones';
import { buildSettings, serveSettings, SUSPENSION_DEADLINE } from '@test/resources/settings';

async function renderSettings(
  overrides: Partial<SettingsResponse> = {},
  emergencyConfig = buildEmergencyConfig(),
) {
  const app = createTestApp();
  const settings = buildSettings(overrides);
  serveSettings(app.api, settings);
  serveEmergencyConfig(app.api, emergencyConfig);
  await app.renderScreen('Settings', { phoneId: PHONE_ID });
  await screen.findByText('Tremor mode');
  return { ...app, settings };
}

async function pressSwitch(name: RegExp) {
  const control = await screen.findByRole('switch', { name });
  await act(async () => fireEvent.press(control));
}

describe('rows', () => {
  test('a search without results says so', async () => {
    await renderSettings();

    await fillField('Search settings', 'zebra');

    expect(screen.getByText('No settings found')).toBeOnTheScreen();
  });

  test('only the row of a pending field shows "Pending on phone"', async () => {
    await renderSettings({ syncStatus: 'pending', pendingFields: ['quietEnd'] });

    expect(screen.getByRole('button', { name: /Quiet hours/ })).toContainElement(
      screen.getByText('Pending on phone'),
    );
  });

  test('a failed sync can be retried', async () => {
    const { api } = await renderSettings({ syncStatus: 'failed', pendingFields: ['speaker'] });

    await pressButton('Retry');

    await waitFor(() =>
      expect(api.listRequestBodies('POST /phones/:phoneId/sync-retry')).toHaveLength(1),
    );
  });

  test('switching a feature off keeps the other features that are off', async () => {
    const { settings } = await renderSettings({ featuresOff: ['clock'] });

    await pressSwitch(/Dial pad/);

    await waitFor(() => expect(settings.featuresOff).toEqual(['clock', 'dialPad']));
  });

  test('a switch that cannot reach the server reverts and is disabled', async () => {
    const { api } = await renderSettings();
    api.isReachable = false;

    await pressSwitch(/Dark mode/);

    expect(
      await screen.findByRole('switch', { name: /Dark mode/, checked: false, disabled: true }),
    ).toBeOnTheScreen();
  });

  test('the low-battery text warns when no caregiver has the SMS channel', async () => {
    const caregivers = [buildEmergencyCaregiver({ channels: ['email'] })];

    await renderSettings({ lowBatterySms: true }, buildEmergencyConfig({ caregivers }));

    expect(await screen.findByText('No caregiver can get texts yet')).toBeOnTheScreen();
  });

  test('a suggested message for held calls can be saved', async () => {
    const { settings } = await renderSettings();
    await pressButton(/Message for held calls/);

    await pressButton(/Everyone is asleep/);
    await pressButton('Save');

    await waitFor(() => expect(settings.rejectedCallMessage).toMatch(/^Everyone is asleep/));
  });
});

describe('sheets', () => {
  test('ring volume 0 shows a warning', async () => {
    await renderSettings({ ringVolume: 1 });
    await pressButton(/Ring volume/);

    await pressButton('Decrease: Volume');

    expect(screen.getByText("The phone won't ring")).toBeOnTheScreen();
  });

  test("saving again after a conflict keeps the other caregiver's change", async () => {
    const { settings } = await renderSettings();
    await pressButton(/Ring volume/);
    await pressButton('Increase: Volume');
    Object.assign(settings, { version: 2, darkMode: true });
    await pressButton('Save');
    await screen.findByText('Changed by another caregiver');

    await pressButton('Save');

    await waitFor(() => expect(settings).toMatchObject({ ringVolume: 8, darkMode: true }));
  });

  test('the repeat limit and its window are saved together', async () => {
    const { settings } = await renderSettings({ repeatLimit: 3 });
    await pressButton(/Repeat-call limit/);

    await pressButton('Decrease: Calls allowed');
    await act(async () => fireEvent.press(screen.getByRole('radio', { name: '1 hour' })));
    await pressButton('Save');

    await waitFor(() => expect(settings).toMatchObject({ repeatLimit: 2, repeatWindowMin: 60 }));
  });

  test('declining to discard keeps the unsaved value', async () => {
    const { services } = await renderSettings();
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await pressButton(/Ring volume/);
    await pressButton('Increase: Volume');

    await pressButton('Close');

    expect(screen.getByText('8 of 10')).toBeOnTheScreen();
  });

  test('a ringtone plays without being selected', async () => {
    await renderSettings();
    await pressButton(/Ringtone/);

    await pressButton('Play Marimba');

    expect(jest.mocked(useAudioPlayer)().play).toHaveBeenCalled();
    expect(screen.getByRole('radio', { name: /Classic/ })).toBeChecked();
  });

  test('ringtones are audible with the silent switch on', async () => {
    await renderSettings();

    await pressButton(/Ringtone/);

    expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true });
  });
});

describe('screening suspension', () => {
  async function renderDashboard(phoneOverrides: Parameters<typeof buildPhone>[0]) {
    const app = createTestApp();
    servePhones(app.api, [buildPhone(phoneOverrides)]);
    serveSettings(app.api, buildSettings());
    await app.renderScreen('Dashboard', { phoneId: PHONE_ID });
    return app;
  }

  test('the row shows the deadline once screening is suspended', async () => {
    await renderSettings();

    await pressSwitch(/Let all calls through/);

    expect(await screen.findByText(/Until 5:41\sPM/)).toBeOnTheScreen();
  });

  test('the dashboard notice resumes screening', async () => {
    const { api } = await renderDashboard({ screeningSuspendedUntil: SUSPENSION_DEADLINE });

    await pressButton('Stop now');

    await waitFor(() =>
      expect(api.listRequestBodies('DELETE /phones/:phoneId/screening-suspension')).toHaveLength(1),
    );
  });

  test('the emergency call-back notice disappears at its deadline', async () => {
    const deadline = Date.now() + 60_000;
    await renderDashboard({ emergencyCallbackUntil: new Date(deadline).toISOString() });
    const notice = await screen.findByText('Emergency services can call back');

    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(deadline);

    await waitFor(() => expect(notice).not.toBeOnTheScreen()).finally(() => nowSpy.mockRestore());
  });
});

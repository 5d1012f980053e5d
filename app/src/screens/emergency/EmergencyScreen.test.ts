import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { EmergencyResponse } from '@/api/types';
import { createTestApp, pressButton } from '@test/createTestApp';
import { ACCOUNT_ID } from '@test/resources/account';
import { buildEmergencyConfig, DANIEL_ID, serveEmergencyConfig } from '@test/resources/emergency';
import { PHONE_ID } from '@test/resources/phones';

async function renderEmergency(overrides: Partial<EmergencyResponse> = {}) {
  const app = createTestApp();
  const config = buildEmergencyConfig(overrides);
  serveEmergencyConfig(app.api, config);
  await app.renderScreen('Emergency', { phoneId: PHONE_ID });
  await screen.findByText('What will happen');

  async function saveAsOtherCaregiver(changes: Partial<EmergencyResponse>) {
    Object.assign(config, changes, { version: config.version + 1, syncStatus: 'pending' });
    await app.socket.replayEvents([
      'command',
      {
        id: 'command-1',
        phoneId: PHONE_ID,
        kind: 'syncSettings',
        status: 'queued',
        createdAt: new Date().toISOString(),
      },
    ]);
    await screen.findByText('Pending on phone');
  }
  return { config, saveAsOtherCaregiver };
}

async function pressControl(role: 'radio' | 'switch', name: RegExp) {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

test('the summary follows an unsaved choice', async () => {
  await renderEmergency();

  await pressControl('radio', /Emergency subscription/);

  expect(screen.getByText(/The subscription isn't active/)).toBeOnTheScreen();
});

test('the last recipient cannot be switched off', async () => {
  await renderEmergency({ notifyAccountIds: [ACCOUNT_ID] });

  await pressControl('switch', /Maya/);

  expect(screen.getByRole('switch', { name: /Maya/ })).toBeChecked();
  expect(screen.getByText('At least one caregiver must be told')).toBeOnTheScreen();
});

test('a failed sync offers Retry', async () => {
  await renderEmergency({ syncStatus: 'failed' });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a second edit saves without a conflict', async () => {
  const { config } = await renderEmergency();
  await pressControl('radio', /Confirm before dialling/);
  await pressButton('Save changes');
  await screen.findByText('Pending on phone');

  await pressButton('Increase: Always put through');
  await pressButton('Save changes');

  await waitFor(() => expect(config).toMatchObject({ mode: 'confirm', maxRepeatPerHour: 4 }));
});

test("an untouched form shows another caregiver's change", async () => {
  const { saveAsOtherCaregiver } = await renderEmergency();

  await saveAsOtherCaregiver({ mode: 'confirm' });

  expect(
    await screen.findByRole('radio', { name: /Confirm before dialling/, checked: true }),
  ).toBeOnTheScreen();
});

test('a conflict shows the stored choices', async () => {
  const { saveAsOtherCaregiver } = await renderEmergency();
  await pressControl('radio', /Confirm before dialling/);
  await saveAsOtherCaregiver({ mode: 'caregiversFirst' });

  await pressButton('Save changes');

  expect(await screen.findByText('Changed by another caregiver')).toBeOnTheScreen();
  expect(await screen.findByText(/Call caregivers first · Maya and Daniel/)).toBeOnTheScreen();
});

test('saving again after a conflict keeps a recipient who was added meanwhile', async () => {
  const { config, saveAsOtherCaregiver } = await renderEmergency({
    notifyAccountIds: [ACCOUNT_ID],
  });
  await pressControl('radio', /Confirm before dialling/);
  await saveAsOtherCaregiver({ notifyAccountIds: [DANIEL_ID, ACCOUNT_ID] });
  await pressButton('Save changes');
  await screen.findByText('Changed by another caregiver');

  await pressButton('Save changes');

  await waitFor(() =>
    expect(config).toMatchObject({ mode: 'confirm', notifyAccountIds: [DANIEL_ID, ACCOUNT_ID] }),
  );
});

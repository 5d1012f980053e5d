import { fireEvent, screen } from '@testing-library/react-native';

import type { ChannelsResponse } from '@/api/types';
import { createTestApp, fillField, pressButton } from '@test/createTestApp';
import { serveChannels } from '@test/resources/alerts';

async function renderChannels(overrides?: Partial<ChannelsResponse>) {
  const app = createTestApp();
  serveChannels(app.api, overrides);
  await app.renderScreen('AlertChannels');
  return app;
}

async function saveChanges() {
  await pressButton('Save changes');
  await screen.findByText('Your changes are saved');
}

test('a channel that the server has off is shown as not available', async () => {
  await renderChannels({ sms: 'off' });

  expect(await screen.findByText(/^Not available · .* doesn't send texts$/)).toBeVisible();
});

test("a device without a push token is not set up, though the account's other device is", async () => {
  await renderChannels({ push: 'ready' });

  expect(await screen.findByText("Not set up · This phone can't receive them yet")).toBeVisible();
});

test('notifications are shown as off when their permission is refused', async () => {
  const { api, services, renderScreen } = createTestApp();
  serveChannels(api);
  services.permissions.getStatus.mockResolvedValue('denied');

  await renderScreen('AlertChannels');

  expect(await screen.findByText('Off · Not allowed on this phone')).toBeVisible();
});

test("the number is saved with the caregiver's region", async () => {
  const { api } = await renderChannels();
  await fillField('Your mobile number', '202 555 0199');

  await saveChanges();

  expect(api.listRequestBodies('PUT /account')).toMatchObject([
    { phoneNumber: '202 555 0199', regionCode: 'US' },
  ]);
});

test('an empty field removes the number', async () => {
  const { api } = await renderChannels();
  await fillField('Your mobile number', ' ');

  await saveChanges();

  expect(api.listRequestBodies('PUT /account')).toMatchObject([{ phoneNumber: null }]);
});

test('a refused number shows its cause', async () => {
  const { api } = await renderChannels();
  api.failRoute('PUT /account', 422, {
    code: 'invalidInput',
    fields: { phoneNumber: 'numberMissingAreaCode' },
  });
  await fillField('Your mobile number', '555 0199');

  await pressButton('Save changes');

  expect(await screen.findByText('Add the area code')).toBeVisible();
});

test('the e-mail switch saves emailAlertsEnabled', async () => {
  const { api } = await renderChannels();
  fireEvent.press(await screen.findByRole('switch'));

  await saveChanges();

  expect(api.listRequestBodies('PUT /account')).toMatchObject([{ emailAlertsEnabled: false }]);
});

test('a test alert cannot be sent while the number is unsaved', async () => {
  await renderChannels();

  await fillField('Your mobile number', '202 555 0199');

  expect(screen.getByRole('button', { name: 'Send a test alert' })).toBeDisabled();
});

test('"Send a test alert" requests one', async () => {
  const { api } = await renderChannels();

  await pressButton('Send a test alert');

  await screen.findByText('A test alert is on its way');
  expect(api.listRequestBodies('POST /account/test-alert')).toHaveLength(1);
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import type { MembershipEvent } from '@/api/types';
import { createTestApp, pressButton } from '@test/createTestApp';
import { ACCOUNT_ID } from '@test/resources/account';
import { buildPhone, PHONE_ID, servePhones } from '@test/resources/phones';

const OTHER_PHONE = buildPhone({ id: 'phone-walter', seniorName: 'Walter' });
const REMOVAL_EVENT: MembershipEvent = {
  phoneId: PHONE_ID,
  accountId: ACCOUNT_ID,
  role: 'owner',
  status: 'removed',
};

async function renderPhones(phones = [buildPhone()]) {
  const app = createTestApp();
  servePhones(app.api, phones);
  await app.renderApp();
  await screen.findByText('Rose');
  return { ...app, notifications: app.services.notifications };
}

test('signing out unregisters the device', async () => {
  const { services, renderScreen } = createTestApp();
  await renderScreen('Tabs', { screen: 'Account' });

  await pressButton('Sign out');

  await screen.findByText('Welcome back');
  expect(services.notifications.unregisterDevice).toHaveBeenCalledTimes(1);
});

test('a 401 at launch unregisters the device', async () => {
  const { api, services, renderApp } = createTestApp();
  api.failRoute('GET /phones', 401, { code: 'unauthenticated' });

  await renderApp();

  await screen.findByText('Welcome back');
  expect(services.notifications.unregisterDevice).toHaveBeenCalled();
});

test('closing the app keeps the device registered', async () => {
  const { notifications } = await renderPhones();

  screen.unmount();

  expect(notifications.unregisterDevice).not.toHaveBeenCalled();
});

test("removal from one of two phones dismisses only that phone's notifications", async () => {
  const { api, socket, notifications } = await renderPhones([buildPhone(), OTHER_PHONE]);
  servePhones(api, [OTHER_PHONE]);

  await socket.replayEvents(['membership', REMOVAL_EVENT]);

  await waitFor(() =>
    expect(notifications.dismissPhoneNotifications.mock.calls).toEqual([[PHONE_ID]]),
  );
  expect(notifications.dismissAllNotifications).not.toHaveBeenCalled();
});

test('removal from the last phone dismisses every notification', async () => {
  const { api, socket, notifications } = await renderPhones();
  servePhones(api, []);

  await socket.replayEvents(['membership', REMOVAL_EVENT]);

  await waitFor(() => expect(notifications.dismissAllNotifications).toHaveBeenCalled());
});

test('a removal while the app was closed dismisses the notifications at launch', async () => {
  const { api, notifications, renderApp } = await renderPhones([buildPhone(), OTHER_PHONE]);
  await waitFor(async () => expect(await AsyncStorage.getItem('queryCache')).toContain(PHONE_ID));
  screen.unmount();
  servePhones(api, [OTHER_PHONE]);

  await renderApp();

  await waitFor(() =>
    expect(notifications.dismissPhoneNotifications).toHaveBeenCalledWith(PHONE_ID),
  );
});

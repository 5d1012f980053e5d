import { fireEvent, screen } from '@testing-library/react-native';

import type { CallResponse } from '@/api/types';
import { navigationRef } from '@/navigation/navigationRef';
import type { Dialogs } from '@/services/dialogs';
import { createTestApp, pressButton } from '@test/createTestApp';
import { buildCall, serveCalls } from '@test/resources/callHistory';
import { buildContact, serveContacts } from '@test/resources/contacts';
import { PHONE_ID } from '@test/resources/phones';

const HELD_CONTACT_CALL = buildCall({
  contactId: 'contact-leo',
  name: 'Leo',
  outcome: 'quiet',
  screeningReason: 'quietHours',
});

async function renderCallHistory(calls: CallResponse[]) {
  const app = createTestApp();
  serveCalls(app.api, calls);
  serveContacts(app.api, [buildContact()]);
  app.api.handleRoute('GET /phones/:phoneId/listed-numbers', () => ({ items: [] }));
  app.api.handleRoute('POST /phones/:phoneId/listed-numbers', () => ({}));
  await app.renderScreen('CallHistory', { phoneId: PHONE_ID });
  return app;
}

test('a phone without calls shows the empty state', async () => {
  await renderCallHistory([]);

  expect(await screen.findByText('No calls yet')).toBeVisible();
});

test("a call is listed under the senior's day", async () => {
  await renderCallHistory([buildCall({ startedAt: '2020-03-02T23:30:00-10:00' })]);

  expect(await screen.findByText('March 2, 2020')).toBeVisible();
});

test('a call event adds a call in progress', async () => {
  const calls: CallResponse[] = [];
  const { socket } = await renderCallHistory(calls);
  await screen.findByText('No calls yet');
  const call = buildCall({ outcome: null, startedAt: new Date().toISOString() });
  calls.push(call);

  await socket.replayEvents(['call', call]);

  expect(await screen.findByRole('button', { name: /In progress/ })).toBeVisible();
});

test('a filter hides the other outcomes', async () => {
  await renderCallHistory([buildCall({ outcome: 'answered' })]);

  fireEvent.press(await screen.findByRole('radio', { name: 'Missed' }));

  expect(await screen.findByText('No calls like that')).toBeVisible();
});

test('the end of the list loads the next page', async () => {
  await renderCallHistory(['Ana', 'Ben', 'Cy', 'Dee'].map((name) => buildCall({ name })));

  fireEvent(await screen.findByText('Cy'), 'endReached');

  expect(await screen.findByText('Dee')).toBeVisible();
});

test('allowing an unknown caller adds the number to the allowlist', async () => {
  const { api } = await renderCallHistory([
    buildCall({ outcome: 'blocked', screeningReason: 'unknownCaller' }),
  ]);
  await pressButton(/555-0148/);

  await pressButton(/Always allow/);

  await screen.findByText('(202) 555-0148 is now allowed');
  expect(api.listRequestBodies('POST /phones/:phoneId/listed-numbers')).toEqual([
    { number: '+12025550148', listType: 'allowlist', fromCallRecord: true },
  ]);
});

test('allowing a contact sets screeningExempt', async () => {
  const { api } = await renderCallHistory([HELD_CONTACT_CALL]);
  await pressButton(/Leo/);

  await pressButton(/Always allow Leo/);

  await screen.findByText('Leo is now allowed');
  expect(api.listRequestBodies('PUT /phones/:phoneId/contacts/:contactId')).toMatchObject([
    { name: 'Leo', screeningExempt: true, version: 1 },
  ]);
});

test('a contact is not blocked without confirmation', async () => {
  const { api, services } = await renderCallHistory([HELD_CONTACT_CALL]);
  jest.mocked<Dialogs>(services.dialogs).requestConfirmation.mockResolvedValue(false);
  await pressButton(/Leo/);

  await pressButton(/Block Leo/);

  expect(api.listRequestBodies('PUT /phones/:phoneId/contacts/:contactId')).toEqual([]);
});

test('"Add as contact" opens the form with the number', async () => {
  await renderCallHistory([buildCall()]);
  await pressButton(/555-0148/);

  await pressButton(/Add as contact/);

  expect(await screen.findByDisplayValue('+12025550148')).toBeVisible();
});

test('"Open the setting" opens the setting that held the call', async () => {
  await renderCallHistory([HELD_CONTACT_CALL]);
  await pressButton(/Leo/);

  await pressButton(/Open the setting/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Settings',
    params: { field: 'quietStart' },
  });
});

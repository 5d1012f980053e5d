import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestApp, fillField, pressButton } from '@test/createTestApp';
import { buildPhone, PHONE_ID, servePhones } from '@test/resources/phones';

async function renderPhoneDetails() {
  const app = createTestApp();
  const storedPhone = buildPhone();
  servePhones(app.api, [storedPhone]);
  await app.renderScreen('PhoneDetails', { phoneId: PHONE_ID });
  await screen.findByLabelText('Their name');
  return { ...app, storedPhone };
}

async function selectTimeZone(city: RegExp) {
  await pressButton(/^Time zone/);
  const option = await screen.findByRole('radio', { name: city });
  await act(async () => fireEvent.press(option));
  await screen.findByLabelText('Their name');
}

test('a zone in another country warns that the emergency numbers change', async () => {
  const { services } = await renderPhoneDetails();

  await selectTimeZone(/^Lisbon/);

  const confirmation = services.dialogs.requestConfirmation.mock.lastCall?.[0];
  expect(confirmation?.message).toMatch(/Portugal.*emergency numbers/);
});

test('an unsaved name survives a time zone change and saves without a conflict', async () => {
  const { storedPhone } = await renderPhoneDetails();
  await fillField('Their name', 'Rosa');

  await selectTimeZone(/^Lisbon/);
  await pressButton('Save changes');

  await screen.findByText('Phone details saved');
  expect(storedPhone).toMatchObject({
    seniorName: 'Rosa',
    timeZone: 'Europe/Lisbon',
    regionCode: 'PT',
  });
});

test("another caregiver's edit is reported once, and a second save succeeds", async () => {
  const { socket, storedPhone } = await renderPhoneDetails();
  await fillField('Their name', 'Rosa');
  Object.assign(storedPhone, { seniorName: 'Mum', version: 2 });
  await socket.replayEvents(['change', { phoneId: PHONE_ID, resource: 'phone' }]);

  await pressButton('Save changes');
  await screen.findByText('Changed by another caregiver');
  await pressButton('Save changes');

  await screen.findByText('Phone details saved');
  expect(storedPhone.seniorName).toBe('Rosa');
});

test("the form shows a replacement device's number", async () => {
  const { api, storedPhone } = await renderPhoneDetails();
  api.handleRoute('POST /phones/:phoneId/replace', () =>
    Object.assign(storedPhone, { version: 2, formattedNumber: '(202) 555-0199' }),
  );
  await pressButton(/^Replace phone/);

  await fillField('Pairing code', 'K7PM4XQ2');
  await pressButton('Switch to the new phone');

  expect(await screen.findByDisplayValue('(202) 555-0199')).toBeVisible();
});

test('removing the phone returns to Phones without asking about unsaved edits', async () => {
  const { services } = await renderPhoneDetails();
  await fillField('Their name', 'Rosa');

  await pressButton(/^Remove phone/);

  expect(await screen.findByText('No phones yet')).toBeVisible();
  expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
});

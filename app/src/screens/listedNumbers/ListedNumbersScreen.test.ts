import { screen } from '@testing-library/react-native';

import type { ListedNumberResponse } from '@/api/types';
import { createTestApp, fillField, pressButton } from '@test/createTestApp';
import { buildListedNumber, serveListedNumbers } from '@test/resources/listedNumbers';
import { PHONE_ID } from '@test/resources/phones';

async function renderListedNumbers(items: ListedNumberResponse[]) {
  const app = createTestApp();
  serveListedNumbers(app.api, items);
  await app.renderScreen('ListedNumbers', { phoneId: PHONE_ID });
  return app;
}

test('the allowlist leaves out blocked numbers', async () => {
  await renderListedNumbers([buildListedNumber({ listType: 'blocklist' })]);

  expect(await screen.findByText('No allowed numbers')).toBeOnTheScreen();
});

test('a new number appears in the list as pending', async () => {
  await renderListedNumbers([]);
  await pressButton('Allow a number');

  await fillField('Phone number', '202 555 0199');
  await pressButton('Allow this number');

  expect(await screen.findByText('202 555 0199')).toBeOnTheScreen();
  expect(screen.getByText('Pending on phone')).toBeOnTheScreen();
});

test('a refused number shows its cause', async () => {
  const { api } = await renderListedNumbers([]);
  api.failRoute('POST /phones/:phoneId/listed-numbers', 422, {
    code: 'numberIsEmergency',
    fields: { number: 'numberIsEmergency' },
  });
  await pressButton('Allow a number');

  await fillField('Phone number', '911');
  await pressButton('Allow this number');

  expect(await screen.findByText(/That's an emergency number/)).toBeOnTheScreen();
});

test('a number is removed after a confirmation', async () => {
  const { services } = await renderListedNumbers([buildListedNumber()]);

  await pressButton('Remove Clinic');

  expect(await screen.findByText('No allowed numbers')).toBeOnTheScreen();
  expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
});

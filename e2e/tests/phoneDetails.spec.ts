import { createContact } from '@/api/generated/contacts';
import { getDeviceConfig } from '@/api/generated/device-config';
import { getPhone } from '@/api/generated/phones';

import { createDevice } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getField, getVisibleText, openDashboard, pressButton } from '../support/navigation';

test('Replace phone keeps the contacts and refuses the old device', async ({
  owner,
  phone,
  openApp,
}) => {
  await createContact(phone.id, { name: 'Ana', number: '+12025550143' }, owner.requestOptions);
  const { device: newDevice, pairingCode } = await createDevice();
  const page = await openApp(owner);
  await openDashboard(page, 'Phone details');
  await pressButton(page, 'Replace phone');

  await getField(page, 'Pairing code').fill(pairingCode);
  await pressButton(page, 'Switch to the new phone');

  await expect(getVisibleText(page, "Rose's new phone is paired")).toBeVisible();
  expect(await getDeviceConfig(newDevice.requestOptions)).toMatchObject({
    contacts: [{ name: 'Ana' }],
  });
  await expect(getDeviceConfig(phone.device.requestOptions)).rejects.toMatchObject({ status: 401 });
});

test('an unsaved name survives a move to another country', async ({ owner, phone, openApp }) => {
  const page = await openApp(owner);
  await openDashboard(page, 'Phone details');
  await getField(page, 'Their name').fill('Rosa');

  await pressButton(page, 'Time zone');
  await page.getByRole('searchbox').fill('portugal');
  await page.getByRole('radio', { name: /^Lisbon/ }).click();
  await pressButton(page.getByRole('dialog'), 'Change');
  await pressButton(page, 'Save changes');

  await expect(page.getByRole('heading', { name: 'Rosa', exact: true })).toBeVisible();
  expect(await getPhone(phone.id, owner.requestOptions)).toMatchObject({
    timeZone: 'Europe/Lisbon',
    regionCode: 'PT',
    number: '+12025550100',
  });
});

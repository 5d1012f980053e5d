import type { Page } from '@playwright/test';

import { listPhones } from '@/api/generated/phones';

import { backdateDevice, createDevice } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getField, getVisibleText, goBack, pressButton } from '../support/navigation';

async function submitPairingForm(page: Page, code: string) {
  await pressButton(page, 'Pair a phone');
  await getField(page, 'Pairing code').fill(code);
  await getField(page, 'Their name').fill('Rose');
  await pressButton(page, 'Pair phone');
}

test('acceptance 1: a valid code adds the phone, with the caregiver as owner', async ({
  owner,
  openApp,
}) => {
  const { pairingCode } = await createDevice();
  const page = await openApp(owner);
  await expect(getVisibleText(page, 'No phones yet')).toBeVisible();

  await submitPairingForm(page, pairingCode);

  await expect(getVisibleText(page, "You're an owner")).toBeVisible();
  await goBack(page);
  await expect(page.getByRole('button', { name: /^Rose/ })).toBeVisible();
});

test('acceptance 2: an expired code is refused and adds no phone', async ({ owner, openApp }) => {
  const { device, pairingCode } = await createDevice();
  await backdateDevice(device, 16);
  const page = await openApp(owner);

  await submitPairingForm(page, pairingCode);

  await expect(getVisibleText(page, 'Code invalid or expired')).toBeVisible();
  expect((await listPhones(owner.requestOptions)).items).toEqual([]);
});

test('a code pasted in lower case with a dash pairs the phone', async ({ owner, openApp }) => {
  const { pairingCode } = await createDevice();
  const page = await openApp(owner);

  await submitPairingForm(
    page,
    ` ${pairingCode.slice(0, 4)}-${pairingCode.slice(4)} `.toLowerCase(),
  );

  await expect(page.getByRole('heading', { name: 'Rose' })).toBeVisible();
});

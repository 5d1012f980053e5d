import { getSettings, updateSettings } from '@/api/generated/settings';

import type { TestAccount } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getVisibleText, openDashboard, pressButton } from '../support/navigation';

async function saveRingVolume(
  { requestOptions }: TestAccount,
  phoneId: string,
  ringVolume: number,
) {
  const settings = await getSettings(phoneId, requestOptions);
  await updateSettings(phoneId, { ...settings, ringVolume }, requestOptions);
}

test('Undo restores the previous value of a setting', async ({ owner, phone, openApp }) => {
  await saveRingVolume(owner, phone.id, 3);
  const page = await openApp(owner);
  await openDashboard(page, 'Recent changes');

  await pressButton(page, 'Undo: Maya changed ring volume from 7 to 3');

  await expect(getVisibleText(page, 'Maya changed ring volume from 3 to 7')).toBeVisible();
  expect(await getSettings(phone.id, owner.requestOptions)).toMatchObject({ ringVolume: 7 });
});

test('Undo is withdrawn once the setting is changed again', async ({ owner, phone, openApp }) => {
  await saveRingVolume(owner, phone.id, 3);
  const page = await openApp(owner);
  await openDashboard(page, 'Recent changes');
  const undoButton = page.getByRole('button', { name: /^Undo.*from 7 to 3/ });
  await expect(undoButton).toBeVisible();

  await saveRingVolume(owner, phone.id, 9);

  await expect(undoButton).toBeHidden();
});

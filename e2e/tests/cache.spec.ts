import { populatePhone, restartWithCachedScreens, SCREEN_CONTENTS } from '../support/cachedScreens';
import { expect, test } from '../support/fixtures';
import { getVisibleText, goBack, pressButton } from '../support/navigation';

test('after a restart, every visited screen opens without waiting for a response', async ({
  owner,
  phone,
  openApp,
}) => {
  await populatePhone(owner, phone, { contactCount: 1, reminderCount: 1, callCount: 1 });
  const page = await openApp(owner);

  await restartWithCachedScreens(page);

  for (const { tileName, text } of SCREEN_CONTENTS) {
    await pressButton(page, tileName);
    await expect(getVisibleText(page, text).first(), tileName).toBeVisible();
    await goBack(page);
  }
});

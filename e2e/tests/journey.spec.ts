import { createEmailAddress, readEmailCode } from '../support/api';
import { expect, test } from '../support/fixtures';
import { choosePhoto, getField, getVisibleText, pressButton } from '../support/navigation';
import { getPairingCode, getPhoneButton } from '../support/simulator';

test('a new caregiver registers, pairs a phone and adds a contact with a photo', async ({
  openPage,
}) => {
  test.slow();
  const email = createEmailAddress();
  const app = await openPage('/');
  const simulator = await openPage('/?simulator', { viewport: { width: 1280, height: 900 } });

  await test.step('register with the e-mailed code', async () => {
    await pressButton(app, 'Skip');
    await pressButton(app, 'Create an account');
    await getField(app, 'Your name').fill('Maya');
    await getField(app, 'E-mail').fill(email);
    await pressButton(app, 'Send code');
    await expect(getField(app, '6-digit code')).toBeVisible();
    await getField(app, '6-digit code').fill(await readEmailCode(email));
    await pressButton(app, 'Create account');
    await pressButton(app, 'Continue');
  });

  await test.step('pair the simulated phone', async () => {
    await pressButton(app, 'Pair a phone');
    await getField(app, 'Pairing code').fill(await getPairingCode(simulator).innerText());
    await getField(app, 'Their name').fill('Rose');
    await pressButton(app, 'Pair phone');
    await expect(simulator.getByText("Rose's phone ·")).toBeVisible();
  });

  await test.step('see its battery change live', async () => {
    await expect(getVisibleText(app, '78%')).toBeVisible();
    await simulator.getByRole('radio', { name: '55%' }).click();
    await expect(getVisibleText(app, '55%')).toBeVisible();
  });

  await test.step('add a contact with a photo', async () => {
    await pressButton(app, 'Contacts');
    await pressButton(app, 'Add contact');
    await choosePhoto(app);
    await expect(app.getByRole('button', { name: 'No photo' })).toBeVisible();
    await getField(app, 'Name').fill('Leo');
    await getField(app, 'Phone number').fill('(202) 555-0143');
    await pressButton(app, 'Save contact');
  });

  const photo = getPhoneButton(simulator, 'Leo').locator('img');
  await expect(photo).toBeVisible();
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

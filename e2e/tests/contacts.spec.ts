import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { createContact, listContacts } from '@/api/generated/contacts';
import { listMembers } from '@/api/generated/members';

import { addMember, createEmailAddress, type TestAccount } from '../support/api';
import { expect, test, type TestPhone } from '../support/fixtures';
import {
  choosePhoto,
  getField,
  getVisibleText,
  openDashboard,
  pressButton,
} from '../support/navigation';

async function addContacts(owner: TestAccount, phone: TestPhone, names: string[]) {
  for (const [index, name] of names.entries()) {
    await createContact(phone.id, { name, number: `2025550${143 + index}` }, owner.requestOptions);
  }
  await phone.device.synchronizeState();
}

async function listNames(owner: TestAccount, phone: TestPhone): Promise<string[]> {
  return (await listContacts(phone.id, owner.requestOptions)).items.map(({ name }) => name);
}

async function fillNewContact(page: Page, number = '(202) 555-0143') {
  await openDashboard(page, 'Contacts');
  await pressButton(page, 'Add contact');
  await getField(page, 'Name').fill('Ana Test');
  await getField(page, 'Phone number').fill(number);
}

function getTile(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

async function getTileBounds(page: Page, name: string) {
  const bounds = await getTile(page, name).boundingBox();
  if (!bounds) throw new Error(`tile is not visible: name=${name}`);
  return bounds;
}

async function dragTile(page: Page, name: string, targetName: string) {
  await getTile(page, name).hover();
  const { x, y, width, height } = await getTileBounds(page, targetName);
  await page.mouse.down();
  // A tile grows once it is picked up.
  await expect.poll(async () => (await getTileBounds(page, name)).width).toBeGreaterThan(width + 5);
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 20 });
  await expect.poll(async () => (await getTileBounds(page, targetName)).x).not.toBe(x);
  await page.mouse.up();
}

test('acceptance 3: a new contact with a photo is pending until the phone applies it', async ({
  owner,
  phone,
  openApp,
}) => {
  await phone.device.setCommandMode('hold');
  const page = await openApp(owner);
  await fillNewContact(page);
  await choosePhoto(page);
  await expect(page.getByRole('button', { name: 'No photo' })).toBeVisible();

  await pressButton(page, 'Save contact');
  await expect(getTile(page, 'Ana Test · Pending on phone')).toContainText('Pending on phone');
  await phone.device.setCommandMode('apply');

  await expect(getTile(page, 'Ana Test').locator('img')).toBeVisible();
  await expect(getVisibleText(page, 'Pending on phone')).toHaveCount(0);
});

test('dragging a contact saves the new order', async ({ owner, phone, openApp }) => {
  await addContacts(owner, phone, ['Ana', 'Ben', 'Cleo']);
  await phone.device.setCommandMode('hold');
  const page = await openApp(owner);
  await openDashboard(page, 'Contacts');

  await dragTile(page, 'Ana', 'Ben');

  await expect(getVisibleText(page, 'Pending on phone')).toBeVisible();
  expect(await listNames(owner, phone)).toEqual(['Ben', 'Ana', 'Cleo']);
});

test('a dragged contact moves back when the order is refused', async ({
  owner,
  phone,
  openApp,
}) => {
  await addContacts(owner, phone, ['Ana', 'Ben']);
  const page = await openApp(owner);
  await page.route('**/contact-order', (route) =>
    route.fulfill({ status: 409, json: { code: 'versionConflict' } }),
  );
  await openDashboard(page, 'Contacts');

  await dragTile(page, 'Ana', 'Ben');

  await expect(getVisibleText(page, 'Changed by another caregiver')).toBeVisible();
  await expect
    .poll(async () => (await getTileBounds(page, 'Ben')).x - (await getTileBounds(page, 'Ana')).x)
    .toBeGreaterThan(0);
});

for (const { number, message } of [
  { number: '555-0143', message: 'Add the area code' },
  { number: '\u202d+1 202 555 0143\u202c', message: 'Ben already has this number' },
]) {
  test(`a refused number keeps the form: ${message}`, async ({ owner, phone, openApp }) => {
    await addContacts(owner, phone, ['Ben']);
    const page = await openApp(owner);
    await fillNewContact(page, number);

    await pressButton(page, 'Save contact');

    await expect(getVisibleText(page, message)).toBeVisible();
    await expect(getField(page, 'Name')).toHaveValue('Ana Test');
    await expect(getField(page, 'Phone number')).toHaveValue(number);
  });
}

const portrait = readFileSync('e2e/fixtures/portrait.jpg');

for (const [description, buffer] of Object.entries({
  'a text file named .jpg': Buffer.from('not an image'),
  'a truncated image': portrait.subarray(0, portrait.length / 2),
})) {
  test(`${description} gets a clear message`, async ({ owner, phone: _phone, openApp }) => {
    const page = await openApp(owner);
    await fillNewContact(page);

    await choosePhoto(page, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });

    await expect(getVisibleText(page, "That photo can't be opened")).toBeVisible();
    await expect(getField(page, 'Name')).toHaveValue('Ana Test');
  });
}

test('correcting a refused invite address saves one contact with later edits', async ({
  owner,
  phone,
  openApp,
}) => {
  const email = createEmailAddress();
  const page = await openApp(owner);
  await fillNewContact(page);
  await page.getByRole('switch', { name: 'Allow video' }).click();
  await getField(page, 'Invite e-mail (optional)').fill('ana@');
  await pressButton(page, 'Save contact');
  await expect(getVisibleText(page, 'Enter an e-mail address like')).toBeVisible();

  await getField(page, 'Name').fill('Ana Silva');
  await getField(page, 'Invite e-mail (optional)').fill(email);
  await pressButton(page, 'Save contact');

  await expect(getTile(page, 'Ana Silva · Video')).toBeVisible();
  expect(await listNames(owner, phone)).toEqual(['Ana Silva']);
  expect((await listMembers(phone.id, owner.requestOptions)).items).toContainEqual(
    expect.objectContaining({ inviteEmail: email, role: 'contact', status: 'invited' }),
  );
});

test("turning video off ends the caller's access once confirmed", async ({
  owner,
  phone,
  openApp,
}) => {
  const contact = { name: 'Leo', number: '2025550133', videoAllowed: true };
  const { id: contactId } = await createContact(phone.id, contact, owner.requestOptions);
  await addMember(owner, phone.id, 'Leo', { role: 'contact', contactId });
  const page = await openApp(owner);
  await openDashboard(page, 'Contacts');
  await pressButton(page, 'Leo');
  await expect(getVisibleText(page, 'Invite accepted')).toBeVisible();

  await page.getByRole('switch', { name: 'Allow video' }).click();
  await pressButton(page, 'Save contact');
  await pressButton(page, 'End video calls');

  await expect(getTile(page, 'Leo')).toBeVisible();
  expect((await listMembers(phone.id, owner.requestOptions)).items).toHaveLength(1);
});

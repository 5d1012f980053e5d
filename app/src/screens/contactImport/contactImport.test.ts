import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { createTestApp, pressButton } from '@test/createTestApp';
import { buildContact, serveContacts } from '@test/resources/contacts';
import { PHONE_ID } from '@test/resources/phones';
import { buildAddressBookEntry } from '@test/services/fakeAddressBook';

const CREATE_ROUTE = 'POST /phones/:phoneId/contacts';

function createImportApp(contactCount = 0) {
  const app = createTestApp();
  serveContacts(
    app.api,
    Array.from({ length: contactCount }, (_, index) => buildContact({ id: `contact-${index}` })),
  );
  app.services.addressBook.listEntries.mockResolvedValue([
    buildAddressBookEntry('Ana', '202 555 0143'),
    buildAddressBookEntry('Ben', '202 555 0144'),
    buildAddressBookEntry('Cleo'),
  ]);
  return { ...app, renderImport: () => app.renderScreen('ImportContacts', { phoneId: PHONE_ID }) };
}

function findEntry(name: string) {
  return screen.findByRole('checkbox', { name: new RegExp(name) });
}

async function selectEntry(name: string) {
  const entry = await findEntry(name);
  await act(async () => fireEvent.press(entry));
}

test("only the chosen entry is sent, with the caregiver's region", async () => {
  const { api, renderImport } = createImportApp();
  await renderImport();

  await selectEntry('Ben');
  await pressButton('Add 1 contact');

  await screen.findByText('1 contact added');
  expect(api.listRequestBodies(CREATE_ROUTE)).toMatchObject([
    { name: 'Ben', number: '202 555 0144', regionCode: 'US' },
  ]);
});

test('the selection is limited to the free slots', async () => {
  await createImportApp(23).renderImport();
  await screen.findByText(/^Room for 1 more/);

  await selectEntry('Ana');

  expect(await findEntry('Ben')).toBeDisabled();
});

test('an entry without a number cannot be selected', async () => {
  await createImportApp().renderImport();

  expect(await findEntry('Cleo')).toBeDisabled();
});

describe('a number that is already on the phone', () => {
  const EXISTING_NUMBER = '202 555 0133';

  async function renderEntry(...numbers: string[]) {
    const { services, renderImport } = createImportApp(1);
    services.addressBook.listEntries.mockResolvedValue([
      buildAddressBookEntry('Grandson', ...numbers),
    ]);
    await renderImport();
  }

  test("marks its entry with the contact's name", async () => {
    await renderEntry(EXISTING_NUMBER);

    expect(await findEntry('On the phone as Leo')).toHaveTextContent(/Grandson/);
  });

  test("is the one marked among a selected entry's numbers", async () => {
    await renderEntry('202 555 0199', EXISTING_NUMBER);

    await selectEntry('Grandson');

    const markedOption = await screen.findByRole('radio', { name: /On the phone as Leo/ });
    expect(markedOption).toHaveTextContent(EXISTING_NUMBER, { exact: false });
  });
});

describe('name truncation', () => {
  async function selectLongName() {
    const { services, renderImport } = createImportApp();
    services.addressBook.listEntries.mockResolvedValue([
      buildAddressBookEntry('Maria da Conceição Albuquerque de Vasconcelos', '202 555 0167'),
    ]);
    await renderImport();
    await selectEntry('Maria');
  }

  test('is previewed before the import', async () => {
    await selectLongName();

    expect(
      screen.getByText(/shortened to “Maria da Conceição Albuquerque de Vascon”/),
    ).toBeVisible();
  });

  test('is flagged in the summary', async () => {
    await selectLongName();

    await pressButton('Add 1 contact');

    expect(await screen.findByText('Name shortened')).toBeVisible();
  });

  test('is not flagged for a name within the limit', async () => {
    await createImportApp().renderImport();
    await selectEntry('Ana');

    await pressButton('Add 1 contact');

    await screen.findByText('1 contact added');
    expect(screen.queryByText('Name shortened')).toBeNull();
  });
});

test('an entry whose photo is unreadable is added without it', async () => {
  const { services, renderImport } = createImportApp();
  services.addressBook.getPhotoUri.mockRejectedValue(new Error('unreadable'));
  await renderImport();

  await selectEntry('Ana');
  await pressButton('Add 1 contact');

  expect(await screen.findByText('1 contact added')).toBeVisible();
  expect(screen.getByText("The photo couldn't be copied")).toBeVisible();
});

test('Retry adds the entries that a connection failure left out', async () => {
  const { api, socket, renderImport } = createImportApp();
  api.failRoute(CREATE_ROUTE, 503, { code: 'serviceUnavailable' });
  await renderImport();
  await selectEntry('Ana');
  await selectEntry('Ben');
  await pressButton('Add 2 contacts');
  await screen.findByText('0 of 2 added');
  serveContacts(api, []);
  await socket.setConnected(false);
  await socket.setConnected(true);
  await screen.findByRole('button', { name: 'Retry', disabled: false });

  await pressButton('Retry');

  expect(await screen.findByText('2 contacts added')).toBeVisible();
});

test.each([
  ['numberMissingAreaCode', 1],
  ['numberDuplicate', 0],
] as const)('%s shows %i hints to correct the number', async (code, expectedHintCount) => {
  const { api, renderImport } = createImportApp();
  api.failRoute(CREATE_ROUTE, 422, { code, fields: { number: code } });
  await renderImport();
  await selectEntry('Ana');

  await pressButton('Add 1 contact');

  await screen.findByText('0 of 1 added');
  expect(screen.queryAllByText(/^To correct a number/)).toHaveLength(expectedHintCount);
});

test('leaving with a selection asks first', async () => {
  const { services, renderImport } = createImportApp();
  services.dialogs.requestConfirmation.mockResolvedValue(false);
  await renderImport();
  await selectEntry('Ana');

  await act(async () => navigationRef.goBack());

  expect(await findEntry('Ana')).toBeChecked();
});

test('a failure is reported after the screen has closed', async () => {
  const { api, services, renderImport } = createImportApp();
  let finishPhotoRead!: (uri: null) => void;
  services.addressBook.getPhotoUri.mockReturnValue(
    new Promise((resolve) => (finishPhotoRead = resolve)),
  );
  api.failRoute(CREATE_ROUTE, 503, { code: 'serviceUnavailable' });
  await renderImport();
  await selectEntry('Ana');
  await pressButton('Add 1 contact');

  await act(async () => navigationRef.goBack());
  finishPhotoRead(null);

  expect(await screen.findByText("1 contact couldn't be imported")).toBeOnTheScreen();
});

test('the address book is read only after the permission is granted', async () => {
  const { services, renderImport } = createImportApp();
  services.permissions.getStatus.mockResolvedValue('undetermined');
  await renderImport();
  await screen.findByText('Choose from your address book');
  expect(services.addressBook.listEntries).not.toHaveBeenCalled();

  await pressButton('Continue');

  expect(await findEntry('Ana')).toBeVisible();
});

test('a refused permission names what is lost', async () => {
  const { services, renderImport } = createImportApp();
  services.permissions.getStatus.mockResolvedValue('denied');

  await renderImport();

  expect(await screen.findByText("You can't import people from your address book.")).toBeVisible();
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { MemberListResponse } from '@/api/types';
import { navigationRef } from '@/navigation/navigationRef';
import { createTestApp, fillField, pressButton } from '@test/createTestApp';
import { buildContact, serveContacts } from '@test/resources/contacts';
import { PHONE_ID } from '@test/resources/phones';

jest.mock('@/screens/common/pickPhoto', () => ({ pickPhoto: async () => 'file:///photo.jpg' }));

const ORDER_ROUTE = 'PUT /phones/:phoneId/contact-order';
const UPDATE_ROUTE = 'PUT /phones/:phoneId/contacts/:contactId';
const UPLOAD_ROUTE = 'POST /phones/:phoneId/media';

async function renderGrid(names = ['Ana', 'Ben', 'Cleo']) {
  const app = createTestApp();
  serveContacts(
    app.api,
    names.map((name) => buildContact({ id: name, name })),
  );
  await app.renderScreen('Contacts', { phoneId: PHONE_ID });
  return app;
}

function listTileNames(): unknown[] {
  return screen.getAllByText(/^(Ana|Ben|Cleo)$/).map(({ children }) => children[0]);
}

async function moveTileDown(name: string) {
  const tile = await screen.findByRole('button', { name });
  await act(async () =>
    fireEvent(tile, 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } }),
  );
}

async function renderForm(contact = buildContact(), members: MemberListResponse['items'] = []) {
  const app = createTestApp();
  serveContacts(app.api, [contact]);
  app.api.handleRoute<MemberListResponse>('GET /phones/:phoneId/members', () => ({
    items: members,
  }));
  await app.renderScreen('ContactForm', { phoneId: PHONE_ID, contactId: contact.id });
  await screen.findByDisplayValue(contact.name);
  return app;
}

async function waitUntilFormCloses() {
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).not.toBe('ContactForm'));
}

describe('the grid', () => {
  test('the Reorder sheet moves a contact without dragging', async () => {
    const { api } = await renderGrid();

    await pressButton('Reorder');
    await pressButton('Move Cleo up');

    expect(api.listRequestBodies(ORDER_ROUTE)).toEqual([{ contactIds: ['Ana', 'Cleo', 'Ben'] }]);
  });

  test('quick moves show at once and are sent in sequence', async () => {
    const { api } = await renderGrid();
    const responders: (() => void)[] = [];
    api.handleRoute(ORDER_ROUTE, () => new Promise<void>((resolve) => responders.push(resolve)));

    await moveTileDown('Ana');
    await waitFor(() => expect(listTileNames()).toEqual(['Ben', 'Ana', 'Cleo']));
    await moveTileDown('Ana');
    await waitFor(() => expect(listTileNames()).toEqual(['Ben', 'Cleo', 'Ana']));
    expect(responders).toHaveLength(1);
    responders[0]?.();

    await waitFor(() =>
      expect(api.listRequestBodies(ORDER_ROUTE)[1]).toEqual({ contactIds: ['Ben', 'Cleo', 'Ana'] }),
    );
  });

  test('a refused move is rolled back', async () => {
    const { api } = await renderGrid();
    api.failRoute(ORDER_ROUTE, 429, { code: 'rateLimited' });

    await moveTileDown('Ana');

    await screen.findByText(/^Too many tries/);
    await waitFor(() => expect(listTileNames()).toEqual(['Ana', 'Ben', 'Cleo']));
  });

  test('a full phone explains the limit in place of Add contact', async () => {
    await renderGrid(Array.from({ length: 24 }, (_, index) => `Contact ${index}`));

    expect(await screen.findByText('It holds 24 contacts. Delete one to make room.')).toBeVisible();
    expect(screen.queryByText('Add contact')).toBeNull();
  });
});

describe('the form', () => {
  test("a conflict keeps what was typed and takes the other caregiver's changes", async () => {
    const contact = buildContact();
    await renderForm(contact);
    await fillField('Name', 'Leonard');
    Object.assign(contact, { version: 2, screeningExempt: true });

    await pressButton('Save contact');
    await screen.findByText('Changed by another caregiver');
    await screen.findByRole('switch', { name: /Always allow/, checked: true });
    await pressButton('Save contact');

    await waitUntilFormCloses();
    expect(contact).toMatchObject({ name: 'Leonard', screeningExempt: true, version: 3 });
  });

  test('declining to discard keeps the edited form open', async () => {
    const { services } = await renderForm();
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await fillField('Name', 'Leonard');

    await act(async () => navigationRef.goBack());

    expect(services.dialogs.requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Discard your changes?' }),
    );
    expect(screen.getByDisplayValue('Leonard')).toBeVisible();
  });

  test('a failed photo upload can be retried', async () => {
    const contact = buildContact();
    const { api } = await renderForm(contact);
    api.failRoute(UPLOAD_ROUTE, 429, { code: 'rateLimited' });
    await pressButton('Choose photo');
    await screen.findByText("The upload didn't work");
    api.handleRoute(UPLOAD_ROUTE, () => ({ url: '/media/photo' }));

    await pressButton('Retry');
    await screen.findByText('No photo');
    await pressButton('Save contact');

    await waitFor(() => expect(contact.photoUrl).toBe('/media/photo'));
  });

  test('an oversized upload names the limit and offers no retry', async () => {
    const { api } = await renderForm();
    api.failRoute(UPLOAD_ROUTE, 413, { code: 'payloadTooLarge' });
    await fillField('Name', 'Leonard');

    await pressButton('Choose photo');

    expect(await screen.findByText(/The limit is 20 MB/)).toBeVisible();
    expect(screen.queryByText('Retry')).toBeNull();
    expect(screen.getByDisplayValue('Leonard')).toBeVisible();
  });

  test('blocking an invited caller is not saved unless confirmed', async () => {
    const contact = buildContact({ videoAllowed: true });
    const { api, services } = await renderForm(contact, [
      {
        id: 'invite-leo',
        phoneId: PHONE_ID,
        contactId: contact.id,
        role: 'contact',
        status: 'invited',
        account: null,
        accountId: null,
        inviteEmail: 'leo@example.com',
        inviteExpiresAt: '2099-01-01T00:00:00Z',
      },
    ]);
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await screen.findByText('Invite sent');

    await act(async () => fireEvent.press(screen.getByRole('switch', { name: /Blocked/ })));
    await pressButton('Save contact');

    expect(services.dialogs.requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'End video calls for Leo?' }),
    );
    expect(api.listRequestBodies(UPDATE_ROUTE)).toEqual([]);
  });

  test('a confirmed deletion closes the form', async () => {
    const { api } = await renderForm();

    await pressButton('Delete contact');

    await waitUntilFormCloses();
    expect(api.listRequestBodies('DELETE /phones/:phoneId/contacts/:contactId')).toHaveLength(1);
  });
});

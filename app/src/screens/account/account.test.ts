import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { PermissionStatus } from '@/services/permissions';
import { setPreferences } from '@/stores/preferences';
import { createTestApp, fillField, pressButton } from '@test/createTestApp';
import { buildAccount, serveAccount } from '@test/resources/account';
import { buildMember, serveMembers } from '@test/resources/members';
import { buildPhone, servePhones } from '@test/resources/phones';

async function renderAccount(account = buildAccount()) {
  const app = createTestApp();
  serveAccount(app.api, account);
  await app.renderScreen('Tabs', { screen: 'Account' });
  return app;
}

async function selectOption(groupLabel: string, name: RegExp) {
  await screen.findAllByRole('radio');
  const [group] = screen.getAllByLabelText(groupLabel);
  const option = within(group ?? screen.root).getByRole('radio', { name });
  await act(async () => fireEvent.press(option));
}

describe('profile menu', () => {
  test('a new name shows once it is saved', async () => {
    await renderAccount();
    await pressButton(/Edit profile/);

    await fillField('Your name', 'Maya Lopes');
    await pressButton('Save changes');

    expect(await screen.findByText('Maya Lopes')).toBeVisible();
  });

  test('the chosen theme is applied to system controls', async () => {
    const { services } = await renderAccount();
    await pressButton(/^Theme/);

    await selectOption('Theme', /Dark/);

    expect(services.appearance.applyTheme).toHaveBeenLastCalledWith('dark');
  });

  test('a first password needs no current one', async () => {
    const { api } = await renderAccount(buildAccount({ hasPassword: false }));
    await pressButton('Set a password');

    await fillField('New password', 'correct horse');
    await pressButton('Save password');

    expect(api.listRequestBodies('PUT /account/password')).toEqual([
      { currentPassword: null, newPassword: 'correct horse' },
    ]);
  });

  test('a wrong current password shows its cause', async () => {
    const { api } = await renderAccount();
    api.failRoute('PUT /account/password', 422, {
      code: 'passwordIncorrect',
      fields: { currentPassword: 'passwordIncorrect' },
    });
    await pressButton('Change password');

    await fillField('Current password', 'wrong horse');
    await fillField('New password', 'correct horse');
    await pressButton('Save password');

    expect(await screen.findByText("That isn't your current password")).toBeVisible();
  });

  test('signing out everywhere returns to sign-in', async () => {
    await renderAccount();

    await pressButton(/^Sign out everywhere/);

    expect(await screen.findByText('Welcome back')).toBeVisible();
  });

  test('a failure to sign out everywhere is reported and keeps the session', async () => {
    const { api, services } = await renderAccount();
    api.failRoute('POST /auth/logout-all', 429, { code: 'rateLimited' });

    await pressButton(/^Sign out everywhere/);

    await screen.findByText(/^Too many tries/);
    expect(await services.tokenStorage.loadSession()).not.toBeNull();
  });

  test('About says that Kinline is not an emergency service', async () => {
    await renderAccount();

    await pressButton('About Kinline');

    expect(await screen.findByText('Kinline is not an emergency service')).toBeVisible();
  });
});

describe('account deletion', () => {
  async function planTransferAndRemoval() {
    const app = createTestApp();
    servePhones(app.api, [buildPhone({ id: 'phone-walter', seniorName: 'Walter' }), buildPhone()]);
    serveMembers(app.api, [
      buildMember('Maya', 'owner', 'phone-walter'),
      buildMember('Maya', 'owner'),
      buildMember('Daniel', 'comanager'),
    ]);
    await app.renderScreen('DeleteAccount');
    await selectOption("Walter's phone", /^Remove phone/);
    await selectOption("Rose's phone", /^Make Daniel the owner/);
    return app;
  }

  test('the confirmation names the outcome for each phone', async () => {
    const { services } = await planTransferAndRemoval();
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton('Delete my account');

    const message = services.dialogs.requestConfirmation.mock.lastCall?.[0].message;
    expect(message).toContain("Daniel becomes the owner of Rose's phone");
    expect(message).toContain("Walter's phone is removed");
  });

  test('a failed transfer deletes nothing', async () => {
    const { api } = await planTransferAndRemoval();
    api.failRoute('PUT /phones/:phoneId/members/:accountId', 404, { code: 'notFound' });

    await pressButton('Delete my account');

    await screen.findByText("Your account hasn't been deleted");
    expect(api.listRequestBodies('DELETE /phones/:phoneId')).toHaveLength(0);
    expect(api.listRequestBodies('DELETE /account')).toHaveLength(0);
  });
});

describe('permissions', () => {
  async function renderPermissions(status: PermissionStatus) {
    const app = createTestApp();
    app.services.permissions.getStatus.mockResolvedValue(status);
    setPreferences({ hasSeenPermissions: false });
    await app.renderApp();
    return app;
  }

  test('the system does not prompt until the user asks', async () => {
    const { services } = await renderPermissions('undetermined');

    await pressButton('Allow camera');

    expect(services.permissions.requestPermission.mock.calls).toEqual([['camera']]);
  });

  test('statuses are read again when the app returns to the foreground', async () => {
    const { services } = await renderPermissions('denied');
    await screen.findByText('Notifications are off');
    focusManager.setFocused(false);
    services.permissions.getStatus.mockResolvedValue('granted');

    focusManager.setFocused(true);

    await waitFor(() => expect(screen.getAllByText('Allowed')).toHaveLength(4));
  });
});

import { screen, waitFor } from '@testing-library/react-native';

import type { MemberResponse } from '@/api/types';
import { navigationRef } from '@/navigation/navigationRef';
import { createTestApp, fillField, pressButton } from '@test/createTestApp';
import { buildReceivedInvite, serveReceivedInvites } from '@test/resources/invites';
import { buildMember, buildSentInvite, serveMembers } from '@test/resources/members';
import { buildPhone, PHONE_ID, servePhones } from '@test/resources/phones';

async function renderCaregivers(ownRole: 'owner' | 'comanager', otherMembers: MemberResponse[]) {
  const app = createTestApp();
  servePhones(app.api, [buildPhone({ role: ownRole })]);
  serveMembers(app.api, [buildMember('Maya', ownRole), ...otherMembers]);
  await app.renderScreen('Caregivers', { phoneId: PHONE_ID });
  await screen.findByText('Maya (you)');
  return app;
}

describe('members', () => {
  test('an owner removes a member', async () => {
    await renderCaregivers('owner', [buildMember('Daniel', 'comanager')]);

    await pressButton('Remove');

    await waitFor(() => expect(screen.queryByText('Daniel')).not.toBeOnTheScreen());
  });

  test('a cancelled confirmation removes nobody', async () => {
    const { api, services } = await renderCaregivers('owner', [buildMember('Daniel', 'comanager')]);
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton('Remove');

    expect(api.listRequestBodies('DELETE /phones/:phoneId/members/:accountId')).toHaveLength(0);
  });

  test('a video caller cannot be made an owner', async () => {
    await renderCaregivers('owner', [buildMember('Leo', 'contact')]);

    expect(screen.getByText('Video calls only')).toBeVisible();
    expect(screen.queryByText('Make owner')).not.toBeOnTheScreen();
  });

  test('the last owner is told why they cannot leave', async () => {
    await renderCaregivers('owner', [buildMember('Daniel', 'comanager')]);

    expect(screen.getByText("You're the only owner")).toBeVisible();
    expect(screen.queryByText('Leave the care team')).not.toBeOnTheScreen();
  });

  test('making another member an owner allows leaving', async () => {
    await renderCaregivers('owner', [buildMember('Daniel', 'comanager')]);

    await pressButton('Make owner');

    expect(await screen.findByText('Leave the care team')).toBeVisible();
  });

  test('leaving returns to Phones without the phone', async () => {
    const { api } = await renderCaregivers('comanager', [buildMember('Daniel', 'owner')]);
    api.handleRoute('DELETE /phones/:phoneId/members/:accountId', () => servePhones(api, []));

    await pressButton(/^Leave the care team/);

    expect(await screen.findByText('No phones yet')).toBeVisible();
  });
});

describe('sent invites', () => {
  test('resending renews an expired invite', async () => {
    await renderCaregivers('owner', [buildSentInvite({ inviteExpiresAt: '2020-01-01T00:00:00Z' })]);
    expect(screen.getByText('Expired')).toBeVisible();

    await pressButton('Resend');

    expect(await screen.findByText('Co-manager · 7 days left')).toBeVisible();
  });

  test('revoking removes the invite', async () => {
    await renderCaregivers('owner', [buildSentInvite()]);

    await pressButton('Revoke');

    await waitFor(() => expect(screen.queryByText('june@example.com')).not.toBeOnTheScreen());
  });

  test('a refused address stays in the form with its cause', async () => {
    const { api } = await renderCaregivers('owner', []);
    api.failRoute('POST /phones/:phoneId/invites', 422, {
      code: 'alreadyMember',
      fields: { email: 'alreadyMember' },
    });
    await pressButton('Invite a caregiver');

    await fillField('Their e-mail', 'maya@example.com');
    await pressButton('Send invite');

    expect(await screen.findByText('This person already has access to the phone')).toBeVisible();
    expect(screen.getByLabelText('Their e-mail')).toHaveDisplayValue('maya@example.com');
  });
});

describe('received invites', () => {
  test('Phones announces an open invite', async () => {
    const { api, renderApp } = createTestApp();
    serveReceivedInvites(api, [buildReceivedInvite()]);

    await renderApp();

    expect(await screen.findByText('You have an invite')).toBeVisible();
  });

  test.each([
    ['comanager', 'Dashboard'],
    ['contact', 'VideoCaller'],
  ] as const)('accepting with role=%s opens %s', async (role, expectedRoute) => {
    const { api, renderScreen } = createTestApp();
    servePhones(api, []);
    serveReceivedInvites(api, [buildReceivedInvite({ role })]);
    api.handleRoute('POST /invites/:inviteId/accept', () => {
      servePhones(api, [{ ...buildPhone(), role }]);
      return buildMember('Maya', role);
    });
    await renderScreen('Invites');

    await pressButton('Accept');

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRoute));
  });

  test('declining the last invite shows the address to be invited at', async () => {
    const { api, renderScreen } = createTestApp();
    serveReceivedInvites(api, [buildReceivedInvite()]);
    await renderScreen('Invites');

    await pressButton('Decline');

    expect(await screen.findByText(/invite you at maya@example\.com/)).toBeVisible();
  });
});

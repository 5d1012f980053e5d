import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import type { AuditEventResponse } from '@/api/types';
import { createTestApp, pressButton } from '@test/createTestApp';
import { buildAuditEvent, serveAuditEvents } from '@test/resources/auditEvents';
import { PHONE_ID } from '@test/resources/phones';

async function renderAuditLog(events: AuditEventResponse[]) {
  const app = createTestApp();
  serveAuditEvents(app.api, events);
  await app.renderScreen('AuditLog', { phoneId: PHONE_ID });
  return app;
}

test('an empty log says what will appear', async () => {
  await renderAuditLog([]);

  expect(await screen.findByText('No changes yet')).toBeOnTheScreen();
});

test('events are grouped by day', async () => {
  const createdAt = dayjs().subtract(1, 'day').toISOString();

  await renderAuditLog([
    buildAuditEvent({ id: 'first' }),
    buildAuditEvent({ id: 'second' }),
    buildAuditEvent({ id: 'third', createdAt }),
  ]);

  expect(await screen.findAllByRole('heading', { name: /^(Today|Yesterday)$/ })).toHaveLength(2);
});

test('only a settings change offers Undo', async () => {
  await renderAuditLog([
    buildAuditEvent(),
    buildAuditEvent({ id: 'contact', action: 'contactDeleted', subject: 'Leo', changes: [] }),
  ]);

  expect(await screen.findAllByRole('button', { name: /^Undo/ })).toHaveLength(1);
});

test('only the latest change of each setting offers Undo', async () => {
  await renderAuditLog([
    buildAuditEvent({ id: 'third', changes: [{ field: 'ringVolume', before: 3, after: 9 }] }),
    buildAuditEvent({ id: 'second', changes: [{ field: 'ringVolume', before: 7, after: 3 }] }),
    buildAuditEvent({ id: 'first', changes: [{ field: 'darkMode', before: false, after: true }] }),
  ]);

  expect(await screen.findByRole('button', { name: /^Undo.*from 3 to 9/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Undo.*from 7 to 3/ })).toBeNull();
  expect(screen.getByRole('button', { name: /^Undo.*Dark mode/ })).toBeVisible();
});

test('undoing a setting that was changed since says so', async () => {
  const { api } = await renderAuditLog([buildAuditEvent()]);
  api.failRoute('POST /phones/:phoneId/audit-events/:auditEventId/undo', 409, {
    code: 'versionConflict',
  });

  await pressButton(/^Undo/);

  expect(await screen.findByText(/has been changed since/)).toBeOnTheScreen();
});

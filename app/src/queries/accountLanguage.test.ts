import { act, screen, waitFor } from '@testing-library/react-native';

import type { TimeZoneListResponse } from '@/api/types';
import { setPreferences } from '@/stores/preferences';
import { createTestApp } from '@test/createTestApp';
import { buildAccount, serveAccount } from '@test/resources/account';
import { PHONE_ID } from '@test/resources/phones';

const MADRID = { timeZone: 'Europe/Madrid', regionCode: 'ES', city: 'Madrid', utcOffsetMin: 60 };
const COUNTRY_NAMES = { en: 'Spain', pt: 'Espanha' };

async function renderTimeZones() {
  const app = createTestApp();
  const storedAccount = buildAccount({ language: 'en' });
  serveAccount(app.api, storedAccount);
  app.api.handleRoute<TimeZoneListResponse>('GET /time-zones', () => ({
    items: [{ ...MADRID, country: COUNTRY_NAMES[storedAccount.language] }],
  }));
  await app.renderScreen('TimeZone', { phoneId: PHONE_ID });
  await screen.findByText(/^Spain/);
  return { ...app, storedAccount };
}

test('an open time zone list follows a change of language', async () => {
  await renderTimeZones();

  await act(async () => setPreferences({ language: 'pt' }));

  expect(await screen.findByText(/^Espanha/)).toBeVisible();
});

test('a language chosen offline is saved after a reconnect', async () => {
  const { api, socket, storedAccount } = await renderTimeZones();
  api.isReachable = false;
  await act(async () => setPreferences({ language: 'pt' }));
  api.isReachable = true;

  await socket.setConnected(true);

  await waitFor(() => expect(storedAccount.language).toBe('pt'));
});

test('a language saved by another device is not reverted', async () => {
  const { api, socket, storedAccount } = await renderTimeZones();
  storedAccount.language = 'pt';

  await socket.setConnected(true);

  await screen.findByText(/^Espanha/);
  expect(api.listRequestBodies('PUT /account')).toEqual([]);
});

import {
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { pairPhone } from '@/api/generated/pairing';

import { API_URL, PREVIEW_URL } from './addresses';
import { createAccount, createDevice, type TestAccount } from './api';
import type { SimulatedPhone } from '../../dev/simulator/core/SimulatedPhone';

export { expect } from '@playwright/test';

export interface TestPhone {
  id: string;
  deviceToken: string;
  device: SimulatedPhone;
}

interface PageOptions extends BrowserContextOptions {
  /** Initial `localStorage` entries. An object is stored as JSON. */
  storage?: Record<string, string | object>;
}

interface Fixtures {
  /** Maya. */
  owner: TestAccount;
  /** Rose's phone: paired to `owner`, with a connected headless simulator. */
  phone: TestPhone;
  /** Opens a path of the preview in its own browser context. */
  openPage: (path: string, options?: PageOptions) => Promise<Page>;
  /** Opens the app signed in as `account`, with every permission granted. */
  openApp: (account: TestAccount, options?: PageOptions) => Promise<Page>;
  /** Moves `phone` from the headless simulator to the simulator page. */
  openSimulator: (phone: TestPhone) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first argument
  owner: async ({}, provideFixture) => provideFixture(await createAccount('Maya')),

  phone: async ({ owner }, provideFixture) => {
    const { device, deviceToken, pairingCode } = await createDevice();
    const { id } = await pairPhone({ code: pairingCode, seniorName: 'Rose' }, owner.requestOptions);
    device.connect();
    await device.synchronizeState();
    await provideFixture({ id, deviceToken, device });
    device.disconnect();
  },

  openPage: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    await provideFixture(async (path, { storage, ...contextOptions } = {}) => {
      const localStorage = Object.entries({ apiUrl: API_URL, ...storage }).map(([name, value]) => ({
        name,
        value: typeof value === 'string' ? value : JSON.stringify(value),
      }));
      const context = await browser.newContext({
        ...contextOptions,
        storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  openApp: ({ openPage }, provideFixture) =>
    provideFixture((account, options) =>
      openPage('/', {
        ...options,
        storage: {
          session: { token: account.token, accountId: account.id },
          preferences: { state: { hasSeenOnboarding: true, hasSeenPermissions: true }, version: 0 },
          permissions: {
            notifications: 'granted',
            camera: 'granted',
            microphone: 'granted',
            contacts: 'granted',
          },
          ...options?.storage,
        },
      }),
    ),

  openSimulator: ({ openPage }, provideFixture) =>
    provideFixture(({ device, deviceToken }) => {
      device.disconnect();
      return openPage('/?simulator', {
        storage: { deviceToken },
        viewport: { width: 1280, height: 900 },
        // A test may pause the page's timers, and a fade-in would then never start.
        reducedMotion: 'reduce',
      });
    }),
});

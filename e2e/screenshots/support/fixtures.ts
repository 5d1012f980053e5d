import type { Page } from '@playwright/test';

import { disableMaps } from './display';
import { arrangeLongNames, logInSeededFamily, type Family } from './families';
import { runSteps } from './steps';
import { SimulatedPhone, type Readings } from '../../../dev/simulator/core/SimulatedPhone';
import seededDevices from '../../../server/dev/seed/devices.json';
import { API_URL } from '../../support/addresses';
import { test as baseTest } from '../../support/fixtures';
import type { ScreenDefinition } from '../screens';

interface TestFixtures {
  /** A phone that has just been paired. */
  newFamily: Family;
  longNameFamily: Family;
  /** Opens the app as the user of `screen`, without following its steps. */
  startApp: (screen: ScreenDefinition, family: Family) => Promise<Page>;
  openScreen: (screen: ScreenDefinition, family: Family) => Promise<Page>;
}

interface WorkerFixtures {
  /** The sample family of `npm run dev`. Tests share it, so none may edit it. */
  seededFamily: Family;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  seededFamily: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first argument
    async ({}, provideFixture) => {
      const devices = seededDevices.map(
        ({ deviceToken, readings }) =>
          new SimulatedPhone(API_URL, deviceToken, readings as Readings),
      );
      devices.forEach((device) => device.connect());
      await Promise.all(devices.map((device) => device.synchronizeState()));
      await provideFixture(await logInSeededFamily());
      devices.forEach((device) => device.disconnect());
    },
    { scope: 'worker' },
  ],

  newFamily: ({ owner, phone: _phone }, provideFixture) =>
    provideFixture({ owner, seniorName: 'Rose' }),

  longNameFamily: async ({ owner, phone }, provideFixture) =>
    provideFixture(await arrangeLongNames(owner, phone)),

  startApp: ({ openApp, openPage }, provideFixture) =>
    provideFixture(({ user = 'owner', storage }, family) => {
      if (user === 'signedOut') return openPage('/', { storage });
      const account = family[user];
      if (!account) throw new Error(`family has no account for user=${user}`);
      return openApp(account, { storage });
    }),

  openScreen: ({ startApp }, provideFixture) =>
    provideFixture(async (screen, family) => {
      const page = await startApp(screen, family);
      if (!screen.hasMap) await disableMaps(page);
      await runSteps(page, screen.steps, family);
      return page;
    }),
});

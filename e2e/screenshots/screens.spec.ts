// The states that screens have in common. scenarios.ts lists those of single screens.
import { SCREENS } from './screens';
import { captureBothEnds, captureVariants } from './support/capture';
import {
  disableMaps,
  doubleTextSize,
  SMALL_VIEWPORT,
  switchLanguage,
  switchViewport,
  waitUntilLoaded,
} from './support/display';
import { test } from './support/fixtures';
import { abortRequest, failRequest, holdRequests, triggerRefetch } from './support/network';
import { runSteps } from './support/steps';
import { getVisibleText } from '../support/navigation';

for (const [name, screen] of Object.entries(SCREENS)) {
  test(`${name}: loaded`, async ({ openScreen, seededFamily }) => {
    const page = await openScreen(screen, seededFamily);
    await waitUntilLoaded(page);
    await captureVariants(page, `${name}/loaded`);

    await switchViewport(page, SMALL_VIEWPORT);
    await switchLanguage(page, 'pt-PT');
    await captureBothEnds(page, `${name}/portuguese`);

    await switchLanguage(page, 'en-US');
    await doubleTextSize(page);
    await captureBothEnds(page, `${name}/large-text`);
  });

  if (screen.user === 'signedOut') continue;

  test(`${name}: long names, then slow, then offline`, async ({ openScreen, longNameFamily }) => {
    const page = await openScreen(screen, longNameFamily);
    await waitUntilLoaded(page);
    await captureVariants(page, `${name}/long-names`);
    // A call reports its own connection state.
    if (name === 'VideoCall') return;

    const releaseRequests = await holdRequests(page);
    await triggerRefetch(page);
    if (screen.hasEmptyState && screen.resource) {
      await getVisibleText(page, 'Last updated').waitFor();
      await captureVariants(page, `${name}/slow`);
    }

    releaseRequests(abortRequest);
    await getVisibleText(page, "You're offline").first().waitFor();
    await captureVariants(page, `${name}/offline`);
  });

  if (screen.hasEmptyState) {
    test(`${name}: empty`, async ({ openScreen, newFamily }) => {
      const page = await openScreen(screen, newFamily);
      await waitUntilLoaded(page);
      await captureVariants(page, `${name}/empty`);
    });
  }

  if (screen.resource) {
    test(`${name}: first load, then error`, async ({ startApp, seededFamily }) => {
      const page = await startApp(screen, seededFamily);
      const releaseRequests = await holdRequests(page, screen.resource);
      await page.addInitScript(() => localStorage.removeItem('queryCache'));
      await page.reload();
      if (!screen.hasMap) await disableMaps(page);
      await runSteps(page, screen.steps, seededFamily);
      await page.getByRole('progressbar').first().waitFor();
      await captureVariants(page, `${name}/first-load`);

      releaseRequests(failRequest);
      await page.getByRole('button', { name: 'Retry' }).first().waitFor();
      await captureVariants(page, `${name}/error`);
    });
  }
}

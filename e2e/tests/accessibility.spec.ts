import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { SCREENS } from '../screenshots/screens';
import { waitUntilLoaded, waitUntilMarkupStable } from '../screenshots/support/display';
import { test } from '../screenshots/support/fixtures';

// Text that is fading in would be measured at a lower contrast.
test.use({ reducedMotion: 'reduce' });

async function findSeriousViolations(page: Page): Promise<string[]> {
  // The app has no frames, and legacy mode saves opening a second page for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

for (const [name, screen] of Object.entries(SCREENS)) {
  test(`${name} has no serious axe violation`, async ({ openScreen, seededFamily }) => {
    const page = await openScreen(screen, seededFamily);
    await waitUntilLoaded(page);

    const light = await findSeriousViolations(page);
    await page.emulateMedia({ colorScheme: 'dark' });
    await waitUntilMarkupStable(page);
    const dark = await findSeriousViolations(page);

    expect({ light, dark }).toEqual({ light: [], dark: [] });
  });
}

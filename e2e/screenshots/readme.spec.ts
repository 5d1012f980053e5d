import { SCREENS, type ScreenName } from './screens';
import { waitUntilLoaded, waitUntilRendered } from './support/display';
import { test } from './support/fixtures';

const SCREEN_NAMES: ScreenName[] = ['Dashboard', 'Contacts', 'Location', 'Reminders', 'Activity'];

const STYLE = `
  main { display: inline-flex; gap: 32px; padding: 56px; background: #dcebea; }
  img { border: 8px solid #1e232c; border-radius: 36px; box-shadow: 0 12px 24px #1b747333; }
`;

// At this height the dashboard ends between two rows.
test.use({ viewport: { width: 390, height: 820 } });

test('the README strip', async ({ openScreen, seededFamily, page }) => {
  const images: string[] = [];
  for (const name of SCREEN_NAMES) {
    const appPage = await openScreen(SCREENS[name], seededFamily);
    await waitUntilLoaded(appPage);
    await waitUntilRendered(appPage);
    const screenshot = await appPage.screenshot();
    images.push(`<img src="data:image/png;base64,${screenshot.toString('base64')}">`);
    await appPage.close();
  }

  await page.setContent(`<style>${STYLE}</style><main>${images.join('')}</main>`);
  await page.getByRole('main').screenshot({ path: 'docs/screens.png' });
});

import { expect, type Page } from '@playwright/test';

import { API_URL } from '../../support/addresses';

export const REGULAR_VIEWPORT = { width: 390, height: 844 };
export const SMALL_VIEWPORT = { width: 320, height: 568 };

const STABLE_FRAME_COUNT = 4;
const MAX_FRAME_COUNT = 60;

function getMaps(page: Page) {
  return page.getByTestId('map').filter({ visible: true });
}

/** Without a GPU, drawing the dashboard's map takes longer than passing through that screen. */
export async function disableMaps(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { prototype } = HTMLCanvasElement;
    const getContext = Reflect.get(prototype, 'getContext');
    Object.assign(prototype, {
      getContext(this: HTMLCanvasElement, type: string, options?: object) {
        return type.startsWith('webgl') ? null : getContext.call(this, type, options);
      },
    });
  });
}

export async function waitUntilMarkupStable(page: Page): Promise<void> {
  await page.evaluate(
    async ({ stableFrameCount, maxFrameCount }) => {
      let lastChangeIndex = 0;
      let frameIndex = 0;
      const observer = new MutationObserver(() => (lastChangeIndex = frameIndex));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      while (frameIndex - lastChangeIndex < stableFrameCount && frameIndex < maxFrameCount) {
        await new Promise(requestAnimationFrame);
        frameIndex += 1;
      }
      observer.disconnect();
    },
    { stableFrameCount: STABLE_FRAME_COUNT, maxFrameCount: MAX_FRAME_COUNT },
  );
}

/** Also waits until the maps are drawn. */
export async function waitUntilRendered(page: Page): Promise<void> {
  await waitUntilMarkupStable(page);
  await expect(getMaps(page).and(page.locator(':not([data-layers])'))).toHaveCount(0);
}

export async function waitUntilLoaded(page: Page): Promise<void> {
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  await waitUntilMarkupStable(page);
}

/** A map sets `data-layers` again when it has finished drawing. */
async function markMapsAsUndrawn(page: Page): Promise<void> {
  await getMaps(page).evaluateAll((maps) =>
    maps.forEach((map) => map.removeAttribute('data-layers')),
  );
}

export async function switchViewport(page: Page, viewport: typeof SMALL_VIEWPORT): Promise<void> {
  await markMapsAsUndrawn(page);
  await page.setViewportSize(viewport);
  await waitUntilRendered(page);
}

export async function switchScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await markMapsAsUndrawn(page);
  await page.emulateMedia({ colorScheme });
  await waitUntilRendered(page);
}

/**
 * Changes the system's language. The account's is kept, because other tests share the account,
 * so text that the server localizes, such as the time zone list, stays English.
 */
export async function switchLanguage(page: Page, languageTag: string): Promise<void> {
  await page.route(`${API_URL}/account`, async (route) => {
    if (route.request().method() !== 'PUT') await route.fallback();
  });
  await page.evaluate((value) => {
    Object.defineProperty(navigator, 'languages', { value: [value], configurable: true });
    dispatchEvent(new Event('languagechange'));
  }, languageTag);
  await waitUntilRendered(page);
}

/**
 * Enlarges a small viewport and approximates 200% text, irreversibly. The browser ignores
 * `maxFontSizeMultiplier`, so map credits and the senior's clock grow more than they do on a phone.
 */
export async function doubleTextSize(page: Page): Promise<void> {
  await page.evaluate(() => localStorage.setItem('fontScale', '2'));
  await switchViewport(page, REGULAR_VIEWPORT);
  await page.locator('[dir], span, input, textarea').evaluateAll((elements) => {
    const header = 'div:has(> div > a[aria-label$="back"])';
    const fixedSizeContainers = `[aria-hidden="true"], [role="img"], [role="tab"], ${header}`;
    // Children first, so that none inherits a size that is already doubled.
    for (const element of elements.reverse()) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (!fontFamily.includes('Urbanist')) continue;
      if (element.parentElement?.closest(fixedSizeContainers)) continue;
      element.style.fontSize = `calc(2 * ${fontSize})`;
      element.style.lineHeight = `calc(2 * ${lineHeight})`;
    }
  });
  await waitUntilRendered(page);
}

/** Returns whether anything was left to scroll. */
export function scrollToEnd(page: Page): Promise<boolean> {
  return page.locator('div').evaluateAll((elements) => {
    const scrollViews = elements.filter(
      (element) =>
        element.scrollHeight - element.clientHeight > 24 &&
        getComputedStyle(element).overflowY === 'auto',
    );
    scrollViews.forEach((element) => (element.scrollTop = element.scrollHeight));
    return scrollViews.length > 0;
  });
}

export async function scrollToStart(page: Page): Promise<void> {
  await page
    .locator('div')
    .evaluateAll((elements) => elements.forEach((element) => (element.scrollTop = 0)));
}

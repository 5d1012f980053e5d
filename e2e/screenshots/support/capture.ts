import type { Locator, Page } from '@playwright/test';

import {
  REGULAR_VIEWPORT,
  scrollToEnd,
  scrollToStart,
  SMALL_VIEWPORT,
  switchScheme,
  switchViewport,
  waitUntilRendered,
} from './display';

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.screenshot({ path: `screenshots/${fileName}.png`, animations: 'disabled' });
}

/** Captures both schemes in both viewports. The page starts and ends light and regular. */
export async function captureVariants(
  page: Page,
  name: string,
  scrollTarget?: Locator,
): Promise<void> {
  await waitUntilRendered(page);
  await switchViewport(page, SMALL_VIEWPORT);
  await scrollTarget?.scrollIntoViewIfNeeded();
  await saveScreenshot(page, `${name}.light-320`);
  await switchScheme(page, 'dark');
  await saveScreenshot(page, `${name}.dark-320`);
  await switchViewport(page, REGULAR_VIEWPORT);
  await saveScreenshot(page, `${name}.dark-390`);
  await switchScheme(page, 'light');
  await saveScreenshot(page, `${name}.light-390`);
}

/** Captures the top of the page and, if it scrolls, its end. */
export async function captureBothEnds(page: Page, name: string): Promise<void> {
  await saveScreenshot(page, `${name}.start`);
  if (!(await scrollToEnd(page))) return;
  await waitUntilRendered(page);
  await saveScreenshot(page, `${name}.end`);
  await scrollToStart(page);
}

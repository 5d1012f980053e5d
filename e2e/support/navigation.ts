import { expect, type Locator, type Page } from '@playwright/test';

/** Earlier screens of the stack stay in the page, hidden; this matches the current one only. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function getField(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Presses the button whose accessible name is `name`, or starts with it as a row's does. */
export async function pressButton(scope: Page | Locator, name: string): Promise<void> {
  const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  await scope.getByRole('button', { name: new RegExp(`^${escapedName}( |$)`) }).click();
}

/** Goes from Phones to a phone's dashboard, and on to the tile or row named `tileName`. */
export async function openDashboard(
  page: Page,
  tileName?: string,
  seniorName = 'Rose',
): Promise<void> {
  await pressButton(page, seniorName);
  await expect(page.getByRole('heading', { name: seniorName, exact: true })).toBeVisible();
  if (tileName) await pressButton(page, tileName);
}

export async function goBack(page: Page): Promise<void> {
  await page
    .getByLabel(/\bback$/)
    .filter({ visible: true })
    .click();
}

export async function choosePhoto(
  page: Page,
  file: Parameters<Locator['setInputFiles']>[0] = 'e2e/fixtures/portrait.jpg',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose photo');
  await (await fileChooser).setFiles(file);
}

import type { Page } from '@playwright/test';

import type { Family } from './families';
import { getField, pressButton } from '../../support/navigation';

/** A string is the name of a button to press. */
export type Step = string | ((page: Page, family: Family) => Promise<unknown>);

export async function runSteps(page: Page, steps: Step[], family: Family): Promise<void> {
  for (const step of steps) {
    await (typeof step === 'string' ? pressButton(page, step) : step(page, family));
  }
}

export function pressFirst(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Step {
  return (page) => page.getByRole(role, { name }).first().click();
}

export function fillField(label: string, value: string): Step {
  return (page) => getField(page, label).fill(value);
}

import type { Page } from '@playwright/test';

/** Clicks the last button named `name`, which is the one in the topmost sheet or screen. */
export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

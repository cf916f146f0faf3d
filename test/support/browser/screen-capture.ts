import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const MAX_CAPTURE_ATTEMPTS = 6;

/** Captures until two consecutive images are equal, since sheets and lists lay out over several frames. */
export async function saveStableScreenshot(page: Page, path: string): Promise<void> {
  let previousImage: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_CAPTURE_ATTEMPTS; attempt += 1) {
    await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 })));
    const image = await page.screenshot({ path, animations: 'disabled' });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

export async function checkAccessibility(page: Page, screenName: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`));
  expect.soft(descriptions, `axe violations on ${screenName}`).toEqual([]);
}

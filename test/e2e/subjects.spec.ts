import type { Locator, Page } from '@playwright/test';

import { expect, test } from '../support/browser/fixtures';

function getSubjectRows(page: Page): Locator {
  return page.getByRole('button', { name: /0 \/ \d+/ });
}

async function getTop(locator: Locator): Promise<number> {
  return locator.evaluate((element) => element.getBoundingClientRect().top);
}

test('a starter list imported and reordered offline reaches a second device in that order', async ({
  t,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({ profile: { examTrack: 'LGS' } });
  const page = await openDevice(account, '/student/subjects');
  await page.context().setOffline(true);

  await page.getByRole('button', { name: t('subjects.empty.action') }).click();
  await page.getByRole('checkbox', { name: 'English' }).click();
  await page.getByRole('button', { name: 'Add 5 subjects' }).click();
  await expect(getSubjectRows(page)).toContainText(['Turkish', 'Mathematics', 'Science', 'History', 'Religious']);

  const turkishRow = getSubjectRows(page).filter({ hasText: 'Turkish' });
  await page.getByTestId('drag-handle').nth(2).hover();
  const firstRowTop = await getTop(turkishRow);
  await page.mouse.down();
  await expect
    .poll(() => turkishRow.evaluate((element) => element.closest('[style*="opacity: 0.5"]') !== null))
    .toBe(true);
  await page.mouse.move(350, firstRowTop + 10, { steps: 10 });
  await expect.poll(() => getTop(turkishRow)).toBeGreaterThan(firstRowTop + 40);
  await page.mouse.up();

  const expectedOrder = ['Science', 'Turkish', 'Mathematics', 'History', 'Religious'];
  await expect(getSubjectRows(page)).toContainText(expectedOrder);
  await page.context().setOffline(false);
  await page.evaluate(() => window.tane.services.sync.syncNow());
  const secondPage = await openDevice(account, '/student/subjects');
  await expect(getSubjectRows(secondPage)).toContainText(expectedOrder);
});

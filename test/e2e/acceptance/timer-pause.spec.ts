import { expect, test } from '../../support/browser/fixtures';
import { TEST_SUBJECT } from '../../support/record-builders';
import { MINUTE_MS } from '../../support/test-time';

test('a pause keeps the remaining time while the phone is locked', async ({ createAccount, openDevice }) => {
  const account = await createAccount({ records: { subjects: [TEST_SUBJECT] } });
  const page = await openDevice(account, '/student/focus', { notifier: { permission: 'granted' } });
  // A fixed clock makes the expected digits exact, however slowly the steps run.
  const startMs = Date.now();
  await page.clock.setFixedTime(startMs);
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.clock.setFixedTime(startMs + 10 * MINUTE_MS);
  await page.getByRole('button', { name: 'Pause' }).click();
  await expect(page.getByRole('timer')).toHaveText('15:00');

  await page.clock.setFixedTime(startMs + 11 * MINUTE_MS);
  await page.reload();
  await page.getByRole('button', { name: 'Resume' }).click();

  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('15:00');
});

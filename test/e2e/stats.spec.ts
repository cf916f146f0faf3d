import { expect, test } from '../support/browser/fixtures';
import { buildGoalDays } from '../support/record-builders';

test('the week selector switches the totals, and a bar opens its day', async ({ t, createAccount, openDevice }) => {
  const account = await createAccount({ records: buildGoalDays(['2026-12-28', '2026-12-29', '2027-01-04']) });
  const page = await openDevice(account, '/student/stats');
  await expect(page.getByText('50% less')).toBeVisible();
  await expect(page.getByRole('button', { name: t('stats.week.next') })).toBeDisabled();

  await page.getByRole('button', { name: t('stats.week.previous') }).click();

  await expect(page.getByText('28 Dec – 3 Jan')).toBeVisible();
  await expect(page.getByText('100 / 350')).toBeVisible();
  await expect(page.getByRole('button', { name: t('stats.week.previous') })).toBeDisabled();

  await page.getByRole('button', { name: '29 December: 50 min' }).click();

  await expect(page.getByRole('dialog').getByText('50 min · 20 questions')).toBeVisible();
});

test('the previous week button keeps its position when the dates get longer', async ({
  t,
  createAccount,
  openDevice,
}) => {
  const page = await openDevice(await createAccount({ records: buildGoalDays(['2026-12-01']) }), '/student/stats');
  const previousButton = page.getByRole('button', { name: t('stats.week.previous') });
  await expect(previousButton).toBeVisible();
  const expectedBox = await previousButton.boundingBox();

  await previousButton.click();

  await expect(page.getByText('28 Dec – 3 Jan')).toBeVisible();
  await expect.poll(() => previousButton.boundingBox()).toEqual(expectedBox);
});

import { expect, test } from '../../support/browser/fixtures';
import { buildGoalDays } from '../../support/record-builders';
import { getInstantMs } from '../../support/test-time';

test('a 3-day streak shows 0 once a missed day has ended', async ({ clock, createAccount, openDevice }) => {
  const records = buildGoalDays(['2027-01-06', '2027-01-07', '2027-01-08']);
  const page = await openDevice(await createAccount({ records }));

  await clock.setNowMs(getInstantMs('23:00', '2027-01-09'));
  await expect(page.getByRole('progressbar', { name: 'Minutes: 0 of 50' })).toBeVisible();
  await expect(page.getByRole('group', { name: '3-day streak' })).toBeVisible();

  await clock.setNowMs(getInstantMs('00:00', '2027-01-10'));
  await expect(page.getByRole('group', { name: '0-day streak' })).toBeVisible();
});

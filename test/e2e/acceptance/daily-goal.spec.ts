import { selectRecords } from '@/services/storage/record-selectors';

import { expect, test } from '../../support/browser/fixtures';
import { connectDevice } from '../../support/server-accounts';
import { MINUTE_MS } from '../../support/test-time';

test('two blocks and 20 questions fill both rings and start a streak', async ({
  server,
  clock,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({ goal: { dailyMinutesGoal: 50, dailyQuestionsGoal: 20 } });
  const page = await openDevice(account);

  async function expectGoalMet() {
    await expect(page.getByRole('progressbar', { name: 'Minutes: 50 of 50' })).toHaveAttribute('aria-valuenow', '100');
    await expect(page.getByRole('progressbar', { name: 'Questions: 20 of 20' })).toHaveAttribute(
      'aria-valuenow',
      '100',
    );
    await expect(page.getByRole('group', { name: '1-day streak' })).toBeVisible();
  }

  await page.getByRole('button', { name: 'Add a subject' }).click();
  await page.getByLabel('Search or add a subject').click();
  await page.getByLabel('Search or add a subject').fill('Mathematics');
  await page.getByText('Add subject “Mathematics”').click();
  await page.getByRole('button', { name: 'Start focus' }).click();
  await page.getByRole('button', { name: 'Allow notifications' }).click();
  await clock.advanceByMs(25 * MINUTE_MS);
  await page.getByRole('button', { name: 'No questions this time' }).click();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await clock.advanceByMs(5 * MINUTE_MS);

  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await clock.advanceByMs(25 * MINUTE_MS);
  await page.getByRole('textbox', { name: 'Solved' }).click();
  await page.getByRole('textbox', { name: 'Solved' }).fill('20');
  await page.getByRole('textbox', { name: 'Correct' }).fill('16');
  await page.getByRole('button', { name: 'Save and start break' }).click();
  await page.getByRole('tab', { name: 'Today' }).click();
  await expectGoalMet();

  await page.reload();
  await expectGoalMet();

  const { sync, store } = await connectDevice(server, account);
  await expect(async () => {
    await sync.syncNow();
    expect(selectRecords(store.getState(), 'focusSessions')).toMatchObject([
      { workSeconds: 1500 },
      { workSeconds: 1500 },
    ]);
    expect(selectRecords(store.getState(), 'questionEntries')).toMatchObject([{ solved: 20, correct: 16 }]);
  }).toPass();
});

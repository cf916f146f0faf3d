import { expect, test } from '../support/browser/fixtures';
import { buildGoalDays } from '../support/record-builders';
import { TEST_DATE } from '../support/test-time';

test('today on first use', async ({ t, createAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await createAccount());
  await expect(page.getByText(t('home.hero.firstSubjectTitle'))).toBeVisible();
  await captureScreen('today-first-use');
});

test('today of the seeded student', async ({ t, getSeededAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await getSeededAccount('student'), '/', { notifier: { permission: 'granted' } });
  await expect(page.getByText(t('links.yourCoaches'))).toBeAttached();
  await captureScreen('today');

  await page.getByText(t('links.yourCoaches')).evaluate((row) => row.scrollIntoView());
  await captureScreen('today-bottom');

  await page.getByRole('button', { name: t('home.hero.startFocus'), exact: true }).click();
  await page.waitForURL('**/student/focus');
  await page.evaluate(() => window.tane.openRoute('/student/today'));
  await expect(page.getByText(t('home.hero.focusing'))).toBeVisible();
  await captureScreen('today-block-running');
});

test('today with the goal met', async ({ t, createAccount, openDevice, captureScreen }) => {
  const records = buildGoalDays(['2027-01-04', '2027-01-06', '2027-01-07', TEST_DATE]);
  const page = await openDevice(await createAccount({ records }));
  await expect(page.getByRole('heading', { name: t('home.hero.goalMet') })).toBeVisible();
  await expect(page.getByText(t('timer.celebration.title'))).toBeHidden();
  await captureScreen('today-goal-met');
});

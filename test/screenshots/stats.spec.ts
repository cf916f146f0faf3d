import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser/fixtures';
import { buildGoalDays } from '../support/record-builders';

async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name }).evaluate((element) => element.scrollIntoView());
}

test('stats', async ({ t, getSeededAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await getSeededAccount('student'), '/student/stats');
  await expect(page.getByText(t('stats.week.current'), { exact: true })).toBeVisible();
  await captureScreen('stats-minutes');

  await page.getByRole('button', { name: t('stats.week.previous') }).click();
  await page.getByRole('radio', { name: t('home.questions') }).click();
  await captureScreen('stats-questions');

  await page.getByText(t('common.weekdays.short.saturday'), { exact: true }).first().click();
  await captureScreen('stats-day');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByText(t('stats.bestStreak')).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen('stats-highlights');

  await scrollToHeading(page, t('stats.goals.title'));
  await captureScreen('stats-goals');

  await scrollToHeading(page, t('stats.calendar.title'));
  await captureScreen('stats-calendar');

  await page.getByRole('button', { name: t('stats.calendar.previous') }).click();
  await page.getByText(t('stats.history.title')).evaluate((element) => element.scrollIntoView());
  await captureScreen('stats-lifetime');
});

test('stats without study', async ({ t, createAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await createAccount(), '/student/stats');
  await expect(page.getByText(t('stats.empty.title'))).toBeVisible();
  await captureScreen('stats-empty');
});

test('stats of an empty week', async ({ t, createAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await createAccount({ records: buildGoalDays(['2026-12-29']) }), '/student/stats');
  await expect(page.getByText(t('stats.emptyWeek.minutes'))).toBeVisible();
  await captureScreen('stats-empty-week');
});

import type { Page } from '@playwright/test';

import { shiftDate } from '@/lib/local-date';

import { expect, test } from '../support/browser/fixtures';
import { LONGEST_NAMES, type Variant } from '../support/browser/variant';
import { buildRecord, TEST_SUBJECT, type AccountOptions } from '../support/record-builders';
import { MINUTE_MS, TEST_DATE } from '../support/test-time';

const ROUTE = '/settings/widgets';

type Figures = { minutes: number; solvedCounts: number[]; dailyQuestionsGoal: number; streak: number };

const IN_PROGRESS: Figures = { minutes: 135, solvedCounts: [74], dailyQuestionsGoal: 120, streak: 12 };

const STATES: Record<string, Figures> = {
  progress: IN_PROGRESS,
  'goal-met': { ...IN_PROGRESS, minutes: 200, solvedCounts: [128] },
  'no-question-goal': { ...IN_PROGRESS, dailyQuestionsGoal: 0 },
  'four-digits': { minutes: 1020, solvedCounts: [500, 500, 234], dailyQuestionsGoal: 1000, streak: 123 },
};

function buildStudent(
  variant: Variant,
  { minutes, solvedCounts, dailyQuestionsGoal, streak }: Figures,
): AccountOptions {
  const name = variant.hasLongNames ? LONGEST_NAMES.subject : { en: 'Mathematics', tr: 'Matematik' }[variant.language];
  const pastDates = Array.from({ length: streak }, (_, index) => shiftDate(TEST_DATE, -1 - index));
  const buildHalfDay = () => buildRecord('focusSessions', { workSeconds: minutes * 30 });
  return {
    goal: { dailyMinutesGoal: 180, dailyQuestionsGoal },
    records: {
      subjects: [{ ...TEST_SUBJECT, name }],
      focusSessions: [
        ...pastDates.map((localDate) => buildRecord('focusSessions', { localDate, workSeconds: 10_800 })),
        buildHalfDay(),
        buildHalfDay(),
      ],
      questionEntries: [
        ...[...pastDates, ...pastDates].map((date) => buildRecord('questionEntries', { date, solved: 500 })),
        ...solvedCounts.map((solved) => buildRecord('questionEntries', { solved })),
      ],
    },
  };
}

for (const [stateName, figures] of Object.entries(STATES)) {
  test(`widgets: ${stateName}`, async ({ variant, t, createAccount, openDevice, captureScreen }) => {
    const page = await openDevice(await createAccount(buildStudent(variant, figures)), ROUTE);
    const lockOption = page.getByRole('radio', { name: t('widgets.help.lock') });
    await expect(lockOption).toBeVisible();
    await expect(page.getByText(t('timer.celebration.title'))).toBeHidden();
    await captureScreen(`widgets-${stateName}`);

    await lockOption.click();
    await captureScreen(`widgets-${stateName}-lock`);
  });
}

for (const platform of ['ios', 'android'] as const) {
  test(`running timer on ${platform}`, async ({ variant, t, clock, createAccount, openDevice, captureScreen }) => {
    const account = await createAccount(buildStudent(variant, IN_PROGRESS));
    const page = await openDevice(account, '/', { widgets: { platform }, notifier: { permission: 'denied' } });
    const lockOption = page.getByRole('radio', { name: t('widgets.help.lock') });
    const pauseButton = page.getByRole('button', { name: t('timer.controls.pause') });
    await page.goto('/student/focus?action=start');
    await expect(pauseButton).toBeVisible();
    await clock.advanceByMs(7 * MINUTE_MS);

    await page.evaluate((route) => window.tane.openRoute(route), ROUTE);
    await expect(lockOption).toBeVisible();
    await page.getByRole('listitem').last().scrollIntoViewIfNeeded();
    await captureScreen(`widgets-steps-${platform}`);
    await lockOption.click();
    await captureScreen(`widgets-timer-${platform}`);

    await page.getByRole('button', { name: t('common.back'), exact: true }).click();
    await pauseButton.click();
    await page.evaluate((route) => window.tane.openRoute(route), ROUTE);
    await lockOption.click();
    await captureScreen(`widgets-timer-paused-${platform}`);
  });
}

const EMPTY_STATES = { noSubject: {}, noGoal: { goal: null }, coach: { profile: { role: 'coach' } } } as const;

for (const stateName of ['noSubject', 'noGoal', 'coach'] as const) {
  test(`widgets: ${stateName}`, async ({ t, createAccount, openDevice, captureScreen }) => {
    const page = await openDevice(await createAccount(EMPTY_STATES[stateName]), ROUTE);

    await expect(page.getByRole('img', { name: t(`widgets.messages.${stateName}.title`) })).toBeVisible();
    await captureScreen(`widgets-${stateName}`);
  });
}

/** The help screen needs a profile, so the dev panel draws the states without one. */
async function showPanelPreview(page: Page, title: string) {
  await page.getByRole('button').first().press('Alt+p');
  await page.getByRole('img', { name: title }).scrollIntoViewIfNeeded();
}

test('widgets: signedOut', async ({ t, openDevice, captureScreen }) => {
  const page = await openDevice(null);

  await showPanelPreview(page, t('widgets.messages.signedOut.title'));
  await captureScreen('widgets-signedOut');
});

test('widgets: noData', async ({ t, createAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await createAccount({ profile: null }));

  await showPanelPreview(page, t('widgets.messages.noData.title'));
  await captureScreen('widgets-noData');
});

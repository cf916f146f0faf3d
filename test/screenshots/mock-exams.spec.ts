import type { Page } from '@playwright/test';

import { shiftDate } from '@/lib/local-date';

import { expect, test } from '../support/browser/fixtures';
import { LONGEST_NAMES } from '../support/browser/variant';
import { buildExam } from '../support/exam-builders';

const mockExams = [
  buildExam({ 'tyt-math': [29, 4] }, { date: '2027-01-05' }),
  buildExam({ 'ayt-math': [18, 5], 'ayt-science': [21, 7] }, { date: '2026-12-26' }),
  ...[14, 19, 17, 24, 27].map((correct, weekIndex) =>
    buildExam(
      {
        'tyt-turkish': [28 + weekIndex, 6],
        'tyt-social': [14, 4],
        'tyt-math': [correct, 7 - weekIndex],
        'tyt-science': [11, 5],
      },
      { date: shiftDate('2026-12-06', 7 * weekIndex), title: `Türkiye Geneli ${weekIndex + 1}` },
    ),
  ),
];

async function fillCounts(page: Page, counts: number[]) {
  for (const [fieldIndex, count] of counts.entries()) await page.getByRole('textbox').nth(fieldIndex).fill(`${count}`);
}

test('form, detail and trend', async ({ variant, t, createAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await createAccount({ records: { mockExams } }), '/student/questions');
  await page.getByRole('radio', { name: t('mockExams.title') }).click();
  await captureScreen('mock-exams-trend');
  await page.getByRole('radio', { name: 'AYT' }).click();
  await captureScreen('mock-exams-single');

  await page.getByRole('button', { name: t('mockExams.add') }).click();
  await fillCounts(page, [30, 8, 14, 7]);
  await expect(page.getByText(t('mockExams.form.tooManyAnswers', { max: 20 }))).toBeVisible();
  await captureScreen('mock-exams-form-error');

  await fillCounts(page, [30, 8, 14, 4, 33, 3, 15, 4]);
  await page.getByLabel(t('mockExams.form.name')).fill(variant.hasLongNames ? LONGEST_NAMES.topic : 'Türkiye Geneli 6');
  await captureScreen('mock-exams-form');

  await page.getByRole('radio', { name: 'YDT' }).click();
  await captureScreen('mock-exams-type-change');
  await page.getByRole('button', { name: t('common.discard.cancel') }).click();

  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByText(t('mockExams.detail.tests'))).toBeVisible();
  await captureScreen('mock-exams-detail');
});

test('LGS form', async ({ t, createAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await createAccount({ profile: { examTrack: 'LGS' } }), '/student/mock-exams/new');

  await page.getByRole('button', { name: t('common.save') }).click();

  await expect(page.getByText(t('mockExams.form.testRequired'))).toBeVisible();
  await captureScreen('mock-exams-form-lgs');
});

import { shiftDate } from '@/lib/local-date';

import { expect, test } from '../support/browser/fixtures';
import { buildExam } from '../support/exam-builders';
import { buildGoalDays, buildRecord, TEST_SUBJECT } from '../support/record-builders';

test('a new student counts answers, undoes one and finds them after a restart', async ({
  createAccount,
  openDevice,
}) => {
  const page = await openDevice(await createAccount(), '/student/questions');
  await expect(page.getByText('Count as you solve')).toBeVisible();
  await page.getByRole('button', { name: 'Add a subject' }).click();
  await page.getByLabel('Search or add a subject').fill('Physics');
  await page.getByText('Add subject “Physics”').click();

  await page.getByRole('button', { name: /^Correct: / }).click({ clickCount: 30 });
  await page.getByRole('button', { name: /^Wrong: / }).click({ clickCount: 9 });
  await page.getByRole('button', { name: 'Undo the last answer' }).click();
  await expect(page.getByRole('button', { name: 'Wrong: 8' })).toBeVisible();
  await page.reload();

  await expect(page.getByText('38 questions · 28 net · 79%')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Correct: 30' })).toBeVisible();
});

test('the log loads older days while scrolling', async ({ createAccount, openDevice }) => {
  const dates = Array.from({ length: 60 }, (_, dayIndex) => shiftDate('2026-11-01', dayIndex));
  const page = await openDevice(await createAccount({ records: buildGoalDays(dates) }), '/student/questions');

  await page.getByRole('heading', { name: '30 Dec 2026' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByRole('heading', { name: '1 Nov 2026', exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
});

test('a student types a mock exam with the return key and sees the change', async ({ createAccount, openDevice }) => {
  const mockExams = [buildExam({ 'tyt-turkish': [26, 4], 'tyt-math': [20, 0] }, { date: '2027-01-02' })];
  const page = await openDevice(await createAccount({ records: { mockExams } }), '/student/questions');
  await page.getByRole('radio', { name: 'Mock exams' }).click();
  await page.getByRole('button', { name: 'Add exam' }).click();

  await page.getByLabel('Turkish: Correct').fill('30');
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Turkish: Wrong')).toBeFocused();
  await page.keyboard.type('8\n');
  await expect(page.getByLabel('Social Sciences: Correct')).toBeFocused();
  await page.getByLabel('Basic Mathematics: Correct').fill('25');
  await page.getByLabel('Basic Mathematics: Wrong').fill('2');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('30 correct · 8 wrong · 2 blank')).toBeVisible();
  await expect(page.getByText('+4.5')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('img', { name: 'Net by exam: 2 Jan: 45; 8 Jan: 52.5' })).toBeVisible();
});

test('the topics of a subject at the end of the picker open at the top', async ({ createAccount, openDevice }) => {
  const subjects = Array.from({ length: 20 }, (_, order) =>
    buildRecord('subjects', { name: `Subject ${order}`, order }),
  );
  const topics = Array.from({ length: 30 }, (_, order) => buildRecord('topics', { name: `Topic ${order}`, order }));
  const records = { subjects: [...subjects, { ...TEST_SUBJECT, order: 20 }], topics };
  const page = await openDevice(await createAccount({ records }), '/student/questions');
  await page.getByRole('button', { name: 'Subject and topic' }).click();

  await page.getByRole('button', { name: '30 topics' }).click();

  await expect(page.getByRole('radio', { name: 'No particular topic' })).toBeInViewport();
});

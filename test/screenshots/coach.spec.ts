import type { Page } from '@playwright/test';

import { removeLink } from '@/services/api/generated/sdk.gen';

import { expect, test } from '../support/browser/fixtures';
import { assignGroupTaskAs, COACH_PROFILE, linkAccounts } from '../support/link-fixtures';
import { buildRecord } from '../support/record-builders';
import { uploadRecords } from '../support/server-accounts';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function clickRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).first().click();
}

test('coach dashboard and tabs', async ({ t, getSeededAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await getSeededAccount('coach'));
  await expect(page.getByText('Can Demir')).toBeVisible();
  await captureScreen('coach-dashboard');
  await clickButton(page, t('coach.search.label'));
  await page.getByRole('textbox').fill('m');
  await captureScreen('coach-search');
  await clickButton(page, t('coach.search.close'));
  await page.getByRole('tab', { name: t('common.tabs.messages') }).click();
  await expect(page.getByRole('button', { name: /Zeynep Kaya/ })).toBeVisible();
  await captureScreen('coach-messages');
  await page.getByRole('tab', { name: t('common.tabs.profile') }).click();
  await captureScreen('coach-profile');
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: t('common.tabs.students') }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('coach-offline');
});

test('student detail', async ({ t, getSeededAccount, openDevice, captureScreen }) => {
  const student = await getSeededAccount('student');
  const page = await openDevice(await getSeededAccount('coach'), `/coach/student/${student.accountId}`);
  await expect(page.getByRole('button', { name: t('coach.report.open') })).toBeEnabled();
  await captureScreen('coach-student');
  await clickButton(page, t('coach.report.open'));
  await captureScreen('coach-report');
  await clickButton(page, t('common.close'));
  await clickRadio(page, t('coach.detail.sections.topics'));
  await captureScreen('coach-student-topics');
  await clickRadio(page, t('coach.detail.sections.exams'));
  await captureScreen('coach-student-exams');
  await page.getByRole('button', { name: /TYT/ }).first().click();
  await captureScreen('coach-student-exam');
  await clickButton(page, t('common.close'));
  await clickRadio(page, t('coach.detail.sections.tasks'));
  await captureScreen('coach-student-tasks');
});

test('assigned tasks', async ({ t, getSeededAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await getSeededAccount('coach'), '/coach/tasks');
  await expect(page.getByRole('button', { name: t('coach.assign.action') })).toBeVisible();
  await captureScreen('coach-tasks');
  await clickButton(page, t('coach.assign.action'));
  await clickButton(page, `${t('coach.attention.title')} (3)`);
  await captureScreen('coach-recipients');
  await clickButton(page, t('coach.recipients.continue', { count: 3 }));
  await expect(page.getByText(t('coach.assign.submitAndContinue'))).toBeVisible();
  await captureScreen('coach-assign');
  await clickButton(page, t('common.close'));
  await clickButton(page, t('coach.tasks.filterByStudent'));
  await page.getByRole('radio', { name: 'Zeynep Kaya' }).click();
  await clickRadio(page, t('coach.tasks.statuses.overdue'));
  await expect(page.getByRole('button', { name: /Zeynep Kaya/ })).toHaveCount(3);
  await captureScreen('coach-tasks-filtered');
  await clickButton(page, /Zeynep Kaya/);
  await captureScreen('coach-task');
  await clickButton(page, t('common.edit'));
  await captureScreen('coach-task-edit');
});

test('an assignment to several students', async ({ t, createAccount, openDevice, captureScreen }) => {
  const coach = await createAccount({ profile: COACH_PROFILE });
  const students = [await createAccount({ profile: { displayName: 'Can Demir' } }), await createAccount()];
  await Promise.all(students.map((student) => linkAccounts(coach, student)));
  const id = await assignGroupTaskAs(coach, students, {
    title: 'Paragraf',
    dueDate: '2027-01-10',
    targetQuestionCount: 200,
  });
  await uploadRecords(students[0], { taskCompletions: [buildRecord('taskCompletions', { id })] });
  const page = await openDevice(coach, '/coach/tasks');
  await clickButton(page, /^Paragraf/);
  await captureScreen('coach-assignment');
  await clickButton(page, t('coach.tasks.withdraw'));
  await captureScreen('coach-assignment-withdraw');
});

test('a new coach and a new student', async ({ t, createAccount, openDevice, captureScreen }) => {
  const coach = await createAccount({ profile: COACH_PROFILE });
  const student = await createAccount();
  const page = await openDevice(coach);
  await expect(page.getByText(t('coach.guide.title'))).toBeVisible();
  await captureScreen('coach-first-use');
  await page.getByRole('tab', { name: t('common.tabs.tasks') }).click();
  await expect(page.getByText(t('coach.tasks.noStudents.title'))).toBeVisible();
  await clickButton(page, t('coach.link.title'));
  await page.getByRole('textbox').click();
  await page.keyboard.insertText('K7M4PX');
  await clickButton(page, t('common.add'));
  await expect(page.getByText(t('coach.link.errors.invalidCode'))).toBeVisible();
  await captureScreen('coach-add-student');

  const linkId = await linkAccounts(coach, student);
  await clickButton(page, t('common.close'));
  await page.getByRole('tab', { name: t('common.tabs.students') }).click();
  await expect(page.getByText(t('coach.attention.noSessions'))).toBeVisible();
  await captureScreen('coach-new-student');
  await page.getByText(t('coach.attention.noSessions')).click();
  await expect(page.getByText(t('coach.detail.empty.stats.title'))).toBeVisible();
  await captureScreen('coach-student-empty');

  await removeLink({ client: student.client, path: { linkId } });
  await page.evaluate(() => window.tane.services.queryClient.invalidateQueries());
  await expect(page.getByText(t('coach.unlinked.title'))).toBeVisible();
  await captureScreen('coach-student-unlinked');
});

import { listAssignedTasks } from '@/services/api/generated/sdk.gen';

import { expect, test } from '../support/browser/fixtures';
import { assignGroupTaskAs, assignTaskAs, COACH_PROFILE, linkAccounts } from '../support/link-fixtures';

test('a coach filters assigned tasks by status and withdraws one', async ({ createAccount, openDevice }) => {
  const coach = await createAccount({ profile: COACH_PROFILE });
  const student = await createAccount();
  await linkAccounts(coach, student);
  await assignTaskAs(coach, student, { title: 'Limits', dueDate: '2027-01-05' });
  await assignTaskAs(coach, student, { title: 'Optics' });
  const page = await openDevice(coach, '/coach/tasks');

  await page.getByRole('radio', { name: 'Overdue' }).click();
  await page.getByRole('button', { name: /^Limits/ }).click();
  await page.getByRole('button', { name: 'Withdraw' }).click();
  await page.getByRole('button', { name: 'Withdraw task' }).click();

  await expect(page.getByText('No tasks here')).toBeVisible();
  await expect(page.getByText('1 open task')).toBeVisible();
});

test('a coach corrects an assignment for all its recipients', async ({ createAccount, openDevice }) => {
  const coach = await createAccount({ profile: COACH_PROFILE });
  const students = [await createAccount(), await createAccount()];
  await Promise.all(students.map((student) => linkAccounts(coach, student)));
  await assignGroupTaskAs(coach, students, { title: 'Limts' });
  const page = await openDevice(coach, '/coach/tasks');
  const titleField = page.getByRole('textbox', { name: 'Task', exact: true });

  await page.getByRole('button', { name: /^Limts/ }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await titleField.click();
  await titleField.fill('Limits');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /^Limits/ })).toContainText('2 students');
  const { data } = await listAssignedTasks({ client: coach.client });
  expect(data.tasks).toMatchObject([{ title: 'Limits' }, { title: 'Limits' }]);
});

test('scrolling loads an assignment that spans two pages of 200 tasks', async ({ createAccount, openDevice }) => {
  const coach = await createAccount({ profile: COACH_PROFILE });
  const students = await Promise.all(Array.from({ length: 7 }, () => createAccount()));
  await Promise.all(students.map((student) => linkAccounts(coach, student)));
  await assignGroupTaskAs(coach, students, { title: 'Oldest task' });
  await Promise.all(
    Array.from({ length: 28 }, (_, index) => assignGroupTaskAs(coach, students, { title: `Test ${index}` })),
  );
  const page = await openDevice(coach, '/coach/tasks');
  const oldestRow = page.getByRole('button', { name: /^Oldest task/ });
  await page.getByText('203 open tasks').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(oldestRow).toBeVisible({ timeout: 500 });
  }).toPass();

  await expect(oldestRow).toContainText('7 students');
});

test('a coach removes a student', async ({ createAccount, openDevice }) => {
  const coach = await createAccount({ profile: COACH_PROFILE });
  await linkAccounts(coach, await createAccount());
  const page = await openDevice(coach);

  await page.getByRole('button', { name: /^Deniz Kaya/ }).click();
  await page.getByRole('button', { name: 'Remove Deniz Kaya' }).click();
  await page.getByRole('button', { name: 'Remove student' }).click();

  await expect(page.getByText('Add your first student')).toBeVisible();
});

import { expect, test } from '../support/browser/fixtures';
import { assignTaskAs, COACH_PROFILE, linkAccounts } from '../support/link-fixtures';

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

test('scrolling loads the second page of assigned tasks', async ({ createAccount, openDevice }) => {
  const [coach, student] = await Promise.all([createAccount({ profile: COACH_PROFILE }), createAccount()]);
  await linkAccounts(coach, student);
  await assignTaskAs(coach, student, { title: 'Oldest task' });
  await Promise.all(Array.from({ length: 50 }, () => assignTaskAs(coach, student)));
  const page = await openDevice(coach, '/coach/tasks');
  await page.getByText('51 open tasks').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('Oldest task')).toBeVisible({ timeout: 500 });
  }).toPass();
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

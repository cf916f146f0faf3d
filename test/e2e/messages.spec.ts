import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser/fixtures';
import { COACH_PROFILE, linkAccounts } from '../support/link-fixtures';

async function sendMessage(page: Page, body: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test('a coach and a student converse across a lost connection', async ({ createAccount, openDevice }) => {
  const student = await createAccount();
  const coach = await createAccount({ profile: COACH_PROFILE });
  const coachPage = await openDevice(coach, `/messages/${await linkAccounts(coach, student)}`);
  await sendMessage(coachPage, 'How was the exam?');
  await expect(coachPage.getByRole('group', { name: /How was the exam.*Sent$/ })).toBeVisible();

  const studentPage = await openDevice(student);
  await studentPage.getByRole('button', { name: 'Messages, 1 unread' }).click();
  await studentPage.getByRole('button', { name: 'Murat Aydın, 1 unread' }).click();
  await expect(coachPage.getByRole('group', { name: /How was the exam.*Read$/ })).toBeVisible();

  await studentPage.context().setOffline(true);
  await sendMessage(studentPage, '78 net!');
  await expect(studentPage.getByText('Not sent', { exact: true })).toBeVisible();
  await studentPage.context().setOffline(false);
  await studentPage.getByRole('button', { name: 'Send again' }).click();

  await expect(studentPage.getByRole('group', { name: /78 net!.*Read$/ })).toBeVisible();
  await expect(coachPage.getByRole('group', { name: '78 net!' })).toHaveCount(1);
});

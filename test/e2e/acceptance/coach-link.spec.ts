import { expect, test } from '../../support/browser/fixtures';
import { COACH_PROFILE } from '../../support/link-fixtures';

test("a coach who enters a student's code sees the student on the dashboard", async ({ createAccount, openDevice }) => {
  const studentDevice = await openDevice(await createAccount(), '/student/coaches');
  const coachDevice = await openDevice(await createAccount({ profile: COACH_PROFILE }));
  await studentDevice.getByRole('button', { name: 'Create invite code' }).click();
  const code = await studentDevice.getByRole('img', { name: /^Invite code/ }).textContent();

  await coachDevice.getByRole('button', { name: 'Enter code' }).click();
  await coachDevice.getByRole('textbox', { name: 'Invite code' }).click();
  await coachDevice.keyboard.insertText(code.toLowerCase());
  await coachDevice.getByRole('button', { name: 'Add', exact: true }).click();

  await expect(coachDevice.getByRole('button', { name: /^Deniz Kaya/ })).toContainText('No focus session yet');
});

import { expect, test } from '../../support/browser/fixtures';
import { COACH_PROFILE, linkAccounts } from '../../support/link-fixtures';

test('an assigned task notifies the student and is listed as open', async ({ createAccount, openDevice, server }) => {
  const coach = await createAccount({ profile: COACH_PROFILE });
  const student = await createAccount();
  await linkAccounts(coach, student);
  const coachDevice = await openDevice(coach);

  await coachDevice.getByRole('button', { name: /^Deniz Kaya/ }).click();
  await coachDevice.getByRole('button', { name: 'Assign task' }).click();
  await coachDevice.getByRole('radio', { name: 'Tomorrow' }).click();
  await coachDevice.getByRole('textbox', { name: 'Task' }).fill('Review optics');
  await coachDevice.getByRole('button', { name: 'Assign', exact: true }).click();
  await expect(coachDevice.getByRole('dialog')).toBeHidden();

  const { data: pushes } = await server.controls.get('/pushes');
  expect(pushes).toContainEqual(
    expect.objectContaining({ profileId: student.accountId, body: expect.stringContaining('Review optics') }),
  );
  const studentDevice = await openDevice(student, '/notifications');
  await expect(studentDevice.getByRole('button', { name: /Review optics/ })).toContainText('Murat Aydın');
  await studentDevice.evaluate(() => window.tane.openRoute('/student/tasks'));
  await expect(studentDevice.getByRole('checkbox', { name: 'Review optics' })).not.toBeChecked();
});

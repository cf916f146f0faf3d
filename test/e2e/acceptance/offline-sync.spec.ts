import { expect, test } from '../../support/browser/fixtures';
import { TEST_SUBJECT } from '../../support/record-builders';

test('an entry added offline reaches a second device after reconnecting', async ({ createAccount, openDevice }) => {
  const account = await createAccount({ records: { subjects: [TEST_SUBJECT] } });
  const firstDevice = await openDevice(account, '/student/questions');
  await firstDevice.context().setOffline(true);

  await firstDevice.getByRole('button', { name: 'Add entry' }).click();
  await firstDevice.getByRole('button', { name: 'Solved +20' }).click();
  await firstDevice.getByRole('textbox', { name: 'Correct' }).fill('16');
  await firstDevice.getByRole('button', { name: 'Save' }).click();
  await expect(firstDevice.getByText('16 correct · 4 wrong')).toBeVisible();
  const secondDevice = await openDevice(account, '/student/questions');
  await expect(secondDevice.getByText('No questions yet')).toBeVisible();

  const uploadResponse = firstDevice.waitForResponse(
    (response) => response.ok() && (response.request().postData() ?? '').includes('questionEntries'),
  );
  await firstDevice.context().setOffline(false);
  await uploadResponse;
  await secondDevice.reload();

  await expect(secondDevice.getByText('16 correct · 4 wrong')).toBeVisible();
});

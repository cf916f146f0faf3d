import { expect, test } from '../support/browser/fixtures';

test('a task is added, edited, completed, reopened, deleted and restored, and reaches another device', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount();
  const page = await openDevice(account, '/student/tasks');
  const titleField = page.getByRole('textbox', { name: 'Task' });
  const checkbox = page.getByRole('checkbox', { name: 'Optics, chapter 2' });

  await page.getByRole('button', { name: 'Add a task', exact: true }).first().click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await titleField.fill('Optics');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeVisible();

  await page.getByRole('button', { name: /^Optics/ }).click();
  await titleField.click();
  await titleField.fill('Optics, chapter 2');
  await page.getByRole('button', { name: 'Save' }).click();

  await checkbox.click();
  await expect(page.getByRole('heading', { name: 'All done!' })).toBeVisible();
  await checkbox.click();
  await expect(checkbox).not.toBeChecked();

  await page.getByRole('button', { name: /^Optics/ }).click();
  await page.getByRole('button', { name: 'Delete task' }).click();
  await expect(checkbox).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();

  await page.evaluate(() => window.tane.services.sync.syncNow());
  const secondPage = await openDevice(account);
  await expect(secondPage.getByRole('checkbox', { name: 'Optics, chapter 2' })).not.toBeChecked();
});

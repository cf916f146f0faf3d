import { expect, test } from '../support/browser/fixtures';

test('unreadable storage', async ({ t, consoleProblems, createAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await createAccount());
  await page.evaluate(() => {
    const profileKeys = Object.keys(localStorage).filter((key) => key.includes('profiles'));
    localStorage.setItem(profileKeys[0], '{');
  });

  await page.reload();
  await expect(page.getByText(t('common.recovery.readTitle'))).toBeVisible();
  await captureScreen('recovery-read-failure');

  await page.getByRole('button', { name: t('auth.reset.action') }).click();
  await expect(page.getByText(t('auth.reset.title'))).toBeVisible();
  await captureScreen('recovery-reset-dialog');
  expect(consoleProblems.splice(0)).toEqual([expect.stringContaining('Reading local storage failed')]);
});

test('full storage', async ({ t, consoleProblems, createAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await createAccount());

  await page.evaluate(() => {
    const { adapters, device } = window.tane.services;
    adapters.storage.setItem = () => Promise.reject(new Error('disk is full'));
    device.updateSettings({});
  });
  await expect(page.getByText(t('common.recovery.writeFailed'))).toBeVisible();
  await captureScreen('recovery-write-failure');

  await page.close();
  expect(consoleProblems.splice(0).filter((problem) => !problem.includes('disk is full'))).toEqual([]);
});

test('render error', async ({ t, consoleProblems, createAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await createAccount({ profile: { reminderTime: '20:00' } }), '/settings');
  await page.evaluate(() => {
    window.tane.services.adapters.DateTimePicker = () => {
      throw new Error('picker failed to render');
    };
  });
  // A development bundle covers the app with its own error overlay.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none !important; }' });

  await page.getByRole('button', { name: t('settings.reminder.title') }).click();
  await page.getByRole('button', { name: `${t('settings.reminder.time')}: ` }).click();
  await expect(page.getByText(t('common.recovery.crashMessage'))).toBeVisible();
  await captureScreen('recovery-render-error');

  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('common.recovery.crashMessage'))).toBeHidden();
  expect(consoleProblems.splice(0).filter((problem) => !problem.includes('picker failed to render'))).toEqual([]);
});

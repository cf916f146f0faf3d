import type { Page } from '@playwright/test';

import { getProfile } from '@/services/api/generated/sdk.gen';
import { ACCOUNTS_KEY_PREFIX } from '@/services/storage/account-state';

import { expect, test } from '../support/browser/fixtures';
import { signInThroughApi } from '../support/server-accounts';

async function listAccountKeys(page: Page) {
  const keys = await page.evaluate(() => Object.keys(localStorage));
  return keys.filter((key) => key.startsWith(ACCOUNTS_KEY_PREFIX));
}

test('a new user goes from the emailed code through setup to Today, in the language chosen on Welcome', async ({
  server,
  openDevice,
}) => {
  const email = 'yeni.ogrenci@example.com';
  const page = await openDevice(null);
  const continueButton = page.getByRole('button', { name: 'Devam et' });

  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await page.getByRole('textbox').fill(email);
  await page.getByRole('button', { name: 'Kodu gönder' }).click();
  await page.waitForURL(/auth\/code/);
  await page.getByLabel('6 haneli kod').fill((await server.getLastEmail(email)).code);
  await page.getByLabel('Ad soyad').fill('Işıl Çelik');
  await continueButton.click();
  await page.getByRole('radio', { name: 'LGS' }).click();
  await continueButton.click();
  await page.getByRole('radio', { name: 'Düzenli' }).click();
  await continueButton.click();
  await page.getByRole('button', { name: 'Listeyi ekle ve başla' }).click();

  await expect(page.getByRole('heading', { name: 'Merhaba Işıl' })).toBeVisible();
  const { client } = await signInThroughApi(server, email);
  await expect(async () => {
    const { data: profile } = await getProfile({ client });
    expect(profile).toMatchObject({ role: 'student', examTrack: 'LGS', language: 'tr', dailyMinutesGoal: 150 });
  }).toPass();
});

test('sign-out warns about an unsynced record and then clears the device', async ({ createAccount, openDevice }) => {
  const page = await openDevice(await createAccount(), '/settings');
  await page.route('**/sync', (route) => route.abort());
  await page.getByRole('radio', { name: 'Neon' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('1 record hasn’t synced yet.')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('Sign in or create an account')).toBeVisible();
  await expect.poll(() => listAccountKeys(page)).toEqual([]);
});

test('deleting the account clears this device and a second one', async ({ createAccount, openDevice }) => {
  const account = await createAccount();
  const tablet = await openDevice(account);
  const phone = await openDevice(account, '/settings');

  await phone.getByRole('button', { name: 'Delete account' }).click();
  await phone.getByRole('checkbox').click();
  await phone.getByRole('button', { name: 'Delete my account' }).click();
  await expect(phone.getByText('Sign in or create an account')).toBeVisible();
  await tablet.reload();

  await expect(tablet.getByText('Sign in or create an account')).toBeVisible();
  await expect.poll(() => listAccountKeys(phone)).toEqual([]);
  await expect.poll(() => listAccountKeys(tablet)).toEqual([]);
});

test('a coach who becomes a student reaches Today with a goal', async ({ createAccount, openDevice }) => {
  const account = await createAccount({ profile: { role: 'coach' } });
  const page = await openDevice(account, '/settings');

  await page.getByRole('button', { name: 'Role' }).click();
  await page.getByRole('radio', { name: 'Intense' }).click();
  await page.getByRole('button', { name: 'Switch to student' }).click();

  await expect(page.getByRole('progressbar', { name: 'Minutes: 0 of 300' })).toBeVisible();
  expect((await getProfile({ client: account.client })).data.role).toBe('student');
});

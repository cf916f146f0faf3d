import { expect, test } from '../support/browser/fixtures';
import { buildAccountRecords } from '../support/record-builders';
import { signInThroughApi, uploadRecords } from '../support/server-accounts';

test('a returning student signs in with the emailed code', async ({ server, openDevice }) => {
  const account = await signInThroughApi(server, 'ali@example.com');
  await uploadRecords(account, buildAccountRecords(account.accountId, { profile: { displayName: 'Ali Demir' } }));
  const page = await openDevice(null);

  await page.getByLabel('Email address').fill(' ALI@Example.com ');
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  const { code } = await server.getLastEmail('ali@example.com');
  await page.getByLabel('6-digit code').fill(code);

  await expect(page.getByRole('heading', { name: 'Hi, Ali' })).toBeVisible();
});

test('a wrong code shows an error', async ({ openDevice }) => {
  const page = await openDevice(null);

  await page.getByLabel('Email address').fill('wrong-code@tane.test');
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('6-digit code').fill('000000');

  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
});

test('the student stays signed in after a restart', async ({ createAccount, openDevice }) => {
  const page = await openDevice(await createAccount());

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Hi, Deniz' })).toBeVisible();
});

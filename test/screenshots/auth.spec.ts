import { expect, test } from '../support/browser/fixtures';
import { DAY_MS } from '../support/test-time';

test('sign-in', async ({ server, variant, t, openDevice, captureScreen }) => {
  const email = variant.hasLongNames ? 'abdurrahman.kucukkaragozoglugil2009@ogrenci.example.com' : 'elif@example.com';
  const page = await openDevice(null);
  const submitButton = page.getByRole('button', { name: t('auth.email.submit') });
  await expect(submitButton).toBeVisible();
  await captureScreen('auth-welcome');

  await page.getByLabel(t('auth.email.label')).fill('elif@');
  await submitButton.click();
  await expect(page.getByText(t('auth.email.invalid'))).toBeVisible();
  await captureScreen('auth-invalid-email');

  await page.getByLabel(t('auth.email.label')).fill(email);
  await page.route('**/auth/request', (route) => route.abort(), { times: 1 });
  await submitButton.click();
  await expect(page.getByText(t('common.errors.offline'))).toBeVisible();
  await captureScreen('auth-offline');

  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('auth.code.title'))).toBeVisible();
  await captureScreen('auth-code');

  const { code } = await server.getLastEmail(email);
  await page.getByLabel(t('auth.code.label')).fill(code.replace(/\d/g, (digit) => String(9 - Number(digit))));
  await expect(page.getByText(t('auth.code.invalid'))).toBeVisible();
  await captureScreen('auth-wrong-code');

  await page.route('**/sync', (route) => route.abort());
  await page.getByLabel(t('auth.code.label')).fill(code);
  await expect(page.getByRole('button', { name: t('auth.signOut.action') })).toBeVisible();
  await captureScreen('auth-first-sync-offline');

  await page.route('**/sync', () => undefined);
  await page.reload();
  await expect(page.getByText(t('auth.firstSync.title'))).toBeVisible();
  await captureScreen('auth-first-sync');
});

test('expired token', async ({ t, clock, createAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await createAccount());

  await clock.advanceByMs(91 * DAY_MS);
  await page.reload();
  await expect(page.getByText(t('auth.renew.banner'))).toBeVisible();
  await captureScreen('auth-renew-banner');

  await page.getByRole('button', { name: t('auth.code.submit') }).click();
  await expect(page.getByRole('button', { name: t('auth.email.submit') })).toBeVisible();
  await captureScreen('auth-renew');
});

test('unknown link', async ({ t, openDevice, captureScreen }) => {
  const page = await openDevice(null, '/no-such-page');

  await expect(page.getByText(t('common.recovery.notFoundTitle'))).toBeVisible();
  await captureScreen('not-found');
});

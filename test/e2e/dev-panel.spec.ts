import { expect, test } from '../support/browser/fixtures';

test('Alt+P opens the panel at phone width', async ({ openDevice }) => {
  const page = await openDevice(null);

  await page.getByLabel('Email address').press('Alt+p');

  await expect(page.getByRole('heading', { name: 'Test logins' })).toBeVisible();
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1366, height: 900 } });

  test('the panel signs the test student in and ends a running block', async ({ server, openDevice }) => {
    await server.controls.post('/seed');
    const page = await openDevice(null, '/', { notifier: { permission: 'granted' } });
    const app = page.frameLocator('iframe');

    await page.getByRole('button', { name: 'Sign in as student@tane.test' }).click();
    await app.getByRole('button', { name: 'Start focus', exact: true }).click();
    await page.getByRole('button', { name: 'Advance to the end of the block' }).click();

    await expect(app.getByRole('dialog').getByText('25 minutes done!')).toBeVisible();
  });
});

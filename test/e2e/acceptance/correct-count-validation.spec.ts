import { expect, test } from '../../support/browser/fixtures';
import { TEST_SUBJECT } from '../../support/record-builders';
import { MINUTE_MS } from '../../support/test-time';

test('the end-of-block sheet refuses 12 correct of 10 solved', async ({ clock, createAccount, openDevice }) => {
  const account = await createAccount({ records: { subjects: [TEST_SUBJECT] } });
  const page = await openDevice(account, '/', { notifier: { permission: 'granted' } });
  await page.getByRole('button', { name: 'Start focus' }).click();
  await clock.advanceByMs(25 * MINUTE_MS);
  const sheet = page.getByRole('dialog', { name: '25 minutes done!' });

  await sheet.getByRole('textbox', { name: 'Solved' }).click();
  await sheet.getByRole('textbox', { name: 'Solved' }).fill('10');
  await sheet.getByRole('textbox', { name: 'Correct' }).fill('12');
  await sheet.getByRole('button', { name: 'Save and start break' }).click();

  await expect(sheet).toMatchAriaSnapshot(`
    - textbox "Correct": "12"
    - alert: Correct can’t be more than solved.
    - textbox "Blank"
  `);
  expect(await page.evaluate(() => window.tane.services.store.getState().tables.questionEntries)).toEqual({});
});

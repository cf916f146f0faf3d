import { listCardRecords } from '@/services/api/generated/sdk.gen';

import { clickButton } from '../../support/browser/click-button';
import { expect, test } from '../../support/browser/fixtures';
import { SAMPLE_NOTES } from '../../support/sample-notes';
import { HOUR_MS } from '../../support/test-time';

test('notes become a deck of editable cards, with no request during generation', async ({
  clock,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount();
  const page = await openDevice(account, '/student/ai', { model: { isSuspended: true } });
  await page.getByRole('button', { name: 'Turn your notes into a deck' }).click();
  await page.getByLabel('Your notes').fill(SAMPLE_NOTES.en);
  await clickButton(page, 'Generate cards');
  await expect(page.getByText('Writing your cards…')).toBeVisible();

  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  // A return to the foreground after an hour asks for a sync and for every polled query.
  await clock.advanceByMs(HOUR_MS);
  await page.waitForFunction(() => window.tane.services.sync.status.getState().isSyncing);
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
  expect(requestUrls).toEqual([]);
  await page.evaluate(() => window.tane.standIns.model.state.setState({ isSuspended: false }));
  await expect.poll(() => requestUrls).toContainEqual(expect.stringContaining('/sync'));

  await clickButton(page, 'Remove card 6');
  await clickButton(page, 'Save 5 cards');
  await page.getByLabel('Deck name').click();
  await page.getByLabel('Deck name').fill('The cell');
  await clickButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'The cell' })).toBeVisible();
  await page.getByRole('button', { name: 'Ribosome' }).click();
  await page.getByLabel('Back (answer)').click();
  await page.getByLabel('Back (answer)').fill('It builds proteins');
  await clickButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'It builds proteins' })).toBeVisible();
  await page.evaluate(() => window.tane.services.sync.syncNow());
  const { data } = await listCardRecords({ client: account.client });
  expect(data.records).toHaveLength(5);
  expect(data.records).toContainEqual(expect.objectContaining({ back: 'It builds proteins' }));
});

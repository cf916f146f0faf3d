import { expect, test } from '../../support/browser/fixtures';
import { buildGoalDays, buildRecord } from '../../support/record-builders';

const GENERATE_BUTTON = { name: /generate|from notes|into a deck|quiz|today’s tip|summary/i };

test('without a model, AI Tools explains why and no screen offers generation', async ({
  createAccount,
  openDevice,
}) => {
  const deck = buildRecord('decks');
  const cards = Array.from({ length: 5 }, () => buildRecord('cards', { deckId: deck.id }));
  const account = await createAccount({ records: { ...buildGoalDays(['2027-01-07']), decks: [deck], cards } });
  const page = await openDevice(account, '/student/stats', { model: { mode: 'unavailable' } });
  await expect(page.getByRole('radio', { name: 'Minutes' })).toBeVisible();
  await expect(page.getByRole('button', GENERATE_BUTTON)).toHaveCount(0);
  await page.getByRole('tab', { name: 'Today' }).click();
  await expect(page.getByRole('button', { name: 'AI Tools' })).toBeVisible();
  await expect(page.getByRole('button', GENERATE_BUTTON)).toHaveCount(0);

  await page.getByRole('button', { name: 'AI Tools' }).click();

  await expect(page.getByRole('heading', { name: 'AI isn’t available on this phone' })).toBeVisible();
  await expect(page.getByRole('button', GENERATE_BUTTON)).toHaveCount(0);
  await page.getByRole('button', { name: deck.title }).click();
  await expect(page.getByRole('button', { name: 'Add card' })).toBeVisible();
  await expect(page.getByRole('button', GENERATE_BUTTON)).toHaveCount(0);
});

import { clickButton } from '../support/browser/click-button';
import { expect, test } from '../support/browser/fixtures';
import { LONGEST_NAMES, type Variant } from '../support/browser/variant';
import { buildRecord, TEST_SUBJECT } from '../support/record-builders';

const CARD_TEXTS = {
  en: { front: 'Which organelle makes most of a cell’s ATP?', back: 'The mitochondrion' },
  tr: { front: 'Hücrede ATP’nin çoğunu hangi organel üretir?', back: 'Mitokondri' },
};

const LONGEST_CARD = {
  front: ''.padEnd(200, `${LONGEST_NAMES.topic} `),
  back: ''.padEnd(400, `${LONGEST_NAMES.subject} `),
};

function buildDeckRecords({ hasLongNames, language }: Variant) {
  const subject = {
    ...TEST_SUBJECT,
    name: hasLongNames ? LONGEST_NAMES.subject : 'Biyoloji',
    iconName: 'leaf',
    colorIndex: 2,
  };
  const topic = buildRecord('topics', { name: hasLongNames ? LONGEST_NAMES.topic : 'Hücre' });
  const deck = buildRecord('decks', { title: topic.name, topicId: topic.id });
  const cardText = hasLongNames ? LONGEST_CARD : CARD_TEXTS[language];
  const cards = Array.from({ length: 3 }, () => buildRecord('cards', { ...cardText, deckId: deck.id }));
  return { deck, records: { subjects: [subject], topics: [topic], decks: [deck], cards } };
}

test('a deck and its review', async ({ t, variant, createAccount, openDevice, captureScreen }) => {
  const { deck, records } = buildDeckRecords(variant);
  const page = await openDevice(await createAccount({ records }), '/student/decks');
  await expect(page.getByRole('button', { name: deck.title })).toBeVisible();
  await captureScreen('decks-list');

  await page.getByRole('button', { name: deck.title }).click();
  await captureScreen('decks-detail');

  await clickButton(page, t('decks.review.start'));
  await captureScreen('decks-review-front');

  await clickButton(page, t('decks.review.showAnswer'));
  await captureScreen('decks-review-back');

  const goodButton = page.getByRole('button', { name: `${t('decks.review.ratings.good')}:` });
  await goodButton.click();
  await clickButton(page, t('decks.review.showAnswer'));
  await goodButton.click();
  await clickButton(page, t('decks.review.showAnswer'));
  await goodButton.click();
  await captureScreen('decks-review-finished');
});

test('a new deck', async ({ t, createAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await createAccount(), '/student/decks');
  await clickButton(page, t('decks.newDeck'));
  await clickButton(page, t('common.save'));
  await captureScreen('decks-form');

  await page.getByLabel(t('decks.form.title')).fill('Hormonlar');
  await clickButton(page, t('common.save'));
  await expect(page.getByText(t('decks.detail.emptyTitle'))).toBeVisible();
  await captureScreen('decks-detail-empty');

  await clickButton(page, t('decks.card.add'));
  await captureScreen('decks-card-form');
});

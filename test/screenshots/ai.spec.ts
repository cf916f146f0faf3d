import { clickButton } from '../support/browser/click-button';
import { expect, test } from '../support/browser/fixtures';
import { buildRecord } from '../support/record-builders';
import { SAMPLE_NOTES } from '../support/sample-notes';

test('AI Tools with a model', async ({ t, getSeededAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await getSeededAccount('student'), '/student/ai');
  await expect(page.getByText(t('ai.cards.hint'))).toBeVisible();
  await captureScreen('ai-tools');

  await clickButton(page, t('ai.tip.generate'));
  await clickButton(page, t('ai.weekly.generate'));
  await expect(page.getByText(t('ai.weekly.generating'))).toBeHidden();
  await page.getByText(t('ai.privacy')).scrollIntoViewIfNeeded();
  await captureScreen('ai-tools-summary');

  await clickButton(page, t('common.back'));
  await page.getByRole('button', { name: t('ai.title') }).scrollIntoViewIfNeeded();
  await captureScreen('ai-home-tip');
});

test('AI Tools without a model', async ({ t, createAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await createAccount(), '/student/ai', { model: { mode: 'unavailable' } });
  await expect(page.getByText(t('ai.unavailable.title'))).toBeVisible();
  await captureScreen('ai-unavailable');
});

test('flashcard generation', async ({ t, variant, createAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await createAccount(), '/student/ai/flashcards', {
    model: { mode: 'malformed', isSuspended: true },
  });
  await page.getByLabel(t('ai.notes.label')).fill(SAMPLE_NOTES[variant.language].repeat(18));
  await captureScreen('ai-notes-too-long');

  await page.getByLabel(t('ai.notes.label')).fill(SAMPLE_NOTES[variant.language]);
  await clickButton(page, t('ai.cards.generate'));
  await captureScreen('ai-generating');

  await page.evaluate(() => window.tane.standIns.model.state.setState({ isSuspended: false }));
  await expect(page.getByText(t('ai.failed'))).toBeVisible();
  await captureScreen('ai-failed');

  await page.evaluate(() => window.tane.standIns.model.state.setState({ mode: 'available' }));
  await clickButton(page, t('ai.cards.generate'));
  await expect(page.getByText(t('ai.cards.ready', { count: 6 }))).toBeVisible();
  await captureScreen('ai-draft-cards');

  await clickButton(page, t('ai.cards.save', { count: 6 }));
  await captureScreen('ai-save-cards');
});

test('a quiz', async ({ t, variant, createAccount, openDevice, captureScreen }) => {
  const account = await createAccount({ records: { decks: [buildRecord('decks')] } });
  const page = await openDevice(account, '/student/ai/quiz');
  await page.getByLabel(t('ai.notes.label')).fill(SAMPLE_NOTES[variant.language]);
  await captureScreen('quiz-source');

  await page.getByRole('radio', { name: t('ai.quiz.sources.deck') }).click();
  await page.getByRole('button', { name: t('decks.chooseDeck') }).click();
  await captureScreen('quiz-deck-picker');
  await page.getByRole('dialog').getByRole('radio').click();
  await captureScreen('quiz-deck-too-small');
  await page.getByRole('radio', { name: t('ai.quiz.sources.notes') }).click();

  // Descending sort keys reverse every shuffle, so the correct option is always D.
  await page.evaluate(() => {
    let sortKey = 1;
    Math.random = () => (sortKey *= 0.99);
  });
  await clickButton(page, t('ai.quiz.generate'));
  const firstOption = page.getByRole('button', { name: /^A: / });
  await expect(firstOption).toBeVisible();
  await captureScreen('quiz-question');

  await firstOption.click();
  await captureScreen('quiz-feedback');

  await clickButton(page, t('common.close'));
  await captureScreen('quiz-leave');
  await clickButton(page, t('ai.quiz.discard.cancel'));

  async function answerNextQuestion() {
    await clickButton(page, t('ai.quiz.next'));
    await page.getByRole('button', { name: /^D: / }).click();
  }
  await answerNextQuestion();
  await answerNextQuestion();
  await answerNextQuestion();
  await answerNextQuestion();
  await clickButton(page, t('ai.quiz.showResult'));
  await captureScreen('quiz-result');
});

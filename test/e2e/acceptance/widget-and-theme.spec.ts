import { THEMES } from '@/theme/themes';

import { expect, test } from '../../support/browser/fixtures';
import { TEST_SUBJECT } from '../../support/record-builders';

test('the widget shows 5 logged questions, and the app restyles at once', async ({ t, createAccount, openDevice }) => {
  const account = await createAccount({ profile: { theme: 'neon' }, records: { subjects: [TEST_SUBJECT] } });
  const page = await openDevice(account, '/student/questions');
  const getSnapshot = () => page.evaluate(() => window.tane.standIns.widgets.state.getState().snapshot);
  const getQuestionCount = async () => (await getSnapshot())?.entries[0]?.questions.value;
  await expect.poll(getQuestionCount).toBe(0);

  await page
    .getByRole('button', { name: t('questions.addEntry') })
    .first()
    .click();
  await page.getByRole('textbox', { name: t('common.counts.solved') }).click();
  await page.getByRole('textbox', { name: t('common.counts.solved') }).fill('5');
  await page.getByRole('textbox', { name: t('common.counts.correct') }).fill('4');
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await expect.poll(getQuestionCount).toBe(5);

  await page.evaluate(() => window.tane.openRoute('/settings'));
  const heading = page.getByRole('heading', { name: t('settings.sections.appearance') });
  await expect(heading).toHaveCSS('color', 'rgb(244, 243, 255)');
  await page.getByRole('radio', { name: t('settings.theme.playful') }).click();

  await expect(heading).toHaveCSS('color', 'rgb(25, 21, 54)');
  await expect.poll(getSnapshot).toMatchObject({ palette: { surface: THEMES.playful.colors.surface } });
  await page.getByRole('button', { name: t('settings.widgets.title') }).click();
  await expect(page.getByRole('img', { name: 'Mathematics, 5 of 20 questions' })).toBeVisible();
});

import { expect, test } from '../support/browser/fixtures';
import { LONGEST_NAMES } from '../support/browser/variant';

test('role setup', async ({ t, variant, createAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await createAccount({ profile: null }));
  const continueButton = page.getByRole('button', { name: t('common.continue') });

  await page.getByRole('radio', { name: t('setup.roles.coach.description') }).click();
  await page.getByRole('button', { name: t('setup.identity.finishAsCoach') }).click();
  await expect(page.getByText(t('common.validation.required'))).toBeVisible();
  await captureScreen('setup-coach-without-name');

  await page.getByRole('radio', { name: t('setup.roles.student.description') }).click();
  await page.getByLabel(t('setup.name')).fill(variant.hasLongNames ? LONGEST_NAMES.person : 'Elif Yılmaz');
  await captureScreen('setup-identity');

  await continueButton.click();
  await page.getByRole('radio', { name: t('subjects.starter.lists.SAY') }).click();
  await captureScreen('setup-exam');

  await continueButton.click();
  await page.getByRole('radio', { name: t('setup.goalPresets.steady') }).click();
  await captureScreen('setup-goal');

  await continueButton.click();
  await expect(page.getByText(t('setup.subjects.title'))).toBeVisible();
  await captureScreen('setup-subjects');
});

import { expect, test } from '../support/browser/fixtures';
import { LONGEST_NAMES } from '../support/browser/variant';
import { buildRecord, TEST_SUBJECT } from '../support/record-builders';

test('student settings', async ({ t, getSeededAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await getSeededAccount('student'), '/settings');
  async function captureSheet(rowTitle: string, screenName: string) {
    await page.getByRole('button', { name: new RegExp(`^${rowTitle}`) }).click();
    const closeButton = page.getByRole('button', { name: t('common.close') });
    await expect(closeButton).toBeInViewport();
    await captureScreen(screenName);
    await closeButton.click();
  }

  await expect(page.getByText(t('settings.sections.appearance'))).toBeVisible();
  await captureScreen('settings');
  await captureSheet(t('settings.hero.editName'), 'settings-name');
  await captureSheet(t('settings.goal.title'), 'settings-goal');
  await captureSheet(t('setup.examTrack'), 'settings-exam');
  await captureSheet(t('settings.role.title'), 'settings-role');
  await captureSheet(t('settings.export.title'), 'settings-export');
  await captureSheet(t('settings.deletion.title'), 'settings-deletion');

  await page.getByRole('button', { name: t('auth.signOut.action') }).scrollIntoViewIfNeeded();
  await captureScreen('settings-end');

  await page.getByRole('button', { name: t('settings.privacy.title') }).click();
  await expect(page.getByText(t('settings.privacy.headline'))).toBeVisible();
  await captureScreen('settings-privacy');
});

test('reminder without notification permission', async ({ t, createAccount, openDevice, captureScreen }) => {
  const account = await createAccount({ profile: { reminderTime: '20:00' } });
  const page = await openDevice(account, '/settings', { notifier: { permission: 'denied' } });

  await page.getByRole('button', { name: t('settings.reminder.title') }).click();
  await expect(page.getByRole('switch')).toBeInViewport();
  await captureScreen('settings-reminder');
});

test('coach settings', async ({ t, createAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await createAccount({ profile: { role: 'coach' } }), '/settings');
  await expect(page.getByText(t('settings.sections.appearance'))).toBeVisible();
  await captureScreen('settings-coach');

  const refusal = { status: 409, json: { error: { code: 'has_active_links', message: '' } } };
  await page.route('**/profile/role', (route) => route.fulfill(refusal));
  await page.getByRole('button', { name: t('settings.role.title') }).click();
  await page.getByRole('button', { name: t('settings.role.switchTo.student') }).click();
  await expect(page.getByText(t('settings.role.hasLinks.coach'))).toBeVisible();
  await captureScreen('settings-role-refused');
});

test('sync', async ({ t, variant, createAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await createAccount(), '/settings/sync');
  await expect(page.getByText(t('sync.states.synced.title'))).toBeVisible();
  await captureScreen('sync');

  const invalidSubject = {
    ...TEST_SUBJECT,
    name: variant.hasLongNames ? LONGEST_NAMES.subject : 'Geometri',
    colorIndex: -1,
  };
  await page.route('**/sync', (route) => route.abort());
  await page.evaluate(
    ({ subject, entry }) => {
      window.tane.services.records.saveRecord('subjects', subject.id, subject);
      window.tane.services.records.saveRecord('questionEntries', entry.id, entry);
    },
    { subject: invalidSubject, entry: buildRecord('questionEntries') },
  );
  await expect(page.getByText(t('sync.states.offline.message'))).toBeVisible();
  await captureScreen('sync-offline');

  await page.unroute('**/sync');
  await page.getByRole('button', { name: t('sync.syncNow') }).click();
  await page.getByText(t('sync.reasons.invalid_record')).scrollIntoViewIfNeeded();
  await captureScreen('sync-refused');
});

import { clickButton } from '../support/browser/click-button';
import { expect, test } from '../support/browser/fixtures';
import { LONGEST_NAMES, type Variant } from '../support/browser/variant';
import { buildRecord, TEST_SUBJECT } from '../support/record-builders';
import { HOUR_MS, MINUTE_MS } from '../support/test-time';

const GRANTED = { notifier: { permission: 'granted' } } as const;

function buildCatalog({ hasLongNames }: Variant) {
  const subject = { ...TEST_SUBJECT, name: hasLongNames ? LONGEST_NAMES.subject : 'Matematik' };
  const topic = buildRecord('topics', { name: hasLongNames ? LONGEST_NAMES.topic : 'Fonksiyonlar' });
  return { subject, topic, records: { subjects: [subject], topics: [topic] } };
}

test('a work block', async ({ t, variant, clock, createAccount, openDevice, captureScreen }) => {
  const { subject, topic, records } = buildCatalog(variant);
  const account = await createAccount({ records, goal: { dailyMinutesGoal: 25, dailyQuestionsGoal: 5 } });
  const page = await openDevice(account, '/student/focus');
  await page.getByRole('button', { name: t('picker.label') }).click();
  await page.getByRole('dialog').getByText(subject.name).click();
  await page.getByRole('dialog').getByText(topic.name).click();
  await captureScreen('timer-ready-first-use');

  await clickButton(page, t('timer.controls.start'));
  await expect(page.getByText(t('timer.permission.title'))).toBeVisible();
  await captureScreen('timer-permission');

  await clickButton(page, t('timer.permission.allow'));
  await clock.advanceByMs(7 * MINUTE_MS);
  await page.getByRole('button', { name: `${t('common.counts.correct')}:` }).click({ clickCount: 7 });
  await page.getByRole('button', { name: `${t('common.counts.wrong')}:` }).click({ clickCount: 2 });
  await expect(page.getByText(t('timer.counter.title', { count: 9 }))).toBeVisible();
  await captureScreen('timer-running');

  await clickButton(page, t('timer.desk.open'));
  await expect(page).toHaveURL(/desk/);
  await captureScreen('timer-desk');
  await clickButton(page, t('timer.desk.close'));

  await page.getByRole('tab', { name: t('common.tabs.today') }).click();
  await captureScreen('timer-bar');
  await clickButton(page, t('timer.controls.openTimer'));

  await clickButton(page, t('timer.controls.pause'));
  await captureScreen('timer-paused');
  await clickButton(page, t('timer.controls.stop'));
  await captureScreen('timer-stop-dialog');
  await clickButton(page, t('timer.stopDialog.cancel'));

  await clickButton(page, t('timer.controls.resume'));
  const [alert] = await page.evaluate(() => window.tane.standIns.notifier.state.getState().scheduled.timer);
  await clock.setNowMs(Number(alert?.fireAtMs));
  await expect(page.getByText(t('timer.log.done', { count: 25 }))).toBeVisible();
  await captureScreen('timer-block-sheet');

  await clickButton(page, t('timer.log.saveAndStart.break'));
  await captureScreen('timer-celebration');
  await expect(page.getByText(t('timer.celebration.title'))).toBeHidden();
  await clock.advanceByMs(MINUTE_MS);
  await expect(page.getByRole('timer')).toHaveText(/^0[0-3]/);
  await captureScreen('timer-short-break');
});

test('blocks that end unattended', async ({ t, variant, clock, createAccount, openDevice, captureScreen }) => {
  const account = await createAccount({ records: buildCatalog(variant).records, profile: { blocksPerLongBreak: 2 } });
  const page = await openDevice(account, '/student/focus?action=start', { notifier: { permission: 'denied' } });
  await expect(page.getByText(t('timer.permission.denied'))).toBeVisible();
  await captureScreen('timer-permission-denied');

  await clock.advanceByMs(40 * MINUTE_MS);
  await page.reload();
  await expect(page.getByText(t('timer.log.completedInBackground', { time: '' }))).toBeVisible();
  await captureScreen('timer-finished-while-away');

  await clickButton(page, t('timer.log.noQuestions'));
  await clickButton(page, t('timer.controls.skip'));
  await captureScreen('timer-ready-mid-cycle');
  await clickButton(page, t('timer.controls.start'));
  await clock.advanceByMs(25 * MINUTE_MS);
  await clickButton(page, t('common.increase', { label: t('common.counts.solved') }));
  await clickButton(page, t('timer.log.saveOnly'));
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen('timer-break-pending');
  await clickButton(page, t('timer.controls.startBreak'));
  await clock.advanceByMs(5 * MINUTE_MS);
  await expect(page.getByRole('timer')).toHaveText(/^0/);
  await captureScreen('timer-long-break');

  await clickButton(page, t('timer.controls.startNext'));
  await clock.advanceByMs(10 * MINUTE_MS);
  await clickButton(page, t('timer.controls.pause'));
  await clock.advanceByMs(3 * HOUR_MS);
  await expect(page.getByText(t('timer.log.abandoned'))).toBeVisible();
  await captureScreen('timer-abandoned');

  await clickButton(page, t('timer.log.noQuestions'));
  await clickButton(page, t('timer.desk.open'));
  await captureScreen('timer-desk-ready');
  await clickButton(page, t('timer.controls.start'));
  await clock.advanceByMs(25 * MINUTE_MS);
  await clickButton(page, t('timer.log.addNote'));
  await captureScreen('timer-desk-sheet');
});

test('settings, stopwatch and a full history', async ({ t, clock, getSeededAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await getSeededAccount('student'), '/student/focus', GRANTED);
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen('timer-ready');

  await clickButton(page, t('timer.settings.title'));
  await captureScreen('timer-settings');
  await clickButton(page, t('common.close'));

  await clickButton(page, t('timer.today.history'));
  await expect(page.getByRole('heading', { name: t('common.today') })).toBeVisible();
  await captureScreen('history');
  await clickButton(page, t('common.back'));

  await page.getByRole('radio', { name: t('timer.kinds.stopwatch') }).click();
  await clickButton(page, t('timer.controls.start'));
  await clock.advanceByMs(102 * MINUTE_MS);
  await expect(page.getByRole('timer')).toHaveText(/^1:/);
  await captureScreen('timer-stopwatch');
  await clock.advanceByMs(3 * HOUR_MS);
  await expect(page.getByText(t('timer.status.autoPaused'))).toBeVisible();
  await captureScreen('timer-stopwatch-limit');
});

test('editing the history', async ({ t, variant, createAccount, openDevice, captureScreen }) => {
  const note = 'Bileşke fonksiyon testini bitirdim, 3 soruyu hocaya soracağım.';
  const page = await openDevice(await createAccount({ records: buildCatalog(variant).records }), '/student/history');
  await expect(page.getByText(t('history.empty.title'))).toBeVisible();
  await captureScreen('history-empty');

  await clickButton(page, t('history.add'));
  const minutesField = page.getByRole('textbox', { name: t('home.minutes') });
  await minutesField.click();
  await minutesField.fill('721');
  await page.getByLabel(t('history.form.note')).fill(note);
  await clickButton(page, t('common.save'));
  await expect(page.getByText(t('common.validation.range', { min: 1, max: 720 }))).toBeVisible();
  await captureScreen('history-add');

  await minutesField.fill('95');
  await clickButton(page, t('history.form.addQuestions'));
  await page.getByRole('textbox', { name: t('common.counts.solved') }).fill('18');
  await page.getByRole('textbox', { name: t('common.counts.correct') }).fill('15');
  await clickButton(page, t('common.save'));
  await expect(page.getByText(t('history.manual'))).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen('history-manual-session');

  await page.getByText(note).click();
  await captureScreen('history-edit');
});

import { expect, test } from '../support/browser/fixtures';
import { LONGEST_NAMES, type Variant } from '../support/browser/variant';
import { assignTaskAs, COACH_PROFILE, linkAccounts, sendMessagesAs } from '../support/link-fixtures';
import { buildRecord, TEST_SUBJECT } from '../support/record-builders';
import { getInstantMs, TEST_DATE } from '../support/test-time';

function buildTaskRecords({ hasLongNames }: Variant) {
  const subject = { ...TEST_SUBJECT, name: hasLongNames ? LONGEST_NAMES.subject : 'Matematik' };
  const topic = buildRecord('topics', { name: hasLongNames ? LONGEST_NAMES.topic : 'Fonksiyonlar' });
  const target = { subjectId: subject.id, topicId: topic.id };
  const doneTask = buildRecord('tasks', { title: 'Deneme analizi' });
  return {
    subjects: [subject],
    topics: [topic],
    questionEntries: [buildRecord('questionEntries', { ...target, solved: 24 })],
    tasks: [
      buildRecord('tasks', { title: 'Optik tekrarı', dueDate: '2027-01-07' }),
      buildRecord('tasks', {
        title: `${topic.name}: soru bankası testi`,
        dueDate: TEST_DATE,
        targetQuestionCount: 40,
        ...target,
      }),
      buildRecord('tasks', { title: 'Çıkmış sorular', dueDate: '2027-01-12', targetQuestionCount: 20, ...target }),
      buildRecord('tasks', { title: 'Formül defterini düzenle' }),
      doneTask,
    ],
    taskCompletions: [buildRecord('taskCompletions', { id: doneTask.id })],
  };
}

test('tasks and notifications of a coached student', async ({
  t,
  clock,
  variant,
  createAccount,
  openDevice,
  captureScreen,
}) => {
  const records = buildTaskRecords(variant);
  const student = await createAccount({ records, profile: { reminderTime: '10:30' } });
  const coach = await createAccount({ profile: COACH_PROFILE });
  await sendMessagesAs(coach, await linkAccounts(coach, student), ['Merhaba!']);
  await assignTaskAs(coach, student, {
    title: '60 problem',
    note: 'Soru bankası, 4. ve 5. testler. Yapamadıklarını işaretle.',
    dueDate: '2027-01-09',
    targetQuestionCount: 60,
    subject: { id: TEST_SUBJECT.id, name: 'Matematik' },
  });
  const page = await openDevice(student, '/', { notifier: { permission: 'granted' } });
  await expect(page.getByText('Optik tekrarı')).toBeVisible();
  await page.getByRole('heading', { name: t('common.tabs.tasks') }).evaluate((title) => title.scrollIntoView());
  await captureScreen('tasks-today');

  await clock.setNowMs(getInstantMs('10:30'));
  await page.getByRole('button', { name: t('inbox.title') }).click();
  await expect(page.getByText(t('inbox.reminder.title'))).toBeVisible();
  await captureScreen('inbox');
  await page.getByRole('button', { name: t('inbox.taskAssigned', { name: COACH_PROFILE.displayName }) }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('tasks-from-coach');
  await page.getByRole('button', { name: t('common.close') }).click();
  await captureScreen('tasks-list');

  await page.getByText('soru bankası testi').last().click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('tasks-edit');
});

test('first use of tasks and the foreground reminder', async ({
  t,
  clock,
  createAccount,
  openDevice,
  captureScreen,
}) => {
  const page = await openDevice(await createAccount({ profile: { reminderTime: '20:00' } }));
  await page.getByRole('button', { name: t('common.seeAll'), exact: true }).click();
  await captureScreen('tasks-empty');

  await clock.setNowMs(getInstantMs('20:00'));
  await expect(page.getByText(t('inbox.reminder.title'))).toBeVisible();
  await captureScreen('reminder-alert');
});

test('first use of notifications', async ({ t, createAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await createAccount(), '/notifications');
  await expect(page.getByText(t('inbox.empty.title'))).toBeVisible();
  await captureScreen('inbox-empty');

  await page.context().setOffline(true);
  await expect(page.getByText(t('common.errors.offline'))).toBeVisible();
  await captureScreen('inbox-offline');
});

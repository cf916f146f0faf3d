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
  variant,
  createAccount,
  openDevice,
  captureScreen,
}) => {
  const records = buildTaskRecords(variant);
  const student = await createAccount({ records, profile: { reminderTime: '08:30' } });
  const coach = await createAccount({ profile: COACH_PROFILE });
  await sendMessagesAs(coach, await linkAccounts(coach, student), ['Merhaba!']);
  await assignTaskAs(coach, student, {
    title: '60 problem',
    note: 'Soru bankası, 4. ve 5. testler. Yapamadıklarını işaretle.',
    dueDate: '2027-01-09',
    targetQuestionCount: 60,
    subject: { id: TEST_SUBJECT.id, name: 'Matematik' },
  });
  const page = await openDevice(student);
  await expect(page.getByText('Optik tekrarı')).toBeVisible();
  await captureScreen('tasks-today');
  await page.getByText(t('links.yourCoaches')).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureScreen('tasks-today-end');

  await page.getByRole('button', { name: t('inbox.title') }).click();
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

test('first use of tasks and notifications', async ({ t, clock, createAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await createAccount({ profile: { reminderTime: '20:00' } }));
  await page.getByText(t('tasks.add')).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureScreen('tasks-today-empty');

  await page.getByRole('button', { name: t('inbox.title') }).click();
  await captureScreen('inbox-empty');
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();

  await page.getByRole('button', { name: t('common.seeAll'), exact: true }).click();
  await captureScreen('tasks-empty');

  await clock.setNowMs(getInstantMs('20:00'));
  await expect(page.getByText(t('inbox.reminder.title'))).toBeVisible();
  await captureScreen('reminder-alert');
});

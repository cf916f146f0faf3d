import { expect, test } from '../support/browser/fixtures';
import { LONGEST_NAMES } from '../support/browser/variant';
import { buildExam } from '../support/exam-builders';
import { buildRecord, TEST_SUBJECT } from '../support/record-builders';

function buildLogRecords(hasLongNames: boolean) {
  const names = hasLongNames ? LONGEST_NAMES : { subject: 'Matematik', topic: 'Fonksiyonlar' };
  const turkish = buildRecord('subjects', { name: 'Türkçe', order: 1, colorIndex: 1, iconName: 'book' });
  const physics = buildRecord('subjects', { name: 'Fizik', order: 2, colorIndex: 3, iconName: 'magnet' });
  const paragraph = buildRecord('topics', { subjectId: turkish.id, name: 'Paragraf' });
  const optics = buildRecord('topics', { subjectId: physics.id, name: 'Optik' });
  const records = {
    subjects: [{ ...TEST_SUBJECT, name: names.subject }, turkish, physics],
    topics: [buildRecord('topics', { name: names.topic }), paragraph, optics],
    questionEntries: [
      buildRecord('questionEntries', { subjectId: turkish.id, topicId: paragraph.id, solved: 24, correct: 22 }),
      buildRecord('questionEntries', { subjectId: physics.id, topicId: optics.id, correct: 13, blankCount: 3 }),
      buildRecord('questionEntries', { date: '2027-01-07', solved: 145 }),
    ],
    mockExams: [buildExam({ 'tyt-turkish': [30, 8], 'tyt-math': [25, 3] }, { date: '2027-01-07' })],
  };
  return { records, topicName: names.topic };
}

test('counter, log and entry sheet', async ({ variant, t, createAccount, openDevice, captureScreen }) => {
  const { records, topicName } = buildLogRecords(variant.hasLongNames);
  const page = await openDevice(
    await createAccount({ goal: { dailyQuestionsGoal: 120 }, records }),
    '/student/questions',
  );
  const getButton = (name: string) => page.getByRole('button', { name });
  async function selectTopic(name: string) {
    await getButton(t('picker.label')).click();
    await page.getByLabel(t('picker.search')).click();
    await page.keyboard.insertText(name);
    await page.getByRole('dialog').getByText(name, { exact: true }).click();
  }

  await selectTopic('Optik');
  await selectTopic(topicName);
  await getButton(`${t('common.counts.correct')}: `).click({ clickCount: 24 });
  await getButton(`${t('common.counts.wrong')}: `).click({ clickCount: 4 });
  await getButton(`${t('common.counts.blank')}: `).click({ clickCount: 2 });
  await captureScreen('questions-counter');

  await page.mouse.wheel(0, 420);
  await captureScreen('questions-log');

  await getButton('Paragraf').click();
  await expect(getButton(t('questions.entry.delete'))).toBeVisible();
  await captureScreen('questions-entry-edit');
  await getButton(t('questions.entry.delete')).click();
  await captureScreen('questions-entry-deleted');
  await page.getByRole('button', { name: t('common.undo'), exact: true }).click();

  await getButton(t('questions.addEntry')).click();
  await getButton('+10').click();
  await captureScreen('questions-entry-add');
  await page.getByRole('textbox', { name: t('common.counts.correct') }).fill('112');
  await getButton(t('common.save')).click();
  await expect(page.getByText(t('common.validation.correctExceedsSolved'))).toBeVisible();
  await captureScreen('questions-entry-error');

  await page.getByRole('textbox', { name: t('common.counts.solved') }).fill('125');
  await getButton(t('common.save')).click();
  await getButton(t('questions.counter.undo')).scrollIntoViewIfNeeded();
  await captureScreen('questions-goal-met');
});

test('no subject', async ({ t, createAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await createAccount(), '/student/questions');

  await expect(page.getByText(t('questions.counter.noSubjectTitle'))).toBeVisible();
  await captureScreen('questions-no-subject');

  await page.getByRole('radio', { name: t('mockExams.title') }).click();
  await captureScreen('mock-exams-empty');
});

test('School track without a question goal', async ({ t, createAccount, openDevice, captureScreen }) => {
  const account = await createAccount({
    profile: { examTrack: 'School' },
    goal: { dailyQuestionsGoal: 0 },
    records: { subjects: [TEST_SUBJECT] },
  });
  const page = await openDevice(account, '/student/questions');

  await expect(page.getByText(t('questions.log.emptyTitle'))).toBeVisible();
  await captureScreen('questions-school-empty');
});

test('subject and topic picker', async ({ t, getSeededAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await getSeededAccount('student'), '/student/questions');

  await page.getByRole('button', { name: t('picker.label') }).click();
  await captureScreen('picker-subjects');

  await page.getByRole('dialog').getByText('AYT Matematik').click();
  await captureScreen('picker-topics');
});

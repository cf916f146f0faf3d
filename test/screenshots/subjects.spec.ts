import { expect, test } from '../support/browser/fixtures';
import { LONGEST_NAMES } from '../support/browser/variant';
import { buildRecord, TEST_SUBJECT } from '../support/record-builders';

const TOPIC_SAMPLES = [
  { en: 'Exponents', tr: 'Üslü Sayılar', status: 'done', solved: 210, correct: 185 },
  { en: 'Radicals', tr: 'Köklü Sayılar', status: 'done', solved: 180, correct: 146 },
  { en: 'Functions', tr: 'Fonksiyonlar', status: 'in_progress', solved: 12, correct: 6 },
  { en: 'Probability', tr: 'Olasılık', status: 'not_started', solved: 54, correct: 26 },
  { en: 'Polynomials', tr: 'Polinomlar', status: 'not_started', solved: 0, correct: 0 },
  { en: 'Statistics', tr: 'İstatistik', status: 'not_started', solved: 0, correct: 0 },
] as const;

test('subjects list', async ({ t, getSeededAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await getSeededAccount('student'), '/student/subjects');
  await expect(page.getByText(t('subjects.curriculumProgress'))).toBeVisible();
  await captureScreen('subjects-list');

  await page.getByRole('radio', { name: t('subjects.filters.needsWork') }).click();
  await captureScreen('subjects-needs-work');

  await page.getByRole('button', { name: t('subjects.addSubject'), exact: true }).click();
  await captureScreen('subjects-form');

  await page.getByLabel(t('subjects.form.name')).fill(' tyt MATEMATİK');
  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByText(t('subjects.form.duplicate', { name: 'TYT Matematik' }))).toBeVisible();
  await captureScreen('subjects-form-duplicate');
});

test('starter list', async ({ t, createAccount, openDevice, captureScreen }) => {
  const page = await openDevice(await createAccount(), '/student/subjects');
  await expect(page.getByText(t('subjects.empty.title'))).toBeVisible();
  await captureScreen('subjects-empty');

  await page.getByRole('button', { name: t('subjects.empty.action') }).click();
  await page.getByRole('radio', { name: t('subjects.starter.lists.SAY') }).click();
  await captureScreen('subjects-starter-yks');

  await page.getByRole('radio', { name: 'LGS' }).click();
  await page.getByRole('checkbox').nth(2).click();
  await page
    .getByRole('button', { name: t('subjects.showTopics', { name: '' }) })
    .nth(1)
    .click();
  await captureScreen('subjects-starter-lgs');

  await page.getByRole('button', { name: t('subjects.starter.import', { count: 5 }) }).click();
  await page.getByRole('button', { name: t('subjects.starter.hint') }).click();
  await page.getByRole('radio', { name: t('common.examTracks.School'), exact: true }).click();
  await captureScreen('subjects-starter-school');
});

test('subject detail', async ({ t, variant, createAccount, openDevice, captureScreen }) => {
  const subject = { ...TEST_SUBJECT, name: variant.hasLongNames ? LONGEST_NAMES.subject : 'TYT Matematik' };
  const samples = TOPIC_SAMPLES.map(({ status, solved, correct, ...names }, order) => {
    const name = variant.hasLongNames && order === 0 ? LONGEST_NAMES.topic : names[variant.language];
    const topic = buildRecord('topics', { name, status, order });
    return { topic, entry: buildRecord('questionEntries', { topicId: topic.id, solved, correct }) };
  });
  const records = {
    subjects: [subject],
    topics: samples.map(({ topic }) => topic),
    questionEntries: samples.map(({ entry }) => entry),
    focusSessions: [buildRecord('focusSessions', { localDate: '2027-01-07', workSeconds: 28_500, source: 'manual' })],
  };
  const page = await openDevice(await createAccount({ records }), `/student/subject/${subject.id}`);
  await expect(page.getByRole('checkbox')).toHaveCount(6);
  await captureScreen('subject-detail');

  await page.getByRole('button', { name: t('common.units.questions', { count: 210 }) }).click();
  await captureScreen('subject-topic');

  await page.getByRole('button', { name: t('subjects.topic.rename') }).click();
  await captureScreen('subject-topic-rename');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page
    .getByRole('button', { name: t('subjects.status.not_started') })
    .first()
    .click();
  await captureScreen('subject-topic-not-started');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: t('common.more') }).click();
  await captureScreen('subject-menu');

  await page.getByRole('button', { name: t('subjects.deleteSubject') }).click();
  await captureScreen('subject-delete');
});

test('subject without topics', async ({ t, createAccount, openDevice, captureScreen }) => {
  const account = await createAccount({ records: { subjects: [TEST_SUBJECT] } });
  const page = await openDevice(account, `/student/subject/${TEST_SUBJECT.id}`);
  await expect(page.getByText(t('subjects.topic.emptyTitle'))).toBeVisible();
  await captureScreen('subject-no-topics');

  await page.getByRole('button', { name: t('subjects.topic.add') }).click();
  await page.getByLabel(t('subjects.topic.name')).click();
  await page.keyboard.type('Limit\n');
  await expect(page.getByText(t('subjects.topic.addedCount', { count: 1 }))).toBeVisible();
  await captureScreen('subject-add-topics');

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('radio', { name: t('subjects.filters.needsWork') }).click();
  await captureScreen('subject-filter-empty');

  await page.evaluate(() => window.tane.openRoute('/student/subject/unknown'));
  await expect(page.getByText(t('subjects.missing.title'))).toBeVisible();
  await captureScreen('subject-missing');
});

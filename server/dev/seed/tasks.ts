import type { RecordOf } from '../../src/features/records/schemas.js';
import { shiftDate } from '../../src/lib/dates.js';
import { getSubjectKey, getTopicKey } from './catalog.js';
import { buildRecordBase, deriveSeedId, getPastTimestamp, type SeedScope } from './seed-values.js';

export type SeedTask = {
  title: string;
  note?: string;
  createdDaysAgo: number;
  /** Negative for an overdue task. Each run moves the due date, so the task keeps its status. */
  dueInDays?: number;
  doneDaysAgo?: number;
  subjectName?: string;
  topicName?: string;
  targetQuestionCount?: number;
};

export const OWN_TASKS: SeedTask[] = [
  {
    title: 'Gazlar testindeki yanlışları incele',
    createdDaysAgo: 5,
    dueInDays: -1,
    subjectName: 'AYT Kimya',
    topicName: 'Gazlar',
  },
  {
    title: '80 Türkçe sorusu çöz',
    createdDaysAgo: 1,
    dueInDays: 0,
    subjectName: 'TYT Türkçe',
    targetQuestionCount: 80,
  },
  {
    title: 'Endokrin sistem özetini çıkar',
    note: 'Hormonları ve görevlerini tek sayfalık tabloya yaz.',
    createdDaysAgo: 2,
    dueInDays: 1,
    subjectName: 'AYT Biyoloji',
    topicName: 'Endokrin Sistem',
  },
  { title: 'Türkiye geneli denemeye kaydol', createdDaysAgo: 3, dueInDays: 9 },
  { title: 'Yeni geometri soru bankası al', createdDaysAgo: 6 },
  { title: 'Deneme analizini bitir', createdDaysAgo: 4, dueInDays: -2, doneDaysAgo: 2 },
];

export function buildTasks(
  seedTasks: SeedTask[],
  scope: SeedScope,
  author: Pick<RecordOf<'tasks'>, 'createdBy' | 'coachName'>,
): RecordOf<'tasks'>[] {
  return seedTasks.map(
    ({ title, note = '', createdDaysAgo, dueInDays, subjectName, topicName, targetQuestionCount }) => ({
      ...buildRecordBase(`task:${scope.email}:${title}`, getPastTimestamp(scope, createdDaysAgo), scope.today),
      ...author,
      title,
      note,
      dueDate: dueInDays === undefined ? null : shiftDate(scope.today, dueInDays),
      subjectId: subjectName ? deriveSeedId(getSubjectKey(subjectName)) : null,
      topicId: subjectName && topicName ? deriveSeedId(getTopicKey(subjectName, topicName)) : null,
      targetQuestionCount: targetQuestionCount ?? null,
    }),
  );
}

export function buildTaskCompletions(seedTasks: SeedTask[], scope: SeedScope): RecordOf<'taskCompletions'>[] {
  return seedTasks.flatMap(({ title, doneDaysAgo }) => {
    if (doneDaysAgo === undefined) {
      return [];
    }
    const doneAt = getPastTimestamp(scope, doneDaysAgo, 21);
    return { ...buildRecordBase(`task:${scope.email}:${title}`, doneAt), doneAt };
  });
}

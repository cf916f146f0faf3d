import type { Translator } from '@/i18n/translator';
import { joinDetails } from '@/lib/join-details';
import { toLocalDate, type LocalDate } from '@/lib/local-date';
import type { CollectionName, RecordOf } from '@/lib/records';
import { getMinutes } from '@/lib/study-totals';
import type { AccountState } from '@/services/storage/account-state';
import { selectRecord } from '@/services/storage/record-selectors';

type Context = { state: AccountState; translator: Translator; today: LocalDate };

type DetailListers = {
  [Name in CollectionName]: (record: RecordOf<Name>, context: Context) => (string | undefined)[];
};

const DETAIL_LISTERS: DetailListers = {
  profiles: (profile) => [profile.displayName],
  goalRevisions: (goal, { translator }) => [
    translator.formatDuration(goal.dailyMinutesGoal),
    translator.t('common.units.questions', { count: goal.dailyQuestionsGoal }),
  ],
  subjects: (subject) => [subject.name],
  topics: (topic, { state }) => [selectRecord(state, 'subjects', topic.subjectId)?.name, topic.name],
  focusSessions: (session, { state, translator, today }) => [
    selectRecord(state, 'subjects', session.subjectId)?.name,
    translator.formatDuration(getMinutes(session)),
    translator.formatDay(session.localDate, today),
  ],
  questionEntries: (entry, { state, translator, today }) => [
    selectRecord(state, 'subjects', entry.subjectId)?.name,
    translator.t('common.units.questions', { count: entry.solved }),
    translator.formatDay(entry.date, today),
  ],
  mockExams: (exam, { translator, today }) => [exam.examType, exam.title, translator.formatDay(exam.date, today)],
  tasks: (task) => [task.title],
  taskCompletions: (completion, { state }) => [selectRecord(state, 'tasks', completion.id)?.title],
  notifications: (notification, { translator, today }) => [
    translator.formatDay(toLocalDate(Date.parse(notification.createdAt)), today),
  ],
  decks: (deck) => [deck.title],
  cards: (card) => [card.front],
  quizAttempts: (attempt, { translator, today }) => [
    `${attempt.score} / ${attempt.items.length}`,
    translator.formatDay(toLocalDate(Date.parse(attempt.takenAt)), today),
  ],
};

/** Returns a caption by which the user can recognize a record, such as "Physics · 20 questions · Today". */
export function describeRecord<Name extends CollectionName>(context: Context, collection: Name, id: string): string {
  const record = selectRecord(context.state, collection, id);
  return record ? joinDetails(DETAIL_LISTERS[collection](record, context)) : '';
}

import type { LocalDate } from './local-date';
import { ZERO_COUNTS, type QuestionCounts } from './question-counts';
import type { FocusSession, MockExam, QuestionEntry } from './records';

export type StudyTotals = QuestionCounts & { workSeconds: number; sessionCount: number };

/** Totals keyed by date, subject id or topic id. A key with no study is absent. */
export type TotalsByKey = ReadonlyMap<string, StudyTotals>;

/** What one session, entry or mock exam adds to the totals. A mock exam has no subject. */
export type StudyActivity = StudyTotals & { date: LocalDate; subjectId: string | null; topicId: string | null };

export const ZERO_TOTALS: StudyTotals = { ...ZERO_COUNTS, workSeconds: 0, sessionCount: 0 };

/** Returns `left + factor × right`; a `factor` of −1 subtracts. */
function addTotals(left: StudyTotals, right: StudyTotals, factor: 1 | -1 = 1): StudyTotals {
  return {
    solved: left.solved + factor * right.solved,
    correct: left.correct + factor * right.correct,
    blankCount: left.blankCount + factor * right.blankCount,
    workSeconds: left.workSeconds + factor * right.workSeconds,
    sessionCount: left.sessionCount + factor * right.sessionCount,
  };
}

export function sumTotals(totalsList: readonly StudyTotals[]): StudyTotals {
  return totalsList.reduce((sum, totals) => addTotals(sum, totals), ZERO_TOTALS);
}

/** Seconds are summed first and rounded down last, so two 90 s sessions make 3 minutes. */
export function getMinutes({ workSeconds }: Pick<StudyTotals, 'workSeconds'>): number {
  return Math.floor(workSeconds / 60);
}

export function toStudyActivity(record: FocusSession | QuestionEntry | MockExam): StudyActivity {
  if ('sections' in record) {
    const totals = sumTotals(record.sections.map((section) => ({ ...ZERO_TOTALS, ...section })));
    return { date: record.date, subjectId: null, topicId: null, ...totals };
  }
  const { subjectId, topicId } = record;
  if ('workSeconds' in record) {
    const { localDate, workSeconds } = record;
    return { date: localDate, subjectId, topicId, solved: 0, correct: 0, blankCount: 0, workSeconds, sessionCount: 1 };
  }
  const { date, solved, correct, blankCount } = record;
  return { date, subjectId, topicId, solved, correct, blankCount, workSeconds: 0, sessionCount: 0 };
}

export type ActivityKey = 'date' | 'subjectId' | 'topicId';

/** Sums `activities` by the field `keyName`, leaving out those in which it is null. */
export function groupTotals(activities: readonly StudyActivity[], keyName: ActivityKey): TotalsByKey {
  const totalsByKey = new Map<string, StudyTotals>();
  for (const activity of activities) {
    const key = activity[keyName];
    if (key !== null) totalsByKey.set(key, addTotals(totalsByKey.get(key) ?? ZERO_TOTALS, activity));
  }
  return totalsByKey;
}

/** Returns `base + factor × change` key by key, without the keys that are left with no study. */
export function mergeTotals(base: TotalsByKey, change: TotalsByKey, factor: 1 | -1): TotalsByKey {
  const totalsByKey = new Map(base);
  for (const [key, totals] of change) {
    const sum = addTotals(base.get(key) ?? ZERO_TOTALS, totals, factor);
    if (sum.sessionCount === 0 && sum.solved === 0) totalsByKey.delete(key);
    else totalsByKey.set(key, sum);
  }
  return totalsByKey;
}

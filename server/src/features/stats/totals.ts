import type { RecordOf } from '../records/schemas.js';

export type Totals = { workSeconds: number; sessionCount: number; solved: number; correct: number; blankCount: number };

/** What one session, entry or mock exam section adds to the totals of its date, subject and topic. */
export type Activity = { date: string; subjectId: string | null; topicId: string | null; totals: Totals };

/** The activities of the records that a write stored, and of those that it replaced. */
export type ActivityChanges = { added: Activity[]; removed: Activity[] };

export const EMPTY_TOTALS: Totals = { workSeconds: 0, sessionCount: 0, solved: 0, correct: 0, blankCount: 0 };

export function addTotals(base: Totals, change: Totals, factor: 1 | -1 = 1): Totals {
  return {
    workSeconds: base.workSeconds + factor * change.workSeconds,
    sessionCount: base.sessionCount + factor * change.sessionCount,
    solved: base.solved + factor * change.solved,
    correct: base.correct + factor * change.correct,
    blankCount: base.blankCount + factor * change.blankCount,
  };
}

function toAnswerTotals({ solved, correct, blankCount }: Pick<Totals, 'solved' | 'correct' | 'blankCount'>): Totals {
  return { ...EMPTY_TOTALS, solved, correct, blankCount };
}

export function listSessionActivities(session: RecordOf<'focusSessions'>): Activity[] {
  const { localDate, subjectId, topicId, workSeconds } = session;
  return [{ date: localDate, subjectId, topicId, totals: { ...EMPTY_TOTALS, workSeconds, sessionCount: 1 } }];
}

export function listEntryActivities(entry: RecordOf<'questionEntries'>): Activity[] {
  const { date, subjectId, topicId } = entry;
  return [{ date, subjectId, topicId, totals: toAnswerTotals(entry) }];
}

export function listExamActivities({ date, sections }: RecordOf<'mockExams'>): Activity[] {
  return sections.map((section) => ({ date, subjectId: null, topicId: null, totals: toAnswerTotals(section) }));
}

/** Returns the added minus the removed totals, for each non-null value of `keyName`. */
export function sumChanges(changes: ActivityChanges, keyName: 'date' | 'subjectId' | 'topicId'): Map<string, Totals> {
  const changesByKey = new Map<string, Totals>();
  function addActivities(activities: Activity[], factor: 1 | -1): void {
    for (const { [keyName]: key, totals } of activities) {
      if (key !== null) {
        changesByKey.set(key, addTotals(changesByKey.get(key) ?? EMPTY_TOTALS, totals, factor));
      }
    }
  }
  addActivities(changes.added, 1);
  addActivities(changes.removed, -1);
  return changesByKey;
}

import type { LocalDate } from '@/lib/local-date';
import type { ExamTrack, Subject } from '@/lib/records';
import { getBestStreak, getCurrentStreak, isGoalMetOn, type StudyHistory } from '@/lib/streak';
import { sumTotals, type StudyTotals, type TotalsByKey } from '@/lib/study-totals';
import { listSubjectProgress, needsWork, type StoredCatalog, type TopicProgress } from '@/lib/subjects/topic-progress';

/** Everything that the stats show apart from the chosen week: from the local store or, for a coach, the server. */
export type StatsSource = StoredCatalog & {
  history: StudyHistory;
  totalsByTopicId: TotalsByKey;
  examTrack: ExamTrack;
  today: LocalDate;
};

export type RankedTopic = TopicProgress & { subject: Subject };

export type LifetimeStats = {
  totals: StudyTotals;
  studyDayCount: number;
  goalDayCount: number;
  currentStreak: number;
  bestStreak: number;
  rankedTopics: readonly RankedTopic[];
};

/** Topics that need work lead, so that one wrong answer in a new topic does not outrank a proven weakness. */
function compareWeakestFirst({ totals: left }: RankedTopic, { totals: right }: RankedTopic): number {
  return (
    Number(needsWork(right)) - Number(needsWork(left)) ||
    left.correct / left.solved - right.correct / right.solved ||
    right.solved - left.solved
  );
}

function rankTopics(source: StatsSource): RankedTopic[] {
  return listSubjectProgress(source, source.totalsByTopicId)
    .flatMap(({ subject, topics }) => topics.map((progress) => ({ ...progress, subject })))
    .filter(({ totals }) => totals.solved > 0)
    .sort(compareWeakestFirst);
}

/** Visits the whole history, so callers memoize it apart from the chosen week. */
export function getLifetimeStats(source: StatsSource): LifetimeStats {
  const { history, today } = source;
  const studyDates = [...history.totalsByDate.keys()];
  return {
    totals: sumTotals([...history.totalsByDate.values()]),
    studyDayCount: studyDates.length,
    goalDayCount: studyDates.filter((date) => isGoalMetOn(history, date)).length,
    currentStreak: getCurrentStreak(history, today),
    bestStreak: getBestStreak(history, today),
    rankedTopics: rankTopics(source),
  };
}

/** Returns `today` when nothing was studied before it. */
export function getFirstStudyDate({ totalsByDate }: StudyHistory, today: LocalDate): LocalDate {
  return [...totalsByDate.keys()].reduce((firstDate, date) => (date < firstDate ? date : firstDate), today);
}

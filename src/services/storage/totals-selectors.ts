import type { LocalDate } from '@/lib/local-date';
import { memoizeByIdentity } from '@/lib/memoize';
import type { FocusSession, MockExam, QuestionEntry } from '@/lib/records';
import type { StudyHistory } from '@/lib/streak';
import {
  addTotals,
  groupTotals,
  toStudyActivity,
  ZERO_TOTALS,
  type ActivityKey,
  type StudyActivity,
  type StudyTotals,
  type TotalsByKey,
} from '@/lib/study-totals';

import type { AccountState } from './account-state';
import { selectGoalHistory } from './record-selectors';
import type { Partition } from './table';

type ActivityPartition = Partition<FocusSession | QuestionEntry | MockExam>;

function listActivityPartitions({ tables }: AccountState): ActivityPartition[] {
  return [
    ...Object.values(tables.focusSessions),
    ...Object.values(tables.questionEntries),
    ...Object.values(tables.mockExams),
  ];
}

const listActivities = memoizeByIdentity((partition: ActivityPartition) =>
  Object.values(partition)
    .filter(({ record }) => record.deletedAt === null)
    .map(({ record }) => toStudyActivity(record)),
);

function mergeTotals(target: Map<string, StudyTotals>, source: TotalsByKey, factor: 1 | -1): void {
  for (const [key, totals] of source) {
    const sum = addTotals(target.get(key) ?? ZERO_TOTALS, totals, factor);
    if (sum.sessionCount === 0 && sum.solved === 0) target.delete(key);
    else target.set(key, sum);
  }
}

/**
 * Returns a selector of totals by `keyName`. It subtracts the partitions that were replaced since its last
 * call and adds their replacements, so a write costs one partition however long the history is.
 */
function createTotalsSelector(keyName: ActivityKey): (state: AccountState) => TotalsByKey {
  const getPartitionTotals = memoizeByIdentity((partition: ActivityPartition) =>
    groupTotals(listActivities(partition), keyName),
  );
  let mergedTables: AccountState['tables'] | undefined;
  let mergedPartitions = new Set<ActivityPartition>();
  let totalsByKey = new Map<string, StudyTotals>();

  return (state) => {
    if (state.tables === mergedTables) return totalsByKey;
    const partitions = new Set(listActivityPartitions(state));
    const removedPartitions = [...mergedPartitions].filter((partition) => !partitions.has(partition));
    const addedPartitions = [...partitions].filter((partition) => !mergedPartitions.has(partition));
    if (removedPartitions.length > 0 || addedPartitions.length > 0) totalsByKey = new Map(totalsByKey);
    for (const partition of addedPartitions) mergeTotals(totalsByKey, getPartitionTotals(partition), 1);
    for (const partition of removedPartitions) mergeTotals(totalsByKey, getPartitionTotals(partition), -1);
    mergedTables = state.tables;
    mergedPartitions = partitions;
    return totalsByKey;
  };
}

const selectTotalsByDate = createTotalsSelector('date');
export const selectTotalsBySubjectId = createTotalsSelector('subjectId');
export const selectTotalsByTopicId = createTotalsSelector('topicId');

export function selectStudyHistory(state: AccountState): StudyHistory {
  return { totalsByDate: selectTotalsByDate(state), goalHistory: selectGoalHistory(state) };
}

const getDateRange = memoizeByIdentity((activities: readonly StudyActivity[]) => {
  const dates = activities.map((activity) => activity.date).sort();
  return { firstDate: dates[0] ?? '', lastDate: dates.at(-1) ?? '' };
});

/** Returns a new array of the activities from `startDate` to `endDate`, reading only the partitions that overlap. */
export function selectActivitiesBetween(
  state: AccountState,
  startDate: LocalDate,
  endDate: LocalDate,
): StudyActivity[] {
  return listActivityPartitions(state)
    .map(listActivities)
    .filter((activities) => {
      const { firstDate, lastDate } = getDateRange(activities);
      return firstDate <= endDate && lastDate >= startDate;
    })
    .flatMap((activities) => activities.filter(({ date }) => date >= startDate && date <= endDate));
}

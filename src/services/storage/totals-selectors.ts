import { DailyTotals, type TotalsChange } from '@/lib/daily-totals';
import type { LocalDate } from '@/lib/local-date';
import { memoizeByIdentity } from '@/lib/memoize';
import type { FocusSession, MockExam, QuestionEntry } from '@/lib/records';
import type { StudyHistory } from '@/lib/streak';
import {
  groupTotals,
  mergeTotals,
  toStudyActivity,
  type ActivityKey,
  type StudyActivity,
  type TotalsByKey,
} from '@/lib/study-totals';

import { SIGNED_OUT_STATE, type AccountState } from './account-state';
import { selectGoalHistory } from './record-selectors';
import type { Partition } from './table';

type ActivityPartition = Partition<FocusSession | QuestionEntry | MockExam>;

const ACTIVITY_COLLECTIONS = ['focusSessions', 'questionEntries', 'mockExams'] as const;

const listActivities = memoizeByIdentity((partition: ActivityPartition) =>
  Object.values(partition)
    .filter(({ record }) => record.deletedAt === null)
    .map(({ record }) => toStudyActivity(record)),
);

/** Returns the activity partitions of `state` that `otherState` does not share. */
function listUnsharedPartitions(state: AccountState, otherState: AccountState): ActivityPartition[] {
  const partitions: ActivityPartition[] = [];
  for (const collection of ACTIVITY_COLLECTIONS) {
    const table = state.tables[collection];
    const otherTable = otherState.tables[collection];
    if (table === otherTable) continue;
    for (const key in table) {
      const partition = table[key];
      if (partition && partition !== otherTable[key]) partitions.push(partition);
    }
  }
  return partitions;
}

/**
 * Returns a selector of totals by `keyName`. It subtracts the partitions that were replaced since its last
 * call and adds their replacements, so a write costs one partition however long the history is.
 */
function createTotalsSelector<Totals>(
  keyName: ActivityKey,
  emptyTotals: Totals,
  mergeChanges: (totals: Totals, changes: readonly TotalsChange[]) => Totals,
): (state: AccountState) => Totals {
  const getPartitionTotals = memoizeByIdentity((partition: ActivityPartition) =>
    groupTotals(listActivities(partition), keyName),
  );
  let previousState = SIGNED_OUT_STATE;
  let totals = emptyTotals;

  function listChanges(state: AccountState, otherState: AccountState, factor: 1 | -1): TotalsChange[] {
    return listUnsharedPartitions(state, otherState).map((partition) => ({
      change: getPartitionTotals(partition),
      factor,
    }));
  }

  return (state) => {
    const changes = [...listChanges(state, previousState, 1), ...listChanges(previousState, state, -1)];
    if (changes.length > 0) totals = mergeChanges(totals, changes);
    previousState = state;
    return totals;
  };
}

function mergeKeyedChanges(totals: TotalsByKey, changes: readonly TotalsChange[]): TotalsByKey {
  return changes.reduce((sum, { change, factor }) => mergeTotals(sum, change, factor), totals);
}

const selectTotalsByDate = createTotalsSelector('date', new DailyTotals(), (totals, changes) =>
  totals.mergeChanges(changes),
);
export const selectTotalsBySubjectId = createTotalsSelector<TotalsByKey>('subjectId', new Map(), mergeKeyedChanges);
export const selectTotalsByTopicId = createTotalsSelector<TotalsByKey>('topicId', new Map(), mergeKeyedChanges);

export function selectStudyHistory(state: AccountState): StudyHistory {
  return { totalsByDate: selectTotalsByDate(state), goalHistory: selectGoalHistory(state) };
}

const getDatedActivities = memoizeByIdentity((partition: ActivityPartition) => {
  const activities = listActivities(partition);
  const dates = activities.map((activity) => activity.date).sort();
  return { activities, firstDate: dates[0] ?? '', lastDate: dates.at(-1) ?? '' };
});

const listDatedActivities = memoizeByIdentity((table: Readonly<Record<string, ActivityPartition>>) =>
  Object.values(table).map(getDatedActivities),
);

/** Returns a new array of the activities from `startDate` to `endDate`, reading only the partitions that overlap. */
export function selectActivitiesBetween(
  state: AccountState,
  startDate: LocalDate,
  endDate: LocalDate,
): StudyActivity[] {
  return ACTIVITY_COLLECTIONS.flatMap((collection) =>
    listDatedActivities(state.tables[collection]).filter(
      ({ firstDate, lastDate }) => lastDate >= startDate && firstDate <= endDate,
    ),
  ).flatMap(({ activities }) => activities.filter(({ date }) => date >= startDate && date <= endDate));
}

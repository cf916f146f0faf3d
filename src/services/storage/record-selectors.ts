import type { GoalHistory } from '@/lib/goals';
import { memoizeByIdentity } from '@/lib/memoize';
import type { CollectionName, GoalRevision, Profile, RecordOf, Subject, Topic } from '@/lib/records';
import { compareByOrder } from '@/lib/subjects/ordering';

import type { AccountState } from './account-state';
import { findRow, listRows, type Table } from './table';

const listLiveRecords = memoizeByIdentity((table: Table) =>
  listRows(table)
    .map((row) => row.record)
    .filter((record) => record.deletedAt === null),
);

/** Returns the records that are not deleted, unordered. It visits the whole collection after each change to it. */
export function selectRecords<Name extends CollectionName>(
  state: AccountState,
  collection: Name,
): readonly RecordOf<Name>[] {
  return listLiveRecords(state.tables[collection]);
}

/** Also returns a deleted record, so that history can show a deleted subject's name. */
export function selectRecord<Name extends CollectionName>(
  state: AccountState,
  collection: Name,
  id: string | null,
): RecordOf<Name> | undefined {
  const table: Table<RecordOf<Name>> = state.tables[collection];
  return id === null ? undefined : findRow(table, id)?.record;
}

export function selectProfile(state: AccountState): Profile | undefined {
  return selectRecord(state, 'profiles', state.accountId);
}

const sortSubjects = memoizeByIdentity((subjects: readonly Subject[]) => [...subjects].sort(compareByOrder));

export function selectSubjects(state: AccountState): readonly Subject[] {
  return sortSubjects(selectRecords(state, 'subjects'));
}

const groupTopics = memoizeByIdentity((topics: readonly Topic[]) => {
  const topicsBySubjectId = new Map<string, Topic[]>();
  for (const topic of [...topics].sort(compareByOrder)) {
    topicsBySubjectId.set(topic.subjectId, [...(topicsBySubjectId.get(topic.subjectId) ?? []), topic]);
  }
  return topicsBySubjectId;
});

/** Returns each subject's topics in display order. */
export function selectTopicsBySubjectId(state: AccountState): ReadonlyMap<string, readonly Topic[]> {
  return groupTopics(selectRecords(state, 'topics'));
}

const sortRevisions = memoizeByIdentity((revisions: readonly GoalRevision[]) =>
  [...revisions].sort((left, right) => (left.effectiveDate < right.effectiveDate ? 1 : -1)),
);

export function selectGoalHistory(state: AccountState): GoalHistory {
  return sortRevisions(selectRecords(state, 'goalRevisions'));
}

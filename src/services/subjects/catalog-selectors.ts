import { memoizeByIdentity } from '@/lib/memoize';
import type { Subject, Topic } from '@/lib/records';
import type { StoredCatalog } from '@/lib/subjects/topic-progress';
import type { AccountState } from '@/services/storage/account-state';
import { listRows, type Table } from '@/services/storage/table';

const listSubjects = memoizeByIdentity((table: Table<Subject>) => listRows(table).map((row) => row.record));
const listTopics = memoizeByIdentity((table: Table<Topic>) => listRows(table).map((row) => row.record));

/** Returns every subject and topic, deleted ones included, unordered. */
export function selectStoredCatalog({ tables }: AccountState): StoredCatalog {
  return { subjects: listSubjects(tables.subjects), topics: listTopics(tables.topics) };
}

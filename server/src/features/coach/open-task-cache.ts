import { sql } from 'drizzle-orm';

import type { Transaction } from '../../db/database.js';
import { openTasks, tasks } from '../../db/schema/index.js';
import { matchKeys, type RecordKey } from '../records/store.js';

/** Recomputes the `open_tasks` rows of `taskKeys`, after a write to those tasks or to their completions. */
export async function refreshOpenTasks(transaction: Transaction, taskKeys: RecordKey[]): Promise<void> {
  await transaction.delete(openTasks).where(matchKeys([openTasks.ownerId, openTasks.taskId], taskKeys));
  await transaction.execute(sql`
    insert into open_tasks (owner_id, task_id, created_by, due_date)
    select owner_id, id, created_by, due_date
    from tasks left join task_completions as completion using (owner_id, id)
    where ${matchKeys([tasks.ownerId, tasks.id], taskKeys)} and tasks.deleted_at is null
      and (completion.done_at is null or completion.deleted_at is not null)`);
}

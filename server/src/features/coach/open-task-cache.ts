import { sql } from 'drizzle-orm';

import type { Transaction } from '../../db/database.js';

/** Recomputes the `open_tasks` rows of `taskIds`, after a write to those tasks or to their completions. */
export async function refreshOpenTasks(transaction: Transaction, ownerId: string, taskIds: string[]): Promise<void> {
  await transaction.execute(
    sql`delete from open_tasks where owner_id = ${ownerId} and task_id = any(${sql.param(taskIds)})`,
  );
  await transaction.execute(sql`
    insert into open_tasks (owner_id, task_id, created_by, due_date)
    select owner_id, id, created_by, due_date
    from tasks left join task_completions as completion using (owner_id, id)
    where owner_id = ${ownerId} and id = any(${sql.param(taskIds)}) and tasks.deleted_at is null
      and (completion.done_at is null or completion.deleted_at is not null)`);
}

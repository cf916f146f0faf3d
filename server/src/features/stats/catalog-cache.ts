import { sql } from 'drizzle-orm';

import { buildBulkInsert } from '../../db/bulk-insert.js';
import type { Transaction } from '../../db/database.js';
import { catalogTotals } from '../../db/schema/index.js';
import { sumChanges, type ActivityChanges } from './totals.js';

/** Applies `changes` to the lifetime totals of their subjects and topics. */
export async function updateCatalogTotals(
  transaction: Transaction,
  ownerId: string,
  changes: ActivityChanges,
): Promise<void> {
  const rows = catalogTotals.kind.enumValues.flatMap((kind) =>
    [...sumChanges(changes, `${kind}Id`)].map(([id, totals]) => ({ ownerId, id, kind, ...totals })),
  );
  if (rows.length === 0) {
    return;
  }
  await transaction.execute(sql`
    ${buildBulkInsert(catalogTotals, rows)}
    on conflict (owner_id, id, kind) do update set
      work_seconds = catalog_totals.work_seconds + excluded.work_seconds,
      session_count = catalog_totals.session_count + excluded.session_count,
      solved = catalog_totals.solved + excluded.solved,
      correct = catalog_totals.correct + excluded.correct,
      blank_count = catalog_totals.blank_count + excluded.blank_count`);
}

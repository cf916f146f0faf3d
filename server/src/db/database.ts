import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 5000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

/** Socket errors, and the SQLSTATE classes for connection failure, exhausted resources and shutdown. */
const CONNECTION_ERROR_CODE = /^(E(?!RR_)[A-Z_]+|08...|53...|57P0.)$/;
/** pg reports a lost or timed-out connection without a code. */
const CONNECTION_ERROR_MESSAGE = /Connection terminated|connection error|timeout exceeded when trying to connect/;
const DEADLOCK_DETECTED = '40P01';

/** The pool or a transaction. */
export type QueryExecutor = Omit<NodePgDatabase, 'transaction'>;
export type Database = QueryExecutor & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Releases the account lock of an instance that disappeared in the middle of a write.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    // The cost for SSDs. With the default, each foreign key check scans the whole parent table while that is small.
    options: '-c random_page_cost=1.1',
    // Lets a transaction send independent queries together with `Promise.all`. A branch may write only in its first
    // query: after another branch fails, its later queries can run after the rollback.
    pipeline: true,
  });
  // An 'error' event without a listener ends the process, and the pool listens only to its idle clients.
  pool.on('connect', (client) => {
    client.on('error', (error) => {
      logger.warn({ err: error }, 'Lost a database connection');
    });
  });
  pool.on('error', () => {
    logger.debug('Removed a failed connection from the pool');
  });
  return drizzle(pool);
}

function isDeadlockError(error: unknown): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.code === DEADLOCK_DETECTED
  );
}

/**
 * Runs `work` in a transaction, and once more if PostgreSQL aborts it to resolve a deadlock, so `work` must have no
 * effect outside the database. Drizzle's own `transaction` on a pool leaks the client when BEGIN fails.
 */
export async function runTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client).transaction(work);
  } catch (error) {
    if (!isDeadlockError(error)) {
      throw error;
    }
    return await drizzle(client).transaction(work);
  } finally {
    client.release();
  }
}

export function isConnectionError(error: unknown): boolean {
  if (error instanceof DrizzleQueryError) {
    return isConnectionError(error.cause);
  }
  if (!(error instanceof Error)) {
    return false;
  }
  return 'code' in error
    ? CONNECTION_ERROR_CODE.test(String(error.code))
    : CONNECTION_ERROR_MESSAGE.test(error.message);
}

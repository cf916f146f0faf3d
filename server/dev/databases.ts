import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';

import pg from 'pg';

import { databaseConfigSchema, readConfig } from '../src/config.js';
import { migrateDatabase } from '../src/db/migrate.js';

const ENV_FILES = [new URL('../.env', import.meta.url), new URL('../.env.example', import.meta.url)];
const INSUFFICIENT_PRIVILEGE = '42501';
const INVALID_AUTHORIZATION_CLASS = '28';

export type TestDatabase = { databaseUrl: string; drop: () => Promise<void> };

/** A problem with the developer's PostgreSQL setup. Its message is one line that names the fix. */
export class DatabaseSetupError extends Error {}

/** Returns `DATABASE_URL` from the environment, `.env` or `.env.example`, in that order. */
function readDatabaseUrl(): URL {
  for (const file of ENV_FILES.filter(existsSync)) {
    process.loadEnvFile(file);
  }
  return new URL(readConfig(databaseConfigSchema).DATABASE_URL);
}

function replaceDatabaseName(url: URL, databaseName: string): string {
  const result = new URL(url);
  result.pathname = databaseName;
  return result.href;
}

function describeSetupFailure(error: unknown, { host, username }: URL): string {
  if (!(error instanceof pg.DatabaseError)) {
    return `PostgreSQL is not reachable at ${host}: start it`;
  }
  if (error.code?.startsWith(INVALID_AUTHORIZATION_CLASS)) {
    return `PostgreSQL refused the login of "${username}": run "createuser --createdb --pwprompt ${username}"`;
  }
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return `The role "${username}" may not create databases: run "ALTER ROLE ${username} CREATEDB" in psql`;
  }
  return `PostgreSQL reported "${error.message}": resolve that`;
}

async function runAdminQuery(url: URL, text: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(url, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    const message = `${describeSetupFailure(error, url)}, or set DATABASE_URL in server/.env.`;
    throw new DatabaseSetupError(message, { cause: error });
  } finally {
    await client.end();
  }
}

/** Creates the database of `DATABASE_URL` if it is missing, migrates it and returns its URL. */
export async function prepareDevDatabase(): Promise<string> {
  const url = readDatabaseUrl();
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  const { rowCount } = await runAdminQuery(url, 'select from pg_database where datname = $1', [databaseName]);
  if (rowCount === 0) {
    await runAdminQuery(url, `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`);
  }
  await migrateDatabase(url.href);
  return url.href;
}

/** Creates and migrates a `tane_test_*` database on the server of `DATABASE_URL`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const url = readDatabaseUrl();
  const databaseName = `tane_test_${randomBytes(8).toString('hex')}`;
  await runAdminQuery(url, `create database ${databaseName} template template0 encoding 'UTF8'`);
  const databaseUrl = replaceDatabaseName(url, databaseName);
  await migrateDatabase(databaseUrl);
  return {
    databaseUrl,
    async drop() {
      await runAdminQuery(url, `drop database ${databaseName} with (force)`);
    },
  };
}

/** For entry points: prints a `DatabaseSetupError` without a stack trace and exits. Rethrows any other error. */
export function exitOnSetupError(error: unknown): never {
  if (!(error instanceof DatabaseSetupError)) {
    throw error;
  }
  console.error(error.message);
  process.exit(1);
}

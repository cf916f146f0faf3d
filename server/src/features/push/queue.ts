import { setTimeout } from 'node:timers/promises';

import { minutesInDay, secondsInHour } from 'date-fns/constants';
import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';

import type { Transaction } from '../../db/database.js';
import { deliverPush, type PushContext, type PushJob } from './delivery.js';
import { listDeviceTokens, saveDeviceToken } from './device-tokens.js';
import type { PushSender } from './push-sender.js';

const QUEUE_NAME = 'push';
const BATCH_SIZE = 100;
const POLL_INTERVAL_MS = 1000;
const JOB_OPTIONS = { retryLimit: 8, retryBackoff: true, expireInSeconds: 120, retentionMinutes: minutesInDay };
/** Jobs hold names and message previews, so a delivered one is deleted at once and a failed one soon. */
const ARCHIVE_OPTIONS = { archiveCompletedAfterSeconds: secondsInHour, deleteAfterHours: 1 };

export type PushQueue = PushSender & { close: () => Promise<void> };

/** Runs pg-boss's statements, which use `$1` placeholders, inside a Drizzle transaction. */
function createJobExecutor(transaction: Transaction): PgBoss.Db {
  return {
    executeSql(text, values: unknown[]) {
      const chunks = text
        .split(/\$(\d+)/)
        .map((part, index) => (index % 2 === 0 ? sql.raw(part) : sql.param(values[Number(part) - 1])));
      return transaction.execute(sql.join(chunks));
    },
  };
}

async function runJob(boss: PgBoss, context: PushContext, job: PgBoss.Job<PushJob>): Promise<void> {
  try {
    await deliverPush(context, job.data);
  } catch (error) {
    context.logger.warn({ err: error, jobId: job.id }, 'Failed to deliver a push notification');
    await boss.fail(QUEUE_NAME, job.id);
    return;
  }
  await boss.deleteJob(QUEUE_NAME, job.id);
}

/** Replaces `boss.work`, which fails a batch as a whole and leaves a rejection unhandled if the database goes down. */
async function pollJobs(boss: PgBoss, context: PushContext, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      const jobs = await boss.fetch<PushJob>(QUEUE_NAME, { batchSize: BATCH_SIZE });
      await Promise.all(jobs.map((job) => runJob(boss, context, job)));
    } catch (error) {
      context.logger.error({ err: error }, 'Failed to update the push queue');
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Returns a function that stops the worker after its current batch. */
async function startWorker(boss: PgBoss, context: PushContext): Promise<() => Promise<void>> {
  boss.on('error', (error) => {
    context.logger.error({ err: error }, 'Failed to maintain the push queue');
  });
  await boss.start();
  await boss.createQueue(QUEUE_NAME);
  const controller = new AbortController();
  const polling = pollJobs(boss, context, controller.signal);
  return async () => {
    controller.abort();
    await polling;
    await boss.stop();
  };
}

/** Starts the real `PushSender`. It stores every token, and enqueues jobs for the platforms in `context.transports`. */
export async function startPushQueue(context: PushContext, retryDelaySeconds = 30): Promise<PushQueue> {
  const { database, clock, transports } = context;
  const boss = new PgBoss({
    db: { executeSql: (text, values) => database.$client.query(text, values) },
    schedule: false,
    retryDelay: retryDelaySeconds,
    ...JOB_OPTIONS,
    ...ARCHIVE_OPTIONS,
  });
  const stopWorker = transports.size > 0 ? await startWorker(boss, context) : undefined;

  return {
    register: (session, registration) => saveDeviceToken(database, session, registration, clock.now()),
    async send(transaction, pushes) {
      const profileIds = pushes.map((push) => push.profileId);
      const devices = await listDeviceTokens(transaction, profileIds, clock.now());
      const jobs = pushes.flatMap((push) =>
        devices
          .filter((device) => device.profileId === push.profileId && transports.has(device.platform))
          .map((device): PgBoss.JobInsert<PushJob> => ({
            name: QUEUE_NAME,
            data: { ...push, deviceTokenId: device.id },
          })),
      );
      if (jobs.length > 0) {
        await boss.insert(jobs, { db: createJobExecutor(transaction) });
      }
    },
    async close() {
      await stopWorker?.();
      for (const transport of transports.values()) {
        await transport.close?.();
      }
    },
  };
}

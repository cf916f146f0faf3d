import { minutesInDay, secondsInHour } from 'date-fns/constants';
import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';

import type { Transaction } from '../../db/database.js';
import { deliverPush, type PushContext, type PushJob } from './delivery.js';
import { listDeviceTokens, saveDeviceToken } from './device-tokens.js';
import type { PushSender } from './push-sender.js';

const QUEUE_NAME = 'push';
const WORK_OPTIONS = { batchSize: 100, pollingIntervalSeconds: 1 };
const JOB_OPTIONS = { retryLimit: 8, retryBackoff: true, expireInSeconds: 120, retentionMinutes: minutesInDay };
/** Jobs hold names and message previews, so finished ones are deleted soon. */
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

async function startWorker(boss: PgBoss, context: PushContext): Promise<void> {
  // Fails only this job: an error thrown by the handler would retry its whole batch.
  async function runJob(job: PgBoss.Job<PushJob>): Promise<void> {
    try {
      await deliverPush(context, job.data);
    } catch (error) {
      context.logger.warn({ err: error, jobId: job.id }, 'Failed to deliver a push notification');
      await boss.fail(QUEUE_NAME, job.id);
    }
  }

  boss.on('error', (error) => {
    context.logger.error({ err: error }, 'The push queue failed');
  });
  await boss.start();
  await boss.createQueue(QUEUE_NAME);
  await boss.work<PushJob>(QUEUE_NAME, WORK_OPTIONS, (jobs) => Promise.all(jobs.map(runJob)));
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
  if (transports.size > 0) {
    await startWorker(boss, context);
  }

  return {
    register: (session, registration) => saveDeviceToken(database, session, registration, clock.now()),
    async send(transaction, profileId, message) {
      const jobs = (await listDeviceTokens(transaction, profileId, clock.now()))
        .filter((device) => transports.has(device.platform))
        .map((device): PgBoss.JobInsert<PushJob> => ({
          name: QUEUE_NAME,
          data: { profileId, deviceTokenId: device.id, message },
        }));
      if (jobs.length > 0) {
        await boss.insert(jobs, { db: createJobExecutor(transaction) });
      }
    },
    async close() {
      await boss.stop();
      for (const transport of transports.values()) {
        await transport.close?.();
      }
    },
  };
}

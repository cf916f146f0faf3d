import type { Clock } from '../src/lib/clock.js';
import { createTestDatabase } from './databases.js';
import { startDevEnvironment, type DevEnvironment } from './environment.js';
import type { ReceivedEmail } from './smtp-server.js';

export type AdjustableClock = Clock & {
  /** Moves the clock to `instant`; it keeps running from there. */
  setTime: (instant: Date) => void;
};

export type TestEnvironment = DevEnvironment & { databaseUrl: string; clock: AdjustableClock; emails: ReceivedEmail[] };

function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(instant) {
      offsetMs = instant.getTime() - Date.now();
    },
  };
}

/** A dev environment with its own database, which `close` drops, an adjustable clock and no rate limits. */
export async function startTestEnvironment(): Promise<TestEnvironment> {
  const { databaseUrl, drop } = await createTestDatabase();
  const clock = createAdjustableClock();
  const emails: ReceivedEmail[] = [];
  const environment = await startDevEnvironment(databaseUrl, clock, (email) => emails.push(email));
  return {
    ...environment,
    context: { ...environment.context, rateLimiter: { consume: () => Promise.resolve() } },
    databaseUrl,
    clock,
    emails,
    async close() {
      await environment.close();
      await drop();
    },
  };
}

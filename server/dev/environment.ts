import type { AppContext } from '../src/context.js';
import { connectDatabase } from '../src/db/database.js';
import { createSmtpMailer } from '../src/features/auth/mailer.js';
import { createRateLimiter } from '../src/http/rate-limiter.js';
import type { Clock } from '../src/lib/clock.js';
import { createLogger } from '../src/lib/logger.js';
import { createFakePushSender, type SentPush } from './fakePush.js';
import { startSmtpServer, type ReceivedEmail } from './smtp-server.js';
import { exemptTestAddresses, generateDevSignInCode } from './test-logins.js';

const DEV_AUTH_SECRET = 'development-only-secret';

export type DevEnvironment = {
  context: AppContext;
  smtpUrl: string;
  sentPushes: SentPush[];
  close: () => Promise<void>;
};

/** Builds the app's dependencies from local parts, for the dev entry and for every kind of test. */
export async function startDevEnvironment(
  databaseUrl: string,
  clock: Clock,
  onEmail: (email: ReceivedEmail) => void,
): Promise<DevEnvironment> {
  const logger = createLogger('warn', process.stderr);
  const database = connectDatabase(databaseUrl, logger);
  const smtpServer = await startSmtpServer(onEmail);
  const sentPushes: SentPush[] = [];
  return {
    context: {
      database,
      mailer: createSmtpMailer(smtpServer.url, 'Tane <no-reply@tane.test>'),
      pushSender: createFakePushSender(database, clock, sentPushes),
      rateLimiter: exemptTestAddresses(createRateLimiter(database, DEV_AUTH_SECRET)),
      clock,
      logger,
      authSecret: DEV_AUTH_SECRET,
      generateSignInCode: generateDevSignInCode,
    },
    smtpUrl: smtpServer.url,
    sentPushes,
    async close() {
      await smtpServer.close();
      await database.$client.end();
    },
  };
}

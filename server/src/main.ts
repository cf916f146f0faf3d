import { createApp } from './app.js';
import { readConfig, serverConfigSchema } from './config.js';
import type { AppContext } from './context.js';
import { scheduleCleanup } from './db/cleanup.js';
import { connectDatabase } from './db/database.js';
import { createSmtpMailer } from './features/auth/mailer.js';
import { generateRandomCode } from './features/auth/service.js';
import { createPushTransports, pushConfigSchema } from './features/push/config.js';
import { startPushQueue } from './features/push/queue.js';
import { startHttpListener } from './http/listener.js';
import { createRateLimiter } from './http/rate-limiter.js';
import { systemClock } from './lib/clock.js';
import { createLogger } from './lib/logger.js';
import { waitForShutdownSignal } from './lib/signals.js';

const config = readConfig(serverConfigSchema);
const logger = createLogger(config.LOG_LEVEL);
const database = connectDatabase(config.DATABASE_URL, logger);
const transports = createPushTransports(readConfig(pushConfigSchema), logger);
const pushQueue = await startPushQueue({ database, clock: systemClock, logger, transports });
const context: AppContext = {
  database,
  mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  pushSender: pushQueue,
  rateLimiter: createRateLimiter(database, config.AUTH_SECRET),
  clock: systemClock,
  logger,
  authSecret: config.AUTH_SECRET,
  generateSignInCode: generateRandomCode,
};

const listener = await startHttpListener(createApp(context, config.TRUSTED_PROXY_COUNT), config.PORT, config.HOST);
const cancelCleanup = scheduleCleanup(context);
logger.info({ port: listener.port }, 'Listening');

await waitForShutdownSignal();
logger.info('Shutting down');
cancelCleanup();
await listener.close();
await pushQueue.close();
await database.$client.end();

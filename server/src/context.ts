import type { Logger } from 'pino';

import type { Database } from './db/database.js';
import type { Mailer } from './features/auth/mailer.js';
import type { PushSender } from './features/push/push-sender.js';
import type { RateLimiter } from './http/rate-limiter.js';
import type { Clock } from './lib/clock.js';

/** Everything a route depends on. Each entry point builds its own. */
export type AppContext = {
  database: Database;
  mailer: Mailer;
  pushSender: PushSender;
  rateLimiter: RateLimiter;
  clock: Clock;
  logger: Logger;
  /** The HMAC key of stored sign-in codes. */
  authSecret: string;
  generateSignInCode: (email: string) => string;
};

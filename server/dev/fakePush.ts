import type { Database } from '../src/db/database.js';
import { saveDeviceToken } from '../src/features/push/device-tokens.js';
import type { PushMessage, PushSender } from '../src/features/push/push-sender.js';
import type { Clock } from '../src/lib/clock.js';

export type SentPush = PushMessage & { profileId: string };

/** Stores tokens as the real sender does, and appends each send to `sentPushes` instead of delivering it. */
export function createFakePushSender(database: Database, clock: Clock, sentPushes: SentPush[]): PushSender {
  return {
    register: (session, registration) => saveDeviceToken(database, session, registration, clock.now()),
    send(_transaction, pushes) {
      sentPushes.push(...pushes.map(({ profileId, message }) => ({ profileId, ...message })));
      return Promise.resolve();
    },
  };
}

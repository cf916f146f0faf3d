import { readFileSync } from 'node:fs';

import type { Logger } from 'pino';
import { z } from 'zod';

import { createApnsTransport } from './apns-transport.js';
import { createFcmTransport, serviceAccountSchema } from './fcm-transport.js';
import type { PushTransports } from './push-sender.js';

export const pushConfigSchema = z
  .object({
    APNS_KEY_FILE: z.string().default(''),
    APNS_KEY_ID: z.string().default(''),
    APNS_TEAM_ID: z.string().default(''),
    APNS_BUNDLE_ID: z.string().min(1).default('app.tane.study'),
    APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
    FCM_SERVICE_ACCOUNT_FILE: z.string().default(''),
  })
  .refine(
    (config) => new Set([config.APNS_KEY_FILE, config.APNS_KEY_ID, config.APNS_TEAM_ID].map(Boolean)).size === 1,
    {
      path: ['APNS_KEY_FILE'],
      error: 'Must be set together with APNS_KEY_ID and APNS_TEAM_ID',
    },
  );

/** Returns a transport for each platform with credentials, and logs a warning for each without. */
export function createPushTransports(config: z.infer<typeof pushConfigSchema>, logger: Logger): PushTransports {
  const transports: PushTransports = new Map();
  if (config.APNS_KEY_FILE) {
    const token = { key: readFileSync(config.APNS_KEY_FILE), keyId: config.APNS_KEY_ID, teamId: config.APNS_TEAM_ID };
    const production = config.APNS_ENVIRONMENT === 'production';
    transports.set('ios', createApnsTransport(config.APNS_BUNDLE_ID, { token, production }));
  } else {
    logger.warn('APNS_KEY_FILE is not set: iOS devices receive in-app notifications only');
  }
  if (config.FCM_SERVICE_ACCOUNT_FILE) {
    const serviceAccount = serviceAccountSchema.parse(
      JSON.parse(readFileSync(config.FCM_SERVICE_ACCOUNT_FILE, 'utf8')),
    );
    transports.set('android', createFcmTransport(serviceAccount));
  } else {
    logger.warn('FCM_SERVICE_ACCOUNT_FILE is not set: Android devices receive in-app notifications only');
  }
  return transports;
}

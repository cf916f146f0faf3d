import { JWT, type JWTOptions } from 'google-auth-library';
import { z } from 'zod';

import { isTransientStatus, type DeliveryResult, type PushTransport } from './push-sender.js';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const REQUEST_TIMEOUT_MS = 10_000;
/** The app creates this notification channel. */
const CHANNEL_ID = 'coaching';

export const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
});

const errorResponseSchema = z.object({
  error: z.object({ status: z.string(), details: z.array(z.object({ errorCode: z.string().optional() })).default([]) }),
});

function classifyFailure(status: number, responseBody: unknown): DeliveryResult {
  if (isTransientStatus(status)) {
    throw new Error(`FCM request failed with status ${status}`);
  }
  const { error } = errorResponseSchema.parse(responseBody);
  const isUnregistered = error.details.some((detail) => detail.errorCode === 'UNREGISTERED');
  return isUnregistered ? { outcome: 'unregistered' } : { outcome: 'refused', reason: error.status };
}

export function createFcmTransport(
  serviceAccount: z.infer<typeof serviceAccountSchema>,
  transporterOptions?: JWTOptions['transporterOptions'],
): PushTransport {
  const client = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: MESSAGING_SCOPE,
    transporterOptions: { timeout: REQUEST_TIMEOUT_MS, ...transporterOptions },
  });
  return {
    async deliver(token, { title, body, url }) {
      // expo-notifications builds the notification from these data keys.
      const data = { title, message: body, channelId: CHANNEL_ID, body: JSON.stringify({ url }) };
      const response = await client.request({
        method: 'POST',
        url: `https://fcm.googleapis.com/v1/projects/${serviceAccount.project_id}/messages:send`,
        data: { message: { token, android: { priority: 'high' }, data } },
        validateStatus: () => true,
      });
      return response.ok ? { outcome: 'delivered' } : classifyFailure(response.status, response.data);
    },
  };
}

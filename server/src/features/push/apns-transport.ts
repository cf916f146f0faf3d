import apn, { type ProviderOptions, type ResponseFailure } from '@parse/node-apn';

import { isTransientStatus, type DeliveryResult, type PushTransport } from './push-sender.js';

/** `BadDeviceToken` (400) does not count: a wrong `APNS_ENVIRONMENT` causes it for every valid token. */
const UNREGISTERED_STATUS = 410;

function classifyFailure({ status, response, error }: ResponseFailure): DeliveryResult {
  if (status === undefined || response === undefined || isTransientStatus(status)) {
    throw new Error(`APNs request failed with status ${status ?? 'none'}`, { cause: error });
  }
  return status === UNREGISTERED_STATUS ? { outcome: 'unregistered' } : { outcome: 'refused', reason: response.reason };
}

export function createApnsTransport(bundleId: string, options: ProviderOptions): PushTransport {
  const provider = new apn.Provider(options);
  return {
    async deliver(token, { title, body, url }) {
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        alert: { title, body },
        sound: 'default',
        threadId: url,
        // expo-notifications exposes the `body` key as the notification's data.
        payload: { body: { url } },
      });
      const [failure] = (await provider.send(notification, token)).failed;
      return failure ? classifyFailure(failure) : { outcome: 'delivered' };
    },
    close: () => provider.shutdown(),
  };
}

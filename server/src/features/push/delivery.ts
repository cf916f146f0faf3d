import type { AppContext } from '../../context.js';
import { deleteDeviceToken, listDeviceTokens } from './device-tokens.js';
import type { Push, PushTransports } from './push-sender.js';

export type PushContext = Pick<AppContext, 'database' | 'clock' | 'logger'> & { transports: PushTransports };

/** One job for each device, so that a retry never repeats another device's delivery. */
export type PushJob = Push & { deviceTokenId: string };

/** Skips a device that has signed out or changed account since the job was enqueued. Throws on a transient failure. */
export async function deliverPush(
  { database, clock, logger, transports }: PushContext,
  { profileId, deviceTokenId, message }: PushJob,
): Promise<void> {
  const device = (await listDeviceTokens(database, [profileId], clock.now())).find(({ id }) => id === deviceTokenId);
  if (!device) {
    return;
  }
  const result = await transports.get(device.platform)?.deliver(device.token, message);
  if (result?.outcome === 'unregistered') {
    await deleteDeviceToken(database, device.id);
  } else if (result?.outcome === 'refused') {
    logger.error({ platform: device.platform, reason: result.reason }, 'The push service refused a notification');
  }
}

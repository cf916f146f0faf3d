import { z } from 'zod';

export const deviceRegistrationSchema = z
  .object({
    // An APNs token becomes part of a request path, so path characters are refused.
    token: z
      .string()
      .max(1024, { abort: true })
      .regex(/^[\w:-]+$/),
    platform: z.enum(['ios', 'android']),
  })
  .meta({ id: 'DeviceRegistration', description: '`token` is the native APNs or FCM token.' });

export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;

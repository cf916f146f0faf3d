import { defineRoute } from '../../http/route.js';
import { deviceRegistrationSchema } from './schemas.js';

export const pushRoutes = [
  defineRoute(
    {
      method: 'put',
      path: '/device-token',
      operationId: 'registerDeviceToken',
      summary: 'Set the push token of this session; sign-out removes it',
      body: deviceRegistrationSchema,
    },
    ({ pushSender }, { accountId, tokenHash, body }) => pushSender.register({ accountId, tokenHash }, body),
  ),
];

import { defineRoute } from '../../http/route.js';
import { deleteAccount } from './service.js';

export const accountRoutes = [
  defineRoute(
    {
      method: 'delete',
      path: '/account',
      operationId: 'deleteAccount',
      summary: 'Delete the account and everything it owns',
    },
    (context, { accountId }) => deleteAccount(context, accountId),
  ),
];

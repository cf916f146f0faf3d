import { defineRoute } from '../../http/route.js';
import { linkParamsSchema } from '../links/schemas.js';
import {
  messagePageQuerySchema,
  messagePageSchema,
  messageSchema,
  newMessageSchema,
  readMarkSchema,
} from './schemas.js';
import { listMessages, markThreadRead, sendThreadMessage } from './service.js';

export const messageRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/links/{linkId}/messages',
      operationId: 'listMessages',
      summary: "List a thread's messages, newest first",
      params: linkParamsSchema,
      query: messagePageQuerySchema,
      response: messagePageSchema,
      errors: ['not_found'],
    },
    (context, { accountId, params, query }) => listMessages(context, accountId, params.linkId, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/links/{linkId}/messages',
      operationId: 'sendThreadMessage',
      summary: 'Send a message and notify its recipient',
      params: linkParamsSchema,
      body: newMessageSchema,
      response: messageSchema,
      errors: ['forbidden', 'not_found'],
    },
    (context, { accountId, params, body }) => sendThreadMessage(context, accountId, params.linkId, body),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/links/{linkId}/read-mark',
      operationId: 'markThreadRead',
      summary: "Mark a thread's received messages and its in-app notification as read",
      params: linkParamsSchema,
      body: readMarkSchema,
      errors: ['not_found'],
    },
    (context, { accountId, params, body }) => markThreadRead(context, accountId, params.linkId, body.lastMessageId),
  ),
];

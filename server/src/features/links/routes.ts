import { defineRoute } from '../../http/route.js';
import { createInviteCode, getLiveInviteCode } from './invite-codes.js';
import {
  codeRedemptionSchema,
  inviteCodeSchema,
  linkListSchema,
  linkParamsSchema,
  linkSummarySchema,
  liveInviteCodeSchema,
} from './schemas.js';
import { listLinks, redeemInviteCode } from './service.js';
import { removeLink } from './unlink.js';

export const linkRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/invite-code',
      operationId: 'getInviteCode',
      summary: "Read the student's live invite code",
      response: liveInviteCodeSchema,
    },
    async (context, { accountId }) => ({ inviteCode: await getLiveInviteCode(context, accountId) }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/invite-code',
      operationId: 'createInviteCode',
      summary: "Replace the student's invite code with one that is valid for 24 hours",
      response: inviteCodeSchema,
      errors: ['forbidden'],
    },
    (context, { accountId }) => createInviteCode(context, accountId),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/links',
      operationId: 'listLinks',
      summary: 'List the active links of a student or a coach, latest message first',
      response: linkListSchema,
    },
    async ({ database }, { accountId }) => ({ links: await listLinks(database, accountId) }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/links',
      operationId: 'redeemInviteCode',
      summary: 'Link the coach to the student of an invite code',
      body: codeRedemptionSchema,
      response: linkSummarySchema,
      errors: ['invalid_invite_code', 'forbidden', 'already_linked', 'too_many_coaches', 'too_many_students'],
    },
    async (context, { accountId, body, clientKey }) => {
      await context.rateLimiter.consume('inviteAttemptsPerAccount', accountId);
      await context.rateLimiter.consume('inviteAttemptsPerIp', clientKey);
      return redeemInviteCode(context, accountId, body.code);
    },
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/links/{linkId}',
      operationId: 'removeLink',
      summary: "Unlink from either side: the thread is deleted and the coach's tasks transfer to the student",
      params: linkParamsSchema,
      errors: ['not_found'],
    },
    (context, { accountId, params }) => removeLink(context, accountId, params.linkId),
  ),
];

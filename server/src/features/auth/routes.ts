import { definePublicRoute, defineRoute } from '../../http/route.js';
import { codeRequestSchema, codeVerificationSchema, signInResultSchema } from './schemas.js';
import { sendSignInCode, verifySignInCode } from './service.js';
import { revokeToken } from './tokens.js';

export const authRoutes = [
  definePublicRoute(
    {
      method: 'post',
      path: '/auth/request',
      operationId: 'requestSignInCode',
      summary: 'Email a six-digit sign-in code',
      body: codeRequestSchema,
      errors: ['rate_limited', 'service_unavailable'],
    },
    async (context, { body, clientKey }) => {
      await context.rateLimiter.consume('codeRequestsPerIp', clientKey);
      await context.rateLimiter.consume('codeRequestsPerEmail', body.email);
      await context.rateLimiter.consume('dailyCodeRequestsPerEmail', body.email);
      await sendSignInCode(context, body);
    },
  ),
  definePublicRoute(
    {
      method: 'post',
      path: '/auth/verify',
      operationId: 'verifySignInCode',
      summary: 'Exchange a sign-in code for a token; the first sign-in creates the account',
      body: codeVerificationSchema,
      response: signInResultSchema,
      errors: ['invalid_code', 'rate_limited'],
    },
    async (context, { body, clientKey }) => {
      await context.rateLimiter.consume('codeAttemptsPerIp', clientKey);
      return verifySignInCode(context, body);
    },
  ),
  defineRoute(
    { method: 'post', path: '/auth/sign-out', operationId: 'signOut', summary: 'Revoke the token of this request' },
    ({ database }, { tokenHash }) => revokeToken(database, tokenHash),
  ),
];

import type { Request } from 'express';
import type { z } from 'zod';

import type { AppContext } from '../context.js';
import { authenticateRequest, type Session } from '../features/auth/tokens.js';
import { getClientKey } from './client-key.js';
import { ApiError, type ErrorCode } from './errors.js';

const MAX_REPORTED_ISSUES = 5;

type RouteContract<Params = unknown, Query = unknown, Body = unknown, Result = unknown> = {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/subjects/{id}`. */
  path: string;
  operationId: string;
  summary: string;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Replaces `body` in the OpenAPI document, when the handler validates part of the body itself. */
  documentedBody?: z.ZodType;
  /** The body of the 200 response. A route without it responds 204. */
  response?: z.ZodType<Result>;
  /** Codes beyond those that every route can return. */
  errors?: ErrorCode[];
};

type RouteInput<Params, Query, Body> = { params: Params; query: Query; body: Body; clientKey: string };

export type Route = {
  contract: RouteContract;
  isPublic: boolean;
  handleRequest: (context: AppContext, request: Request) => Promise<unknown>;
};

function parseInput<Value>(schema: z.ZodType<Value> | undefined, value: unknown, location: string): Value;
function parseInput(schema: z.ZodType | undefined, value: unknown, location: string): unknown {
  const result = schema?.safeParse(value);
  if (result?.error) {
    const descriptions = result.error.issues
      .slice(0, MAX_REPORTED_ISSUES)
      .map((issue) => `${[location, ...issue.path].join('.')}: ${issue.message}`);
    throw new ApiError('invalid_request', descriptions.join('; '));
  }
  return result?.data;
}

function parseRequest<Params, Query, Body>(
  contract: RouteContract<Params, Query, Body>,
  request: Request,
): RouteInput<Params, Query, Body> {
  return {
    params: parseInput<Params>(contract.params, request.params, 'path'),
    query: parseInput<Query>(contract.query, request.query, 'query'),
    body: parseInput(contract.body, request.body, 'body'),
    clientKey: getClientKey(request.ip),
  };
}

/** Defines a route that needs a bearer token. One contract validates its input, types `handler` and documents it. */
export function defineRoute<Params = undefined, Query = undefined, Body = undefined, Result = void>(
  contract: RouteContract<Params, Query, Body, Result>,
  handler: (context: AppContext, input: RouteInput<Params, Query, Body> & Session) => Promise<NoInfer<Result>>,
): Route {
  return {
    contract,
    isPublic: false,
    async handleRequest(context, request) {
      const session = await authenticateRequest(context, request.headers.authorization);
      await context.rateLimiter.consume('requestsPerAccount', session.accountId);
      return handler(context, { ...parseRequest(contract, request), ...session });
    },
  };
}

/** Defines a route that needs no token. */
export function definePublicRoute<Body = undefined, Result = void>(
  contract: RouteContract<undefined, undefined, Body, Result>,
  handler: (context: AppContext, input: RouteInput<undefined, undefined, Body>) => Promise<NoInfer<Result>>,
): Route {
  return {
    contract,
    isPublic: true,
    handleRequest: (context, request) => handler(context, parseRequest(contract, request)),
  };
}

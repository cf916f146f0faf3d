import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';

import { ERROR_STATUSES, errorBodySchema, type ErrorCode } from './errors.js';
import type { Route } from './route.js';

const AUTHENTICATED_ROUTE_ERRORS: ErrorCode[] = ['unauthorized', 'account_deleted', 'rate_limited'];

function describeJson(schema: z.ZodType): ZodContentObject {
  return { 'application/json': { schema } };
}

function describeResponses({ contract, isPublic }: Route): RouteConfig['responses'] {
  const responses: RouteConfig['responses'] = contract.response
    ? { 200: { description: 'Success', content: describeJson(contract.response) } }
    : { 204: { description: 'Success' } };

  const codes = [...(isPublic ? [] : AUTHENTICATED_ROUTE_ERRORS), ...(contract.errors ?? [])];
  for (const status of new Set(codes.map((code) => ERROR_STATUSES[code]))) {
    const description = codes.filter((code) => ERROR_STATUSES[code] === status).join(', ');
    responses[status] = { description, content: describeJson(errorBodySchema) };
  }
  return { ...responses, default: { description: 'Any other error', content: describeJson(errorBodySchema) } };
}

function describeRoute(route: Route): RouteConfig {
  const { method, path, operationId, summary, params, query, body, documentedBody = body } = route.contract;
  return {
    method,
    path,
    operationId,
    summary,
    security: route.isPublic ? [] : [{ bearerAuth: [] }],
    request: { params, query, body: documentedBody && { required: true, content: describeJson(documentedBody) } },
    responses: describeResponses(route),
  };
}

/** Returns the text of `openapi.json`. */
export function renderOpenApiDocument(routes: Route[]): string {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerAuth', { type: 'http', scheme: 'bearer' });
  for (const route of routes) {
    registry.registerPath(describeRoute(route));
  }
  const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Tane API', version: '1.0.0' },
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}

import { constants } from 'node:zlib';

import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { AppContext } from './context.js';
import { handleError, MAX_BODY_BYTES, rejectUnknownRoute } from './middleware/error-handler.js';
import { createRequestLogger } from './middleware/request-logger.js';
import { routes } from './routes.js';

/** `trustedProxyCount` is the number of `X-Forwarded-For` entries, from the right, that may name the client. */
export function createApp(context: AppContext, trustedProxyCount = 0): Express {
  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.disable('etag');

  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  // Responses are mostly random ids, which higher levels barely shrink.
  app.use(compression({ level: constants.Z_BEST_SPEED, brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } } }));
  app.use(express.json({ limit: MAX_BODY_BYTES }));

  for (const { contract, handleRequest } of routes) {
    const expressPath = contract.path.replace(/\{(\w+)\}/g, ':$1');
    app[contract.method](expressPath, async (request, response) => {
      const result = await handleRequest(context, request);
      response.set('Cache-Control', 'no-store');
      if (contract.response) {
        response.json(result);
      } else {
        response.status(204).end();
      }
    });
  }

  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}

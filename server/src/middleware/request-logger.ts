import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

import { serializeError } from '../lib/logger.js';

/** Logs one line per request. Headers and bodies are left out, since they hold tokens, codes and users' text. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ id: request.id, method: request.method, path: request.path }),
      res: (response: Response) => ({ statusCode: response.statusCode }),
      err: serializeError,
    },
  });
}

import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';

/** Serves `handlers` with CORS, which only the browser preview needs: it is loaded from another port. */
export function createPreviewApp(...handlers: RequestHandler[]): Express {
  const app = express();
  app.use(cors({ exposedHeaders: ['Retry-After'], maxAge: 3600 }), ...handlers);
  return app;
}

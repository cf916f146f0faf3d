import { json, Router } from 'express';
import { z } from 'zod';

import { seedDatabase } from './seed/index.js';
import type { TestEnvironment } from './test-environment.js';

const clockChangeSchema = z.object({ now: z.iso.datetime({ offset: true }) });

/** Routes through which a test in another process controls the server. */
export function createTestControls({ context, clock, emails, sentPushes }: TestEnvironment): Router {
  const router = Router();
  router.put('/dev/clock', json(), (request, response) => {
    clock.setTime(new Date(clockChangeSchema.parse(request.body).now));
    response.status(204).end();
  });
  router.get('/dev/emails', (_request, response) => {
    response.json(emails);
  });
  router.get('/dev/pushes', (_request, response) => {
    response.json(sentPushes);
  });
  router.post('/dev/seed', async (_request, response) => {
    await seedDatabase(context);
    response.status(204).end();
  });
  return router;
}

import { accountRoutes } from './features/account/routes.js';
import { authRoutes } from './features/auth/routes.js';
import { healthRoutes } from './features/health/routes.js';
import { profileRoutes } from './features/profile/routes.js';
import { recordRoutes } from './features/records/routes.js';
import { statsRoutes } from './features/stats/routes.js';
import { syncRoutes } from './features/sync/routes.js';
import type { Route } from './http/route.js';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...profileRoutes,
  ...syncRoutes,
  ...statsRoutes,
  ...recordRoutes,
];

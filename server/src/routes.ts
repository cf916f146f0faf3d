import { accountRoutes } from './features/account/routes.js';
import { authRoutes } from './features/auth/routes.js';
import { coachStudentRoutes } from './features/coach/student-routes.js';
import { coachTaskRoutes } from './features/coach/task-routes.js';
import { healthRoutes } from './features/health/routes.js';
import { linkRoutes } from './features/links/routes.js';
import { messageRoutes } from './features/messages/routes.js';
import { profileRoutes } from './features/profile/routes.js';
import { pushRoutes } from './features/push/routes.js';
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
  ...linkRoutes,
  ...messageRoutes,
  ...coachStudentRoutes,
  ...coachTaskRoutes,
  ...pushRoutes,
];

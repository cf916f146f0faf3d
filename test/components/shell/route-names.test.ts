import { readdirSync } from 'node:fs';

import { ROUTE_GROUPS } from '@/components/shell/route-names';

test('only the start, not-found and renewal routes are open in every account phase', () => {
  const guardedNames = ROUTE_GROUPS.flatMap(({ firstRouteName, routeNames }) => [firstRouteName, ...routeNames]);

  const unguardedNames = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && path !== '_layout.tsx')
    .map((path) => path.replace(/(?<=\(tabs\)).*|\.tsx$/, ''))
    .filter((name) => !guardedNames.includes(name));

  expect(unguardedNames.sort()).toEqual(['+not-found', 'auth/renew', 'index']);
});

import { getSyncState } from '@/lib/settings/sync-state';

const IDLE_CONDITIONS = { isTokenExpired: false, isOffline: false, refusedCount: 0, failureCount: 0, pendingCount: 0 };

test.each([
  [{}, 'synced'],
  [{ pendingCount: 2 }, 'pending'],
  [{ pendingCount: 2, failureCount: 1 }, 'failing'],
  [{ failureCount: 1, refusedCount: 1 }, 'refused'],
  [{ refusedCount: 1, isOffline: true }, 'offline'],
  [{ isOffline: true, isTokenExpired: true }, 'tokenExpired'],
])('reports %j as %s', (conditions, expectedState) => {
  expect(getSyncState({ ...IDLE_CONDITIONS, ...conditions })).toBe(expectedState);
});

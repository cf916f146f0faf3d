import { QueryObserver, type QueryObserverOptions } from '@tanstack/react-query';

import type { Services } from '@/services/create-services';

import type { NotificationPermission } from './notifier';

const QUERY_KEY = ['notificationPermission'];

/** Refetched on return to the foreground, since the user changes the permission in the system's settings. */
export function getPermissionQueryOptions({ adapters }: Services): QueryObserverOptions<NotificationPermission> {
  return { queryKey: QUERY_KEY, queryFn: () => adapters.notifier.getPermission(), notifyOnChangeProps: ['data'] };
}

export async function requestNotificationPermission({ adapters, queryClient }: Services): Promise<void> {
  queryClient.setQueryData(QUERY_KEY, await adapters.notifier.requestPermission());
}

/** Calls `listener` when the permission is first read and whenever it changes. Returns an unsubscribe function. */
export function subscribeToNotificationPermission(services: Services, listener: () => void): () => void {
  return new QueryObserver(services.queryClient, getPermissionQueryOptions(services)).subscribe(() => listener());
}

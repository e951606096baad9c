import type { NotificationPage, PushToken } from '@sidelight/contracts';
import { useMutation, type InfiniteData, type QueryKey, type UseMutationResult } from '@tanstack/react-query';
import { api } from './client.ts';
import { getPagedItems, usePagedQuery, type PagedQuery } from './pagedQuery.ts';
import { invalidateQueries, queryClient } from './queryClient.ts';

const NOTIFICATIONS_KEY: QueryKey = ['notifications'];

export function useNotifications(): PagedQuery<NotificationPage> {
  return usePagedQuery({ queryKey: NOTIFICATIONS_KEY, url: '/me/notifications' });
}

export function getUnreadNotificationCount(query: PagedQuery<NotificationPage>): number {
  return query.data?.pages[0].unreadCount ?? 0;
}

export function invalidateNotifications(): Promise<void> {
  return invalidateQueries(NOTIFICATIONS_KEY);
}

export function hasUnreadMessageNotification(walkId: string): boolean {
  return queryClient
    .getQueriesData<InfiniteData<NotificationPage>>({ queryKey: NOTIFICATIONS_KEY })
    .flatMap(([, data]) => getPagedItems(data))
    .some((item) => item.kind === 'host_message' && item.walkId === walkId && !item.isRead);
}

export async function markNotificationRead(notificationId: string): Promise<void> {
  await api.post(`/me/notifications/${notificationId}/read`);
  await invalidateNotifications();
}

export function useMarkAllNotificationsRead(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => api.post('/me/notifications/read'), onSuccess: invalidateNotifications });
}

export function registerPushToken(pushToken: PushToken): Promise<void> {
  return api.put('/me/push-devices', pushToken);
}

export function unregisterPushToken(): Promise<void> {
  return api.delete('/me/push-devices');
}

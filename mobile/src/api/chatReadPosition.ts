import type { Message, Page, Walk, WalkSummary } from '@sidelight/contracts';
import type { InfiniteData } from '@tanstack/react-query';
import { api } from './client.ts';
import { getCachedMessages, setCachedReadPosition } from './messages.ts';
import { hasUnreadMessageNotification, invalidateNotifications } from './notifications.ts';
import { queryClient } from './queryClient.ts';
import { getWalkKey, WALK_LISTS_KEY } from './walkKeys.ts';

/** True for a message that counts as unread until the viewer's read position reaches it. */
export function isIncomingMessage(message: Message, viewerId: string | undefined): boolean {
  return message.status === 'visible' && message.userId !== viewerId;
}

export async function saveReadPosition(walkId: string, viewerId: string, sequenceNumber: number): Promise<void> {
  await api.put(`/walks/${walkId}/read-position`, { sequenceNumber });

  const unreadMessages = getCachedMessages(walkId).filter(
    (message) => message.sequenceNumber > sequenceNumber && isIncomingMessage(message, viewerId),
  );
  setCachedReadPosition(walkId, sequenceNumber);
  updateCachedUnreadCount(walkId, () => unreadMessages.length);
  if (hasUnreadMessageNotification(walkId)) await invalidateNotifications();
}

/** Patches the cached walk and walk lists, so that a message does not make every member refetch them. */
export function updateCachedUnreadCount(walkId: string, getCount: (previousCount: number) => number): void {
  function updateWalk<Item extends WalkSummary>(walk: Item): Item {
    return walk.id === walkId ? { ...walk, unreadMessageCount: getCount(walk.unreadMessageCount) } : walk;
  }

  queryClient.setQueryData<Walk>(getWalkKey(walkId), (walk) => walk && updateWalk(walk));
  queryClient.setQueriesData<Partial<InfiniteData<Page<WalkSummary>>>>({ queryKey: WALK_LISTS_KEY }, (list) => {
    const pages = list?.pages?.map((page) => ({ ...page, items: page.items.map(updateWalk) }));
    return pages && { ...list, pages };
  });

  // A response in flight may hold the previous count.
  for (const queryKey of [getWalkKey(walkId), WALK_LISTS_KEY]) {
    void queryClient.invalidateQueries({ queryKey, fetchStatus: 'fetching' });
  }
}

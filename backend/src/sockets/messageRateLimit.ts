import { MINUTE_MS } from '@sidelight/contracts';
import { LRUCache } from 'lru-cache';
import type { ServiceContext } from '../context.ts';
import { ApiError } from '../errors.ts';

/** A message is broadcast to up to 100 people, so it is weighted as this many HTTP requests. */
const REQUESTS_PER_MESSAGE = 10;

const windowsByUserId = new LRUCache<string, { endMs: number; messageCount: number }>({ max: 50_000 });

/** Counts one `chat:send` in the user's current one-minute window, and throws once the window is over its limit. */
export function consumeMessageQuota({ clock, settings }: ServiceContext, userId: string): void {
  const nowMs = clock.getCurrentTime().getTime();
  let currentWindow = windowsByUserId.get(userId);
  if (!currentWindow || nowMs >= currentWindow.endMs) {
    currentWindow = { endMs: nowMs + MINUTE_MS, messageCount: 0 };
    windowsByUserId.set(userId, currentWindow);
  }

  currentWindow.messageCount += 1;
  if (currentWindow.messageCount * REQUESTS_PER_MESSAGE > settings.userRequestsPerMinute) {
    throw new ApiError(429, 'RATE_LIMITED', 'That was a lot of messages at once. Try again in a minute.');
  }
}

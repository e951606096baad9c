import { focusManager } from '@tanstack/react-query';
import { navigationRef } from './externalNavigation.ts';

/** True while the app is in the foreground and shows the walk's chat. */
export function isChatOpen(walkId: string): boolean {
  if (!focusManager.isFocused() || !navigationRef.isReady()) return false;
  const route = navigationRef.getCurrentRoute();
  return route?.name === 'Chat' && route.params.walkId === walkId;
}

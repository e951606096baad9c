import { CommonActions, createNavigationContainerRef, type NavigationAction } from '@react-navigation/native';
import { closeModals } from '../stores/modalStore.ts';
import type { MainStackParams } from './routes.ts';

/** Matches `sidelight://w/<id>` and `PUBLIC_URL/w/<id>`. */
const WALK_LINK_PATTERN = /\/w\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/;

export const navigationRef = createNavigationContainerRef<MainStackParams>();

let pendingAction: NavigationAction | null = null;

/** Opens a screen from outside React. During launch or sign-in, it opens once the main navigator is ready. */
export function openScreen<Name extends keyof MainStackParams>(name: Name, params: MainStackParams[Name]): void {
  pendingAction = CommonActions.navigate(name, params, { pop: true });
  dispatchPendingNavigation();
}

export function dispatchPendingNavigation(): void {
  if (!pendingAction || !navigationRef.isReady()) return;
  closeModals();
  navigationRef.dispatch(pendingAction);
  pendingAction = null;
}

export function openLink(url: string): void {
  const walkId = WALK_LINK_PATTERN.exec(url.toLowerCase())?.[1];
  if (walkId) openScreen('WalkDetail', { walkId });
}

import { onlineManager } from '@tanstack/react-query';
import type { LocationAccess } from '../../device/location/locationAdapter.ts';
import { useLocationAccess } from '../../hooks/useLocationAccess.ts';
import { useIsOffline } from '../../stores/connectivityStore.ts';
import { useSharingStore, type Share, type SharingState } from '../../stores/sharingStore.ts';

export interface SharingStatus {
  share: Share;
  /** Why the group is not receiving the position. Null once the server has accepted the latest fix. */
  interruptionText: string | null;
  isForegroundOnly: boolean;
}

/** Null while sharing is off. */
export function useSharingStatus(): SharingStatus | null {
  const share = useSharingStore((state) => state.share);
  const delivery = useSharingStore((state) => state.delivery);
  const access = useLocationAccess();
  const isOffline = useIsOffline();
  if (!share || !access) return null;
  return {
    share,
    interruptionText: getInterruptionText(access, delivery, isOffline),
    isForegroundOnly: !share.isBackgroundRequested || access.background !== 'granted',
  };
}

function getInterruptionText(
  access: LocationAccess,
  delivery: SharingState['delivery'],
  isOffline: boolean,
): string | null {
  if (!access.isServiceEnabled) return 'Paused: location is switched off';
  if (access.foreground !== 'granted') return 'Paused: location isn’t allowed';
  // Fixes can arrive over HTTP while the socket, by which `isOffline` judges the network, cannot connect.
  if (delivery === 'accepted' && onlineManager.isOnline()) return null;
  if (isOffline) return 'Resumes when you’re back online';
  return delivery === 'failed' ? 'Weak signal, still trying' : 'Finding your position…';
}

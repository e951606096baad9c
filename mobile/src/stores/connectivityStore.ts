import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';

export const useConnectivityStore = create<{ isServerUnreachable: boolean }>(() => ({ isServerUnreachable: false }));

const subscribeToNetwork = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

/** True without a network, and on a network over which the socket cannot connect. */
export function useIsOffline(): boolean {
  const hasNetwork = useSyncExternalStore(subscribeToNetwork, () => onlineManager.isOnline());
  const isServerUnreachable = useConnectivityStore((state) => state.isServerUnreachable);
  return !hasNetwork || isServerUnreachable;
}

import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { registerDevice, type Device } from '../device/device.ts';
import { openLink } from '../navigation/externalNavigation.ts';
import { useSessionStore } from '../stores/sessionStore.ts';
import { restoreSession, startSessionLifecycle } from './session.service.ts';

/** Starts everything that runs for as long as the UI is mounted. Returns a function that stops it. */
export function startApp(device: Device): () => void {
  registerDevice(device);
  const stopSessionLifecycle = startSessionLifecycle();
  const unsubscribeFromLinks = device.system.subscribeToLinks(openLink);

  // Only `isConnected` is used; the reachability check would poll a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // A launch in the background can precede the first unlock, when the keychain is unreadable.
    const { session, isRestoring } = useSessionStore.getState();
    if (state === 'active' && !session && !isRestoring) void restoreSession();
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    unsubscribeFromLinks();
    stopSessionLifecycle();
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { CurrentUser, SignInResult } from '@sidelight/contracts';
import { sendRequest } from '../api/client.ts';
import { clearQueryCache } from '../api/queryClient.ts';
import { ignoreError } from '../api/requestError.ts';
import { getDevice } from '../device/device.ts';
import { getSessionToken, useSessionStore } from '../stores/sessionStore.ts';
import { clearUserStores, loadUserStores } from '../stores/userStores.ts';
import { albumService } from './album.service.ts';
import { chatService } from './chat.service.ts';
import type { FeatureService } from './featureService.ts';
import { locationService } from './location.service.ts';
import { milestoneService } from './milestone.service.ts';
import { notificationService } from './notification.service.ts';
import { queryRefreshService } from './queryRefresh.service.ts';
import { openSocket } from './socket.service.ts';
import { walkCacheService } from './walkCache.service.ts';

const USER_STORAGE_KEY = 'currentUser';

const FEATURE_SERVICES: FeatureService[] = [
  albumService,
  chatService,
  locationService,
  milestoneService,
  notificationService,
  queryRefreshService,
  walkCacheService,
];

/** Restores the stored session, and runs the socket and the feature services whenever there is a session. */
export function startSessionLifecycle(): () => void {
  // A session exists already if the previous lifecycle was stopped while it was restoring one.
  const initialToken = getSessionToken();
  let stopFeatureServices = initialToken ? startFeatureServices(initialToken) : undefined;

  const unsubscribe = useSessionStore.subscribe(({ session }, { session: previousSession }) => {
    if (session) void AsyncStorage.setItem(USER_STORAGE_KEY, JSON.stringify(session.user));
    if (session?.token === previousSession?.token) return;

    stopFeatureServices?.();
    stopFeatureServices = session ? startFeatureServices(session.token) : undefined;
    if (!session) void clearUserData();
  });
  void restoreSession();

  return () => {
    unsubscribe();
    stopFeatureServices?.();
    useSessionStore.setState(useSessionStore.getInitialState());
  };
}

export async function restoreSession(): Promise<void> {
  // A failed read leaves the stored data intact for the next attempt.
  const storedSession = await readStoredSession().catch(() => null);
  if (storedSession) await loadUserStores();
  useSessionStore.setState(({ session }) => ({ isRestoring: false, session: session ?? storedSession }));
}

export async function beginSession(session: SignInResult): Promise<void> {
  // The previous user's data is still there if their token was lost without a sign-out.
  await clearUserData();
  await loadUserStores();
  await getDevice().tokenStorage.writeToken(session.token);
  useSessionStore.setState({ session });
}

/** Signs out on the phone at once. Without a connection the server keeps the session, whose token is deleted here. */
export async function signOut(): Promise<void> {
  const token = getSessionToken();
  useSessionStore.setState({ session: null });
  await sendRequest({ method: 'DELETE', url: '/auth/session' }, token).catch(ignoreError);
}

// The iOS keychain survives a reinstall while AsyncStorage does not, so a session needs both parts.
async function readStoredSession(): Promise<SignInResult | null> {
  const [token, userJson] = await Promise.all([
    getDevice().tokenStorage.readToken(),
    AsyncStorage.getItem(USER_STORAGE_KEY),
  ]);
  return token && userJson ? { token, user: JSON.parse(userJson) as CurrentUser } : null;
}

async function clearUserData(): Promise<void> {
  clearUserStores();
  // `allSettled`, so that one failing step does not leave the data of the others behind.
  await Promise.allSettled([
    getDevice().tokenStorage.deleteToken(),
    AsyncStorage.removeItem(USER_STORAGE_KEY),
    clearQueryCache(),
    ...FEATURE_SERVICES.map(async (service) => service.clearUserData?.()),
  ]);
}

function startFeatureServices(token: string): () => void {
  const { socket, closeSocket } = openSocket(token);
  const stopFunctions = FEATURE_SERVICES.map((service) => service.start(socket));
  return () => {
    stopFunctions.forEach((stopService) => stopService?.());
    closeSocket();
  };
}

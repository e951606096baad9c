import type { CurrentUser, SignInResult } from '@sidelight/contracts';
import { create } from 'zustand';
import { showToast } from './toastStore.ts';

interface SessionState {
  isRestoring: boolean;
  session: SignInResult | null;
}

export const useSessionStore = create<SessionState>(() => ({ isRestoring: true, session: null }));

/** For screens that are mounted only while a user is signed in. */
export function useCurrentUser(): CurrentUser {
  const user = useSessionStore((state) => state.session?.user);
  if (!user) throw new Error('useCurrentUser was called without a session');
  return user;
}

export function getSessionToken(): string | null {
  return useSessionStore.getState().session?.token ?? null;
}

export function setCurrentUser(user: CurrentUser): void {
  const { session } = useSessionStore.getState();
  if (session?.user.id === user.id) useSessionStore.setState({ session: { ...session, user } });
}

/** Ends the session after the server rejected `token`. A late rejection of an earlier token changes nothing. */
export function expireSession(token: string): void {
  if (getSessionToken() !== token) return;
  useSessionStore.setState({ session: null });
  showToast({ icon: 'log-out-outline', message: 'You’ve been signed out. Sign in again to continue.' });
}

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CelebrationHost } from '../screens/Milestones/CelebrationHost.tsx';
import { useSessionStore } from '../stores/sessionStore.ts';
import { AuthNavigator } from './AuthNavigator.tsx';
import { dispatchPendingNavigation, navigationRef } from './externalNavigation.ts';
import { MainNavigator } from './MainNavigator.tsx';
import { NAVIGATION_THEME } from './navigationOptions.ts';

/** Each stage has its own keyed container, so that signing out unmounts every screen and sheet in one render. */
export function RootNavigator(): ReactElement {
  const user = useSessionStore((state) => state.session?.user);

  if (!user?.displayName) {
    return (
      <NavigationContainer key={user ? 'displayName' : 'signIn'} theme={NAVIGATION_THEME}>
        <AuthNavigator isSignedIn={user !== undefined} />
      </NavigationContainer>
    );
  }

  return (
    <NavigationContainer key={user.id} ref={navigationRef} theme={NAVIGATION_THEME} onReady={dispatchPendingNavigation}>
      <BottomSheetModalProvider>
        <MainNavigator />
        <CelebrationHost />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

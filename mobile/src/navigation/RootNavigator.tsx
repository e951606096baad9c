import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CelebrationHost } from '../screens/Milestones/CelebrationHost.tsx';
import { useModalStore } from '../stores/modalStore.ts';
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
        <ScreenLayer>
          <MainNavigator />
        </ScreenLayer>
        <CelebrationHost />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

/** Hides the screens behind a modal from VoiceOver and TalkBack, since `aria-modal` has no effect on a native view. */
function ScreenLayer({ children }: { children: ReactNode }): ReactElement {
  const hasOpenModal = useModalStore(({ modals }) => modals.length > 0);
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={hasOpenModal}
      importantForAccessibility={hasOpenModal ? 'no-hide-descendants' : 'auto'}
      style={styles.screenLayer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screenLayer: { flex: 1 },
});

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { persistOptions, queryClient } from './api/queryClient.ts';
import { ErrorBoundary } from './components/ErrorBoundary.tsx';
import { ToastHost } from './components/ToastHost.tsx';
import { FONT_ASSETS } from './config/fonts.ts';
import { colors } from './config/theme.ts';
import type { Device } from './device/device.ts';
import { RootNavigator } from './navigation/RootNavigator.tsx';
import { startApp } from './services/appLifecycle.service.ts';
import { useSessionStore } from './stores/sessionStore.ts';

void SplashScreen.preventAutoHideAsync();

export function App({ device }: { device: Device }): ReactElement {
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
  const isRestoringSession = useSessionStore((state) => state.isRestoring);
  const isReady = (hasLoadedFonts || fontError !== null) && !isRestoringSession;

  useEffect(() => startApp(device), [device]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <KeyboardProvider>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          {isReady && (
            <ErrorBoundary>
              <RootNavigator />
              <ToastHost />
            </ErrorBoundary>
          )}
        </PersistQueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});

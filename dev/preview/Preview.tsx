import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../mobile/src/App.tsx';
import { colors } from '../../mobile/src/config/theme.ts';
import { browserDevice } from './device/browserDevice.ts';
import { SidePanel } from './panel/SidePanel.tsx';
import { SystemBanner } from './SystemBanner.tsx';
import { SystemBars } from './SystemBars.tsx';
import { useLatestSignInCode } from './useLatestSignInCode.ts';

const MIN_WIDTH_FOR_FRAME = 800;
const BEZEL_WIDTH = 10;
const TALL_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SHORT_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

/** A wide window shows a phone-sized frame beside the panel; a narrow one is the phone's screen. */
export function Preview(): ReactElement {
  const { width, height } = useWindowDimensions();
  const hasFrame = width >= MIN_WIDTH_FOR_FRAME;
  const insets = hasFrame || height > 700 ? TALL_PHONE_INSETS : SHORT_PHONE_INSETS;
  const latestCode = useLatestSignInCode({ hasBanner: !hasFrame });

  return (
    <View style={styles.page}>
      <View role="main" style={hasFrame ? styles.frame : styles.fullWindow}>
        <SafeAreaProvider>
          <SafeAreaInsetsContext value={insets}>
            <App device={browserDevice} />
            <SystemBars />
            <SystemBanner />
          </SafeAreaInsetsContext>
        </SafeAreaProvider>
      </View>
      {hasFrame && <SidePanel latestCode={latestCode} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 56 },
  fullWindow: { flex: 1, alignSelf: 'stretch', overflow: 'hidden' },
  frame: {
    width: 390 + 2 * BEZEL_WIDTH,
    height: 844 + 2 * BEZEL_WIDTH,
    maxHeight: '97%',
    borderRadius: 56,
    borderWidth: BEZEL_WIDTH,
    borderColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
});

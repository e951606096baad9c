import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../mobile/src/components/AppText.tsx';
import { Icon } from '../../mobile/src/components/Icon.tsx';
import { colors, radii } from '../../mobile/src/config/theme.ts';
import { useCurrentTime } from '../../mobile/src/hooks/useCurrentTime.ts';

/** Draws the phone's status bar and home indicator, so that content that collides with them shows. */
export function SystemBars(): ReactElement {
  const insets = useSafeAreaInsets();
  const now = useCurrentTime();
  return (
    <View aria-hidden style={styles.overlay}>
      <View style={[styles.statusBar, { height: insets.top, paddingHorizontal: insets.top * 0.65 }]}>
        <AppText variant="label" style={styles.time}>
          {now.toLocaleTimeString([], { timeStyle: 'short' })}
        </AppText>
        <Icon name="cellular" size={15} />
        <Icon name="wifi" size={16} />
        <Icon name="battery-full" size={20} />
      </View>
      {insets.bottom > 0 && <View style={styles.homeIndicator} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'space-between', pointerEvents: 'none' },
  statusBar: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  time: { flex: 1 },
  homeIndicator: {
    alignSelf: 'center',
    width: 134,
    height: 5,
    marginBottom: 8,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});

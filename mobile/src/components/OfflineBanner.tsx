import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { applyOpacity, colors, spacing } from '../config/theme.ts';
import { useIsOffline } from '../stores/connectivityStore.ts';
import { AppText } from './AppText.tsx';
import { Icon } from './Icon.tsx';

interface OfflineBannerProps {
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** A full-width strip that renders only while offline. */
export function OfflineBanner({
  message = 'Showing the last saved copy.',
  style,
}: OfflineBannerProps): ReactElement | null {
  if (!useIsOffline()) return null;
  return (
    <View accessible role="alert" style={[styles.banner, style]}>
      <Icon name="cloud-offline" size={16} color="warning" />
      <AppText variant="caption" color="warning" style={styles.text}>
        <AppText variant="caption" weight="bold" color="warning">
          You’re offline.
        </AppText>{' '}
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: applyOpacity(colors.warning, 0.15),
  },
  text: { flexShrink: 1 },
});

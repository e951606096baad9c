import { useEffect, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { AppText } from '../../mobile/src/components/AppText.tsx';
import { colors, spacing } from '../../mobile/src/config/theme.ts';

const BANNER_DURATION_MS = 8000;

interface Banner {
  /** The system app or sheet that a phone would show, such as "Mail". */
  appName: string;
  text: string;
  imageUri?: string;
}

const useBannerStore = create<{ banner: Banner | null }>(() => ({ banner: null }));

export function showSystemBanner(banner: Banner): void {
  useBannerStore.setState({ banner });
}

/** Shows what a phone would show outside the app: an arriving email, the share sheet, the maps app. */
export function SystemBanner(): ReactElement | null {
  const banner = useBannerStore((state) => state.banner);

  useEffect(() => {
    const timer = setTimeout(() => useBannerStore.setState({ banner: null }), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  if (!banner) return null;
  return (
    <View role="log" aria-label={banner.appName} style={styles.banner}>
      <View style={styles.text}>
        <AppText variant="overline" color="paperSecondaryText">
          {banner.appName}
        </AppText>
        <AppText variant="label" color="paperText">
          {banner.text}
        </AppText>
      </View>
      {banner.imageUri !== undefined && (
        <Image aria-label="Shared image" source={{ uri: banner.imageUri }} style={styles.image} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: 28,
    backgroundColor: colors.paper,
    pointerEvents: 'none',
  },
  text: { flex: 1, gap: spacing.xs },
  image: { width: 96, height: 120, borderRadius: 8 },
});

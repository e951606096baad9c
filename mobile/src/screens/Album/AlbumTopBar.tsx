import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText.tsx';
import { BackButton } from '../../components/ScreenHeader.tsx';
import { colors, spacing } from '../../config/theme.ts';
import { TOP_BAR_HEIGHT } from './gridLayout.ts';

/** Floats over the cover, and turns opaque once the grid scrolls under it. */
export function AlbumTopBar({ title, isOpaque }: { title: string; isOpaque: boolean }): ReactElement {
  const { top } = useSafeAreaInsets();
  const backgroundStyle = useAnimatedStyle(() => ({ opacity: withTiming(isOpaque ? 1 : 0, { duration: 200 }) }));

  return (
    <View
      pointerEvents={isOpaque ? 'auto' : 'box-none'}
      style={[styles.bar, { paddingTop: top, height: top + TOP_BAR_HEIGHT }]}
    >
      <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]} />
      <BackButton variant="overlay" />
      <AppText role="heading" variant="heading" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  background: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.background },
  title: { flexShrink: 1 },
});

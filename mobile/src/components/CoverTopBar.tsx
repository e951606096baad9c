import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../config/theme.ts';
import { AppText } from './AppText.tsx';
import { BackButton } from './ScreenHeader.tsx';

/** Without the status bar. */
const TOP_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;
const BACKGROUND_FADE_OFFSETS = [40, 130];
const TITLE_FADE_OFFSETS = [170, 220];

interface CoverTopBarProps {
  title?: string;
  /** Omitted over a skeleton, which does not scroll. */
  scrollOffset?: SharedValue<number>;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

/** Floats over a cover, and becomes an opaque header with the title as the cover scrolls away. */
export function CoverTopBar({ title, scrollOffset, children }: CoverTopBarProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset?.get() ?? 0, BACKGROUND_FADE_OFFSETS, [0, 1], 'clamp'),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset?.get() ?? 0, TITLE_FADE_OFFSETS, [0, 1], 'clamp'),
  }));

  return (
    <View style={[styles.bar, { height: top + TOP_BAR_HEIGHT, paddingTop: top }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]} />
      <BackButton variant="overlay" />
      <Animated.View aria-hidden style={[styles.title, titleStyle]}>
        <AppText variant="strong" weight="bold" numberOfLines={1}>
          {title}
        </AppText>
      </Animated.View>
      {children}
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
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  background: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.background },
  title: { flex: 1, marginLeft: spacing.xs },
});

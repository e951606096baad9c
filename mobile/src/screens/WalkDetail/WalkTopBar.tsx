import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText.tsx';
import { BackButton } from '../../components/ScreenHeader.tsx';
import { colors, spacing } from '../../config/theme.ts';

const BACKGROUND_FADE_OFFSETS = [40, 130];
const TITLE_FADE_OFFSETS = [170, 220];

interface WalkTopBarProps {
  title: string;
  scrollOffset: SharedValue<number>;
  children: ReactNode;
}

/** Floats over the cover, and becomes an opaque header with the title as the cover scrolls away. */
export function WalkTopBar({ title, scrollOffset, children }: WalkTopBarProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), BACKGROUND_FADE_OFFSETS, [0, 1], 'clamp'),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), TITLE_FADE_OFFSETS, [0, 1], 'clamp'),
  }));

  return (
    <View style={[styles.bar, { paddingTop: top + spacing.sm }]}>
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
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  background: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.background },
  title: { flex: 1, marginLeft: spacing.xs },
});

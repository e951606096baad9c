import type { PublishedWalkSummary } from '@sidelight/contracts';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { getMediaUrl } from '../../api/client.ts';
import { applyOpacity, colors } from '../../config/theme.ts';

const FADE_DISTANCE = 160;
const SCRIM_COLORS = [
  applyOpacity(colors.background, 0.5),
  applyOpacity(colors.background, 0.55),
  colors.background,
] as const;

interface ConnectionBackdropProps {
  walks: PublishedWalkSummary[];
  scrollOffset: SharedValue<number>;
}

/** The first cover photo among `walks`, blurred behind the top of the screen. It fades out as the content scrolls. */
export function ConnectionBackdrop({ walks, scrollOffset }: ConnectionBackdropProps): ReactElement {
  const coverUrl = walks.find((walk) => walk.coverThumbnailUrl !== null)?.coverThumbnailUrl;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, FADE_DISTANCE], [1, 0], 'clamp'),
  }));

  return (
    <Animated.View aria-hidden style={[styles.backdrop, fadeStyle]}>
      {coverUrl ? (
        <Image
          source={getMediaUrl(coverUrl)}
          blurRadius={12}
          transition={200}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      <LinearGradient colors={SCRIM_COLORS} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 300,
    backgroundColor: colors.overlayBorder,
    overflow: 'hidden',
  },
});

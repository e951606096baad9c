import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { applyOpacity, colors, radii, spacing } from '../config/theme.ts';

/** The pulsing container of a loading state. Fill it with blocks that are shaped like the content. */
export function Skeleton({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withRepeat(withTiming(0.6, { duration: 1000 }), -1, true)), [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.skeleton, style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({ width = '100%', height, radius = 8 }: SkeletonBlockProps): ReactElement {
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

interface RowListSkeletonProps {
  rowCount?: number;
  pictureSize?: number;
  pictureRadius?: number;
}

/** Rows of a picture and two lines of text. */
export function RowListSkeleton({
  rowCount = 6,
  pictureSize = 44,
  pictureRadius = radii.round,
}: RowListSkeletonProps): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={pictureSize} height={pictureSize} radius={pictureRadius} />
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 === 0 ? '70%' : '55%'} height={14} />
            <SkeletonBlock width="40%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, overflow: 'hidden' },
  block: { backgroundColor: applyOpacity(colors.track, 0.75) },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  lines: { flex: 1, gap: spacing.sm },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type ColorName } from '../config/theme.ts';

const MAX_SEGMENT_COUNT = 20;

interface MeterProps {
  value: number;
  total: number;
  color?: ColorName;
}

/** One segment per unit, or a continuous bar for a large `total`. Decorative: state the figures in text beside it. */
export function Meter({ value, total, color = 'primary' }: MeterProps): ReactElement {
  const fillStyle = { backgroundColor: colors[color] };
  if (total > MAX_SEGMENT_COUNT) {
    return (
      <View aria-hidden style={styles.bar}>
        <View style={[styles.bar, fillStyle, { width: `${Math.min(100, (value / total) * 100)}%` }]} />
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.segments}>
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.bar, styles.segment, index < value && fillStyle]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 7, borderRadius: radii.round, backgroundColor: colors.track },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1 },
});

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import { applyOpacity, colors, type ColorName } from '../../config/theme.ts';

/** Fades the bottom of a cover into `color`, so that white text on it stays readable over any photo. */
export function CoverScrim({ color, height }: { color: ColorName; height: DimensionValue }): ReactElement {
  const baseColor = colors[color];
  return (
    <LinearGradient
      colors={[applyOpacity(baseColor, 0), applyOpacity(baseColor, 0.18), applyOpacity(baseColor, 0.66), baseColor]}
      locations={[0, 0.2, 0.55, 1]}
      style={[styles.scrim, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  // Extends past the edge, where rounding would otherwise leave a row of the photo's pixels.
  scrim: { position: 'absolute', right: 0, bottom: -1, left: 0 },
});

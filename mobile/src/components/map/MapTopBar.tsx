import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { applyOpacity, colors, sizes, spacing } from '../../config/theme.ts';
import { BackButton } from '../ScreenHeader.tsx';

const SCRIM_COLORS = [
  colors.background,
  applyOpacity(colors.background, 0.7),
  applyOpacity(colors.background, 0),
] as const;

/** The distance from the top of the screen to the bottom of `MapTopBar`, for the map's `insets.top`. */
export function useMapTopBarHeight(): number {
  return useSafeAreaInsets().top + spacing.sm + sizes.touchTarget;
}

/** Floats over the top of a full-screen map. `children` follow the back button in a row. */
export function MapTopBar({ children }: { children?: ReactNode }): ReactElement {
  const height = useMapTopBarHeight();
  return (
    <>
      <LinearGradient colors={SCRIM_COLORS} style={[styles.scrim, { height: height + spacing.lg }]} />
      <View style={[styles.row, { top: height - sizes.touchTarget }]}>
        <BackButton variant="map" />
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  row: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});

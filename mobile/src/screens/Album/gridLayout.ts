import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config/theme.ts';

export const COLUMN_COUNT = 3;
export const TILE_GAP = spacing.xs;
export const TILE_RADIUS = 10;

export function useTileSize(): number {
  const { width } = useWindowDimensions();
  return (width - 2 * spacing.gutter - (COLUMN_COUNT - 1) * TILE_GAP) / COLUMN_COUNT;
}

/** The height of the part of the cover above the recap's text, from the top of the screen. */
export function useCoverHeight(): number {
  const { height } = useWindowDimensions();
  return useSafeAreaInsets().top + Math.round(height * 0.21);
}

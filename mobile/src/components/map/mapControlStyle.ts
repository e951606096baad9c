import type { ViewStyle } from 'react-native';
import { colors, radii, sizes } from '../../config/theme.ts';

/** The capsule of a control or title that floats over a map. */
export const MAP_CONTROL_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  minHeight: sizes.touchTarget,
  borderRadius: radii.round,
  borderWidth: 1.5,
  borderColor: colors.overlayBorder,
  backgroundColor: colors.overlay,
} satisfies ViewStyle;

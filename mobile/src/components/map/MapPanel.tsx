import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { colors, radii, spacing } from '../../config/theme.ts';
import { useBottomPadding } from '../../hooks/useBottomPadding.ts';

interface MapPanelProps {
  /** Reports the panel's height, for the map's `insets.bottom`. */
  onHeightChange?: (height: number) => void;
  /** False while the keyboard belongs to an input outside the panel. Defaults to true. */
  isAboveKeyboard?: boolean;
  onTouchStart?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Covers the bottom of a full-screen map, as tall as its content. */
export function MapPanel({
  onHeightChange,
  isAboveKeyboard = true,
  onTouchStart,
  style,
  children,
}: MapPanelProps): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardStickyView enabled={isAboveKeyboard} offset={{ opened: paddingBottom - spacing.md }} style={styles.frame}>
      <View
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onHeightChange?.(layout.height)}
        onTouchStart={onTouchStart}
        style={[styles.panel, { paddingBottom }, style]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  panel: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
});

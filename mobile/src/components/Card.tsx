import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../config/theme.ts';
import { Touchable } from './Touchable.tsx';

interface CardProps {
  /** Makes the whole card one button, which must then contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  /** False for content that reaches the edges, such as a map or list rows. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, accessibilityLabel, isPadded = true, style, children }: CardProps): ReactElement {
  const cardStyle = [styles.card, isPadded && styles.padded, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} pressedScale={0.98} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg },
});

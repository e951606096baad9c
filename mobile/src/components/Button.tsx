import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { applyOpacity, colors, radii, sizes, spacing, type ColorName } from '../config/theme.ts';
import { AppText } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

const VARIANTS = {
  primary: { color: 'onPrimary', style: { backgroundColor: colors.primary } },
  secondary: { color: 'text', style: { backgroundColor: colors.surfaceRaised } },
  tinted: { color: 'primaryTint', style: { backgroundColor: applyOpacity(colors.primary, 0.15) } },
  outline: { color: 'secondaryText', style: { borderWidth: 1, borderColor: colors.borderStrong } },
  danger: { color: 'danger', style: { backgroundColor: applyOpacity(colors.danger, 0.15) } },
  link: { color: 'primaryTint', style: { paddingHorizontal: 0 } },
  plain: { color: 'text', style: {} },
} satisfies Record<string, { color: ColorName; style: ViewStyle }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** For a label that is ambiguous without its row, such as "Approve". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { color, style: variantStyle } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[size], variantStyle, isDisabled && styles.disabled, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} size={size === 'small' ? 18 : 20} color={color} />}
      <AppText
        variant={size === 'small' ? 'label' : 'strong'}
        weight="bold"
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  regular: { minHeight: sizes.field, borderRadius: radii.field, paddingHorizontal: spacing.gutter, gap: spacing.sm },
  small: { minHeight: sizes.touchTarget, borderRadius: radii.smallButton, paddingHorizontal: 14, gap: 6 },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, type ColorName } from '../config/theme.ts';
import { CountBadge } from './CountBadge.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

/** `overlay` floats over a photograph and `map` over a map. */
export type IconButtonVariant = 'surface' | 'overlay' | 'map' | 'primary' | 'plain';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  unreadCount?: number;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = variant === 'primary' ? 'onPrimary' : 'text',
  unreadCount = 0,
  isBusy = false,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors[color]} /> : <Icon name={icon} size={21} color={color} />}
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <CountBadge count={unreadCount} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  overlay: { backgroundColor: colors.overlay, borderWidth: 1, borderColor: colors.border },
  map: { backgroundColor: colors.overlay, borderWidth: 1.5, borderColor: colors.overlayBorder },
  primary: { backgroundColor: colors.primary },
  plain: {},
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -6, right: -6 },
});

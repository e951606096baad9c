import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, sizes, type ColorName } from '../config/theme.ts';
import { AppText } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
  iconColor?: ColorName;
  /** Gives the badge a dark background, for use over a photograph or a map. */
  isOverlay?: boolean;
}

/** Stretches in a column; put it in a row. */
export function Badge({ label, color = 'text', icon, iconColor = color, isOverlay }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, isOverlay ? styles.overlay : { backgroundColor: applyOpacity(colors[color], 0.15) }]}>
      {icon && <Icon name={icon} size={13} color={iconColor} />}
      <AppText variant="badge" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function LiveBadge({ label = 'Live' }: { label?: string }): ReactElement {
  return (
    <View style={[styles.badge, styles.live]}>
      <View style={styles.liveDot} />
      <AppText variant="badge" color="onPrimary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    minHeight: sizes.badge,
    paddingHorizontal: 10,
    borderRadius: radii.round,
  },
  overlay: { minHeight: 28, backgroundColor: colors.overlay, borderWidth: 1, borderColor: colors.border },
  live: { minHeight: 26, backgroundColor: colors.highlight },
  liveDot: { width: 6, height: 6, borderRadius: radii.round, backgroundColor: colors.onPrimary },
  label: { flexShrink: 1 },
});

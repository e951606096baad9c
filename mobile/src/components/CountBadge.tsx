import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../config/theme.ts';
import { AppText } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';

export function CountBadge({ count, icon }: { count: number; icon?: IconName }): ReactElement {
  return (
    <View style={styles.badge}>
      {icon && <Icon name={icon} size={11} color="onPrimary" />}
      <AppText variant="badge" color="onPrimary" maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
});

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText.tsx';
import { Icon, type IconName } from '../components/Icon.tsx';
import { Touchable } from '../components/Touchable.tsx';
import { colors, radii, spacing } from '../config/theme.ts';
import { SharingBar } from '../screens/LiveMap/SharingBar.tsx';
import type { TabParams } from './routes.ts';

const TABS: { name: keyof TabParams; label: string; icon: IconName; activeIcon: IconName }[] = [
  { name: 'Discover', label: 'Discover', icon: 'compass-outline', activeIcon: 'compass' },
  { name: 'MyWalks', label: 'My Walks', icon: 'footsteps-outline', activeIcon: 'footsteps' },
  { name: 'Hosting', label: 'Hosting', icon: 'flag-outline', activeIcon: 'flag' },
  { name: 'Profile', label: 'Profile', icon: 'person-outline', activeIcon: 'person' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View>
      <SharingBar />
      <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
        {TABS.map(({ name, label, icon, activeIcon }) => {
          const isActive = state.routes[state.index].name === name;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isActive && styles.activeIndicator]}>
                <Icon name={isActive ? activeIcon : icon} size={21} color={isActive ? 'onPrimary' : 'secondaryText'} />
              </View>
              <AppText
                variant="badge"
                weight={isActive ? 'bold' : 'semibold'}
                color={isActive ? 'text' : 'secondaryText'}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  indicator: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  activeIndicator: { backgroundColor: colors.primary },
  label: { fontSize: 11 },
});

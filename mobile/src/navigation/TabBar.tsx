import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText.tsx';
import { Icon, type IconName } from '../components/Icon.tsx';
import { Touchable } from '../components/Touchable.tsx';
import { colors, radii, spacing } from '../config/theme.ts';
import { SharingBar } from '../screens/LiveMap/SharingBar.tsx';
import type { TabParams } from './routes.ts';

const TABS: Record<keyof TabParams, { label: string; icon: IconName; activeIcon: IconName }> = {
  Discover: { label: 'Discover', icon: 'compass-outline', activeIcon: 'compass' },
  MyWalks: { label: 'My Walks', icon: 'footsteps-outline', activeIcon: 'footsteps' },
  Hosting: { label: 'Hosting', icon: 'flag-outline', activeIcon: 'flag' },
  Profile: { label: 'Profile', icon: 'person-outline', activeIcon: 'person' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  function selectTab({ key, name }: Route<string>): void {
    // `useScrollToTop` listens for this event on the active tab.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View>
      <SharingBar />
      <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
        {state.routes.map((route, index) => {
          const { label, icon, activeIcon } = TABS[route.name as keyof TabParams];
          const isActive = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              onPress={() => selectTab(route)}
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

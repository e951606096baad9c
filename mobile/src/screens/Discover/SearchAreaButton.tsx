import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { colors, radii, sizes, spacing } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useDiscoverStore } from '../../stores/discoverStore.ts';

/** Below this window width, "Near you" and a city's name do not both fit beside the title. */
const MIN_FULL_LABEL_WINDOW_WIDTH = 385;

export function SearchAreaButton({ areaName }: { areaName: string | null }): ReactElement {
  const navigation = useAppNavigation();
  const isNearDevice = useDiscoverStore((state) => state.city === null);
  const { width, fontScale } = useWindowDimensions();
  const hasPrefix = isNearDevice && areaName !== null && width / fontScale >= MIN_FULL_LABEL_WINDOW_WIDTH;
  const label = areaName ?? 'Near you';

  return (
    <View style={styles.frame}>
      <Touchable
        aria-label={`Change city, ${label}`}
        onPress={() => navigation.navigate('CitySearch')}
        style={styles.button}
      >
        <Icon name={isNearDevice ? 'navigate' : 'location'} size={14} color="primaryTint" />
        <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.label}>
          {hasPrefix && 'Near you · '}
          <AppText variant="caption" weight="semibold">
            {label}
          </AppText>
        </AppText>
        <Icon name="chevron-down" size={13} color="secondaryText" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // Takes nearly all of the row that the title, which also grows, does not need.
  frame: { flex: 100, alignItems: 'flex-end' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1, letterSpacing: -0.1 },
});

import { formatCount, MAX_NEARBY_WALK_TOTAL, SEARCH_RADII_KM } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Chip } from '../../components/Chip.tsx';
import { spacing } from '../../config/theme.ts';
import { selectRadius, useDiscoverStore } from '../../stores/discoverStore.ts';

export function RadiusFilter({ walkCount = 0 }: { walkCount?: number }): ReactElement {
  const selectedRadiusKm = useDiscoverStore((state) => state.radiusKm);
  return (
    <View style={styles.filter}>
      <View role="radiogroup" aria-label="Search radius" style={styles.chips}>
        {SEARCH_RADII_KM.map((radiusKm) => (
          <Chip
            key={radiusKm}
            label={`${radiusKm} km`}
            isSelected={radiusKm === selectedRadiusKm}
            onPress={() => selectRadius(radiusKm)}
          />
        ))}
      </View>
      {walkCount > 0 && (
        <AppText variant="caption" color="secondaryText">
          {walkCount < MAX_NEARBY_WALK_TOTAL ? formatCount(walkCount, 'walk') : `${walkCount}+ walks`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  chips: { flexDirection: 'row', gap: spacing.sm },
});

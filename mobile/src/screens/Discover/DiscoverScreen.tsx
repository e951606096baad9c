import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Screen } from '../../components/Screen.tsx';
import { TabHeader } from '../../components/ScreenHeader.tsx';
import { spacing } from '../../config/theme.ts';
import { CityPicker } from './CityPicker.tsx';
import { DiscoverSkeleton } from './DiscoverSkeleton.tsx';
import { NearbyWalkList } from './NearbyWalkList.tsx';
import { RadiusFilter } from './RadiusFilter.tsx';
import { SearchAreaButton } from './SearchAreaButton.tsx';
import { useSearchArea } from './useSearchArea.ts';

export function DiscoverScreen(): ReactElement {
  const area = useSearchArea();
  return (
    <Screen>
      <TabHeader title="Discover">{area !== null && <SearchAreaButton areaName={area?.name ?? null} />}</TabHeader>
      {area && <NearbyWalkList area={area} />}
      {area === undefined && (
        <>
          <RadiusFilter />
          <View style={styles.skeleton}>
            <DiscoverSkeleton />
          </View>
        </>
      )}
      {area === null && (
        <CityPicker>
          <View style={styles.introduction}>
            <AppText role="heading" variant="title">
              Where are you walking?
            </AppText>
            <AppText color="secondaryText">Pick a city and we’ll show you what’s on.</AppText>
          </View>
        </CityPicker>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, paddingHorizontal: spacing.gutter, overflow: 'hidden' },
  introduction: { gap: spacing.xs, marginVertical: spacing.xs },
});

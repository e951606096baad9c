import { SEARCH_RADII_KM, type NearbyWalk, type Point } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPagedItems } from '../../api/pagedQuery.ts';
import { useNearbyWalks } from '../../api/walkLists.ts';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { PagedList } from '../../components/PagedList.tsx';
import { getSpotStatus } from '../../components/walk/spotStatus.ts';
import { spacing } from '../../config/theme.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { selectRadius, useDiscoverStore } from '../../stores/discoverStore.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { DayHeading, isSameWalkDay } from './DayHeading.tsx';
import { DiscoverIllustration } from './DiscoverIllustration.tsx';
import { DiscoverSkeleton } from './DiscoverSkeleton.tsx';
import { RadiusFilter } from './RadiusFilter.tsx';
import { WalkCard } from './WalkCard.tsx';

export function NearbyWalkList({ area }: { area: Point }): ReactElement {
  const { radiusKm, city } = useDiscoverStore();
  const user = useCurrentUser();
  const now = useCurrentTime();
  const query = useNearbyWalks(area, radiusKm);
  const walks = getPagedItems(query.data);
  useRefetchOnFocus(query.refetch);

  return (
    <>
      <RadiusFilter walkCount={query.data?.pages[0].total} />
      {query.data && <OfflineBanner />}
      <PagedList<NearbyWalk>
        // A new search starts at the top.
        key={`${area.lat},${area.lng},${radiusKm}`}
        query={query}
        initialNumToRender={4}
        skeleton={<DiscoverSkeleton />}
        emptyState={<NoNearbyWalks radiusKm={radiusKm} />}
        renderItem={({ item: walk, index }) => (
          <View style={styles.item}>
            {(index === 0 || !isSameWalkDay(walks[index - 1], walk)) && <DayHeading walk={walk} now={now} />}
            <WalkCard walk={walk} status={getSpotStatus(walk, user.id, now)} isNearDevice={city === null} />
          </View>
        )}
      />
    </>
  );
}

function NoNearbyWalks({ radiusKm }: { radiusKm: number }): ReactElement {
  const navigation = useAppNavigation();
  const widerRadiusKm = SEARCH_RADII_KM.find((optionKm) => optionKm > radiusKm);
  return (
    <EmptyState
      picture={<DiscoverIllustration />}
      title="No walks nearby yet — host one"
      message={'Know a street with good light?\nDraw a route and bring people along.'}
    >
      <Button label="Host a walk" icon="add" onPress={() => navigation.navigate('WalkEditor', {})} />
      {widerRadiusKm === undefined ? (
        <Button
          label="Try another city"
          variant="link"
          size="small"
          onPress={() => navigation.navigate('CitySearch')}
        />
      ) : (
        <Button
          label={`Look within ${widerRadiusKm} km`}
          variant="link"
          size="small"
          onPress={() => selectRadius(widerRadiusKm)}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  item: { gap: 10, marginBottom: spacing.md },
});

import { isSharingWindowOpen, isWalkMember } from '@sidelight/contracts';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWalk } from '../../api/walks.ts';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ErrorState } from '../../components/ErrorState.tsx';
import { MapPanel } from '../../components/map/MapPanel.tsx';
import { getUsableData } from '../../components/QueryContent.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton.tsx';
import { mapColors, radii, sizes, spacing } from '../../config/theme.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { ClosedLiveMap } from './ClosedLiveMap.tsx';
import { LiveMapTopBar } from './LiveMapTopBar.tsx';
import { OpenLiveMap } from './OpenLiveMap.tsx';
import { AGE_STEP_MS } from './walkers.ts';

export function LiveMapScreen({ route, navigation }: ScreenProps<'LiveMap'>): ReactElement {
  const walkQuery = useWalk(route.params.walkId);
  const walk = getUsableData(walkQuery);
  const now = useCurrentTime(AGE_STEP_MS);

  if (!walk && walkQuery.error) {
    return (
      <UnavailableMap>
        <ErrorState error={walkQuery.error} onRetry={() => void walkQuery.refetch()} />
      </UnavailableMap>
    );
  }
  if (!walk) return <LoadingMap />;
  if (walk.status === 'draft' || !isWalkMember(walk)) {
    return (
      <UnavailableMap>
        <EmptyState
          picture="lock-closed"
          title="This is private"
          message="Only people with a spot on this walk can see where the group is."
        >
          <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
        </EmptyState>
      </UnavailableMap>
    );
  }
  return isSharingWindowOpen(walk, now) ? <OpenLiveMap walk={walk} /> : <ClosedLiveMap walk={walk} now={now} />;
}

function UnavailableMap({ children }: { children: ReactNode }): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Live Map" />
      <ScrollView contentContainerStyle={styles.unavailable}>{children}</ScrollView>
    </Screen>
  );
}

function LoadingMap(): ReactElement {
  return (
    <View style={styles.loading}>
      <LiveMapTopBar title="Live Map" />
      <MapPanel>
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock width="75%" height={24} />
          <SkeletonBlock width="45%" height={14} />
          <SkeletonBlock height={6} />
          <SkeletonBlock width="40%" height={18} />
          <SkeletonBlock height={sizes.field} radius={radii.field} />
        </Skeleton>
      </MapPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  unavailable: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  loading: { flex: 1, backgroundColor: mapColors.land },
  skeleton: { gap: spacing.lg },
});

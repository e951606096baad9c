import type { Route, Walk } from '@sidelight/contracts';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWalk } from '../../api/walks.ts';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ErrorState } from '../../components/ErrorState.tsx';
import { FallbackScreen } from '../../components/FallbackScreen.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { AppMap } from '../../components/map/AppMap.tsx';
import { MapControlRow } from '../../components/map/MapControlRow.tsx';
import { MapPanel } from '../../components/map/MapPanel.tsx';
import { MapScreenSkeleton } from '../../components/map/MapScreenSkeleton.tsx';
import { MapTitleBar } from '../../components/map/MapTitleBar.tsx';
import { useMapTopBarHeight } from '../../components/map/MapTopBar.tsx';
import { getOverlayCoordinates, RouteOverlay } from '../../components/map/RouteOverlay.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { getUsableData } from '../../components/QueryContent.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { radii, spacing } from '../../config/theme.ts';
import type { MapHandle } from '../../device/map/mapAdapter.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { formatRouteSummary } from './routeFormat.ts';
import { StopList } from './StopList.tsx';
import { getScheduledStops } from './stopSchedule.ts';
import { StraightLegNote } from './StraightLegNote.tsx';

const TITLE = 'The route';
const MAX_LIST_HEIGHT_FRACTION = 0.19;

function RouteMap({ walk, route }: { walk: Walk; route: Route }): ReactElement {
  const mapRef = useRef<MapHandle>(null);
  const [panelHeight, setPanelHeight] = useState(0);
  const topBarHeight = useMapTopBarHeight();
  const maxListHeight = useWindowDimensions().height * MAX_LIST_HEIGHT_FRACTION;
  const coordinates = getOverlayCoordinates(route, walk.meetingPoint);

  return (
    <View style={styles.screen}>
      <AppMap
        ref={mapRef}
        accessibilityLabel="Full map of the route"
        initialCoordinates={coordinates}
        insets={{ top: topBarHeight, bottom: panelHeight }}
      >
        <RouteOverlay route={route} meetingPoint={walk.meetingPoint} hasStopLabels />
      </AppMap>
      <MapTitleBar title={walk.title} />
      <MapControlRow panelHeight={panelHeight}>
        <IconButton
          icon="scan-outline"
          label="Show the whole route"
          variant="map"
          onPress={() => mapRef.current?.fitCoordinates(coordinates)}
        />
      </MapControlRow>
      <MapPanel onHeightChange={setPanelHeight} style={styles.panel}>
        <OfflineBanner style={styles.banner} />
        <SectionHeader title={TITLE} detail={formatRouteSummary(route)} />
        <ScrollView style={{ maxHeight: maxListHeight }}>
          <StopList
            stops={getScheduledStops(route, walk)}
            onSelect={(stop) => mapRef.current?.fitCoordinates([stop.coordinate])}
          />
          <StraightLegNote legs={route.legs} />
        </ScrollView>
      </MapPanel>
    </View>
  );
}

export function RouteMapScreen({ route: { params }, navigation }: ScreenProps<'RouteMap'>): ReactElement {
  const walkQuery = useWalk(params.walkId);
  const walk = getUsableData(walkQuery);
  if (walk?.route && walk.route.legs.length > 0) return <RouteMap walk={walk} route={walk.route} />;
  if (!walk && !walkQuery.error) return <MapScreenSkeleton title={TITLE} />;

  return (
    <FallbackScreen title={TITLE}>
      {walk ? (
        <EmptyState picture="map" title="No route yet" message="Edit the walk to draw its route.">
          <Button label="Edit walk" onPress={() => navigation.replace('WalkEditor', { walkId: walk.id })} />
        </EmptyState>
      ) : (
        <ErrorState error={walkQuery.error} onRetry={() => void walkQuery.refetch()} />
      )}
    </FallbackScreen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  panel: { gap: spacing.sm },
  banner: { borderRadius: radii.smallButton, paddingHorizontal: spacing.md },
});

import type { Route, Walk } from '@sidelight/contracts';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWalk } from '../../api/walks.ts';
import { AppText } from '../../components/AppText.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { AppMap } from '../../components/map/AppMap.tsx';
import { MapControlRow } from '../../components/map/MapControlRow.tsx';
import { MAP_CONTROL_STYLE } from '../../components/map/mapControlStyle.ts';
import { MapPanel } from '../../components/map/MapPanel.tsx';
import { MapTopBar, useMapTopBarHeight } from '../../components/map/MapTopBar.tsx';
import { getOverlayCoordinates, RouteOverlay } from '../../components/map/RouteOverlay.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { getUsableData, QueryFallback } from '../../components/QueryContent.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { RowListSkeleton, Skeleton, SkeletonBlock } from '../../components/Skeleton.tsx';
import { radii, spacing } from '../../config/theme.ts';
import type { MapHandle } from '../../device/map/mapAdapter.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { formatRouteSummary } from './routeFormat.ts';
import { StopList } from './StopList.tsx';
import { getScheduledStops } from './stopSchedule.ts';
import { StraightLegNote } from './StraightLegNote.tsx';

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
      <MapTopBar>
        <View style={styles.title}>
          <AppText role="heading" weight="bold" numberOfLines={1} style={styles.titleText}>
            {walk.title}
          </AppText>
        </View>
      </MapTopBar>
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
        <SectionHeader title="The route" detail={formatRouteSummary(route)} />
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

function RouteMapSkeleton(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <Skeleton>
        <SkeletonBlock height={340} radius={radii.card} />
      </Skeleton>
      <RowListSkeleton rowCount={3} pictureSize={30} />
    </View>
  );
}

export function RouteMapScreen({ route: { params } }: ScreenProps<'RouteMap'>): ReactElement {
  const query = useWalk(params.walkId);
  const walk = getUsableData(query);
  if (walk?.route && walk.route.legs.length > 0) return <RouteMap walk={walk} route={walk.route} />;

  return (
    <Screen>
      <ScreenHeader title="The route" />
      {walk ? (
        <EmptyState picture="map" title="No route yet" message="Edit the walk to draw its route." />
      ) : (
        <QueryFallback query={query} skeleton={<RouteMapSkeleton />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  title: { ...MAP_CONTROL_STYLE, flexShrink: 1, paddingHorizontal: spacing.lg },
  titleText: { flexShrink: 1 },
  panel: { gap: spacing.sm },
  banner: { borderRadius: radii.smallButton, paddingHorizontal: spacing.md },
  skeleton: { gap: spacing.gutter, paddingHorizontal: spacing.gutter },
});

import type { Walk } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Icon } from '../../components/Icon.tsx';
import { AppMap } from '../../components/map/AppMap.tsx';
import { getOverlayCoordinates, RouteOverlay } from '../../components/map/RouteOverlay.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { colors, radii, sizes, spacing } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { formatRouteSummary } from './routeFormat.ts';
import { StopList } from './StopList.tsx';
import { getScheduledStops } from './stopSchedule.ts';
import { StraightLegNote } from './StraightLegNote.tsx';

const COLLAPSED_STOP_COUNT = 8;

export function RouteSection({ walk }: { walk: Walk }): ReactElement | null {
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { route, meetingPoint } = walk;
  if (!route || route.legs.length === 0) return null;

  const coordinates = getOverlayCoordinates(route, meetingPoint);
  const stops = getScheduledStops(route, walk);
  const visibleStops = isExpanded ? stops : stops.slice(0, COLLAPSED_STOP_COUNT);
  const hasDetails = stops.length > 0 || route.legs.some((leg) => !leg.isSnapped);

  return (
    <View style={styles.section}>
      <SectionHeader title="The route" detail={formatRouteSummary(route)} />
      <Card isPadded={false}>
        <View style={styles.map}>
          {/* A map is fitted once, so the key gives a changed route a new one. */}
          <AppMap
            key={`${coordinates[0].join()};${route.waypoints.join()}`}
            accessibilityLabel="Map of the route"
            initialCoordinates={coordinates}
            isInteractive={false}
          >
            <RouteOverlay route={route} meetingPoint={meetingPoint} />
          </AppMap>
          <Touchable
            aria-label="Open the full map"
            pressedScale={0.98}
            onPress={() => navigation.navigate('RouteMap', { walkId: walk.id })}
            style={styles.mapButton}
          >
            <View style={styles.expandIcon}>
              <Icon name="expand-outline" />
            </View>
          </Touchable>
        </View>
        {hasDetails && (
          <View style={styles.details}>
            <StopList stops={visibleStops} />
            {visibleStops.length < stops.length && (
              <Button
                label={`Show all ${stops.length} stops`}
                variant="link"
                size="small"
                onPress={() => setIsExpanded(true)}
              />
            )}
            <StraightLegNote legs={route.legs} />
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  map: { aspectRatio: 0.92 },
  mapButton: { ...StyleSheet.absoluteFill, alignItems: 'flex-end', padding: spacing.md },
  expandIcon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.overlay,
  },
  details: { paddingHorizontal: 14, paddingVertical: spacing.sm },
});

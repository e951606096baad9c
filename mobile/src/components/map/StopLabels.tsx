import { projectToMercator, toPoint, type Coordinate, type PlanePoint, type RouteStop } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../config/theme.ts';
import { getWorldSize } from '../../device/map/camera.ts';
import { AppText } from '../AppText.tsx';
import { AppMapMarker, useMapZoom } from './AppMap.tsx';

const LABEL_SIZE = { width: 120, height: 36 };
const LABEL_ANCHOR = { x: 0.5, y: 1 };
const CHARACTER_WIDTH = 7;
const LABEL_PADDING = 7;

interface StopLabelsProps {
  waypoints: Coordinate[];
  stops: RouteStop[];
  onPress?: (waypointIndex: number) => void;
}

function estimateLabelWidth({ name }: RouteStop): number {
  return Math.min(LABEL_SIZE.width, name.length * CHARACTER_WIDTH + 2 * LABEL_PADDING);
}

/** Omits each stop whose label would overlap an earlier one at `zoom`. */
export function selectLabelledStops(waypoints: Coordinate[], stops: RouteStop[], zoom: number): RouteStop[] {
  const worldSize = getWorldSize(zoom);
  const projectStop = (stop: RouteStop): PlanePoint => projectToMercator(toPoint(waypoints[stop.waypointIndex]));

  function isOverlapping(first: RouteStop, second: RouteStop): boolean {
    const offsetX = Math.abs(projectStop(first).x - projectStop(second).x) * worldSize;
    const offsetY = Math.abs(projectStop(first).y - projectStop(second).y) * worldSize;
    return offsetX < (estimateLabelWidth(first) + estimateLabelWidth(second)) / 2 && offsetY < LABEL_SIZE.height;
  }

  const labelledStops: RouteStop[] = [];
  for (const stop of stops) {
    if (!labelledStops.some((labelledStop) => isOverlapping(labelledStop, stop))) labelledStops.push(stop);
  }
  return labelledStops;
}

/** The names above the stops' numbers, as children of `AppMap`. */
export function StopLabels({ waypoints, stops, onPress }: StopLabelsProps): ReactElement[] {
  const zoom = useMapZoom();
  return selectLabelledStops(waypoints, stops, zoom).map(({ waypointIndex, name }) => (
    <AppMapMarker
      key={waypointIndex}
      point={toPoint(waypoints[waypointIndex])}
      accessibilityLabel={name}
      size={LABEL_SIZE}
      anchor={LABEL_ANCHOR}
      redrawKey={name}
      onPress={onPress && (() => onPress(waypointIndex))}
    >
      <View style={styles.label}>
        <AppText variant="badge" numberOfLines={1} allowFontScaling={false}>
          {name}
        </AppText>
      </View>
    </AppMapMarker>
  ));
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: LABEL_PADDING,
    paddingVertical: 1,
    borderRadius: radii.round,
    backgroundColor: colors.overlay,
  },
});

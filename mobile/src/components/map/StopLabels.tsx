import { toPoint, type Coordinate, type RouteStop } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii } from '../../config/theme.ts';
import { FIT_MARGIN } from '../../device/map/camera.ts';
import { AppText } from '../AppText.tsx';
import { AppMapMarker } from './AppMap.tsx';
import { fitToBox } from './RouteOutline.tsx';

const LABEL_SIZE = { width: 120, height: 36 };
const LABEL_ANCHOR = { x: 0.5, y: 1 };
const CHARACTER_WIDTH = 8;

interface StopLabelsProps {
  waypoints: Coordinate[];
  stops: RouteStop[];
}

function estimateLabelWidth({ name }: RouteStop): number {
  return Math.min(LABEL_SIZE.width, name.length * CHARACTER_WIDTH);
}

/** Leaves out each stop whose label would overlap an earlier one when the route is fitted to `mapSize`. */
export function selectLabelledStops({ waypoints, stops }: StopLabelsProps, mapSize: number): RouteStop[] {
  const positions = fitToBox(waypoints, mapSize, mapSize, FIT_MARGIN);
  const labelledStops: RouteStop[] = [];
  for (const stop of stops) {
    const { x, y } = positions[stop.waypointIndex];
    const hasOverlap = labelledStops.some(
      (other) =>
        Math.abs(positions[other.waypointIndex].x - x) < (estimateLabelWidth(other) + estimateLabelWidth(stop)) / 2 &&
        Math.abs(positions[other.waypointIndex].y - y) < LABEL_SIZE.height,
    );
    if (!hasOverlap) labelledStops.push(stop);
  }
  return labelledStops;
}

/** The names above the stops' numbers, as children of `AppMap`. */
export function StopLabels({ waypoints, stops }: StopLabelsProps): ReactElement[] {
  const { width } = useWindowDimensions();
  return selectLabelledStops({ waypoints, stops }, width).map(({ waypointIndex, name }) => (
    <AppMapMarker
      key={waypointIndex}
      point={toPoint(waypoints[waypointIndex])}
      accessibilityLabel={name}
      size={LABEL_SIZE}
      anchor={LABEL_ANCHOR}
      redrawKey={name}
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
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: radii.round,
    backgroundColor: colors.overlay,
  },
});

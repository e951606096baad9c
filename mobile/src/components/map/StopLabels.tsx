import { projectToMercator, toPoint, type Coordinate, type PlanePoint, type RouteStop } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../config/theme.ts';
import { getWorldSize } from '../../device/map/camera.ts';
import { AppText } from '../AppText.tsx';
import { AppMapMarker, useMapZoom } from './AppMap.tsx';
import { STOP_NUMBER_SIZE } from './StopNumber.tsx';

const LABEL_SIZE = { width: 120, height: 36 };
const LABEL_ANCHOR = { x: 0.5, y: 1 };
/** The part of `LABEL_SIZE` that the name fills. The rest clears the stop's number. */
const NAME_HEIGHT = 18;
const CHARACTER_WIDTH = 7;
const LABEL_PADDING = 7;

interface StopLabelsProps {
  waypoints: Coordinate[];
  stops: RouteStop[];
  onPress?: (waypointIndex: number) => void;
}

/** In screen points. `x` and `y` are the centre. */
interface Rectangle extends PlanePoint {
  width: number;
  height: number;
}

function isOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

/** Omits each stop whose name would overlap a stop's number or an earlier name at `zoom`. */
export function selectLabelledStops(waypoints: Coordinate[], stops: RouteStop[], zoom: number): RouteStop[] {
  const worldSize = getWorldSize(zoom);
  const numberRectangles = stops.map(({ waypointIndex }) => {
    const { x, y } = projectToMercator(toPoint(waypoints[waypointIndex]));
    return { x: x * worldSize, y: y * worldSize, ...STOP_NUMBER_SIZE };
  });

  const occupiedRectangles = [...numberRectangles];
  const labelledStops: RouteStop[] = [];
  stops.forEach((stop, stopIndex) => {
    const { x, y } = numberRectangles[stopIndex];
    const width = Math.min(LABEL_SIZE.width, stop.name.length * CHARACTER_WIDTH + 2 * LABEL_PADDING);
    const nameRectangle = { x, y: y - LABEL_SIZE.height + NAME_HEIGHT / 2, width, height: NAME_HEIGHT };
    if (occupiedRectangles.some((rectangle) => isOverlapping(rectangle, nameRectangle))) return;
    occupiedRectangles.push(nameRectangle);
    labelledStops.push(stop);
  });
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

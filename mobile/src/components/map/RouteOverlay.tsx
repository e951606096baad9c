import { toCoordinate, toPoint, type Coordinate, type Point, type Route } from '@sidelight/contracts';
import { memo, type ReactElement } from 'react';
import { AppMapMarker } from './AppMap.tsx';
import { MeetingPinMarker } from './MeetingPin.tsx';
import { RouteLine } from './RouteLine.tsx';
import { StopLabels } from './StopLabels.tsx';
import { STOP_NUMBER_SIZE, StopNumber } from './StopNumber.tsx';

interface RouteOverlayProps {
  route: Route;
  meetingPoint: Point | null;
  /** Dims the line up to this distance from the start. */
  walkedDistanceM?: number;
  hasStopLabels?: boolean;
}

/** The coordinates to which a map is fitted to show the whole overlay. */
export function getOverlayCoordinates(route: Route, meetingPoint: Point | null): Coordinate[] {
  return meetingPoint ? [toCoordinate(meetingPoint), ...route.geometry] : route.geometry;
}

/** The line, numbered stops and meeting pin, as children of `AppMap`. Its markers have a `zIndex` below 10. */
export const RouteOverlay = memo(function RouteOverlay({
  route,
  meetingPoint,
  walkedDistanceM,
  hasStopLabels,
}: RouteOverlayProps): ReactElement {
  return (
    <>
      <RouteLine route={route} walkedDistanceM={walkedDistanceM} />
      {hasStopLabels && <StopLabels waypoints={route.waypoints} stops={route.stops} />}
      {route.stops.map(({ waypointIndex, name }, stopIndex) => (
        <AppMapMarker
          key={stopIndex}
          point={toPoint(route.waypoints[waypointIndex])}
          accessibilityLabel={`Stop ${stopIndex + 1}, ${name}`}
          size={STOP_NUMBER_SIZE}
          zIndex={2}
        >
          <StopNumber number={stopIndex + 1} />
        </AppMapMarker>
      ))}
      {meetingPoint && <MeetingPinMarker point={meetingPoint} />}
    </>
  );
});

import { toCoordinate, toPoint, type Coordinate, type Point, type Route } from '@sidelight/contracts';
import { Fragment, memo, type ReactElement } from 'react';
import { AppMapMarker } from './AppMap.tsx';
import { MeetingPinMarker } from './MeetingPin.tsx';
import { RouteLine } from './RouteLine.tsx';
import { StopLabelMarker } from './StopLabelMarker.tsx';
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
      {route.stops.map(({ waypointIndex, name }, stopIndex) => (
        <Fragment key={stopIndex}>
          {hasStopLabels && <StopLabelMarker point={toPoint(route.waypoints[waypointIndex])} name={name} />}
          <AppMapMarker
            point={toPoint(route.waypoints[waypointIndex])}
            accessibilityLabel={`Stop ${stopIndex + 1}, ${name}`}
            size={STOP_NUMBER_SIZE}
            zIndex={2}
          >
            <StopNumber number={stopIndex + 1} />
          </AppMapMarker>
        </Fragment>
      ))}
      {meetingPoint && <MeetingPinMarker point={meetingPoint} />}
    </>
  );
});

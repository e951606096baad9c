import { useIsFocused } from '@react-navigation/native';
import { getBounds, getDistanceM, SECOND_MS, toCoordinate, type Coordinate, type Point } from '@sidelight/contracts';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { MapHandle } from '../../device/map/mapAdapter.ts';
import type { LiveWalk } from './useLiveWalk.ts';

const REFIT_INTERVAL_MS = 20 * SECOND_MS;
/** Someone further than this from the destination, such as still at home, would zoom the map out too far. */
const MAX_FRAMED_DISTANCE_M = 3000;
/** In a lower map the avatars of a whole group would cover each other. */
const MIN_HEIGHT_FOR_WHOLE_GROUP = 340;
/** Extends the frame towards the floating controls: to the south in a tall map, and to the east in a low one. */
const CONTROLS_MARGIN_FRACTION = 0.2;
/** About 30 m. */
const POINT_FRAME_RADIUS_DEGREES = 0.0003;

/** Null after the user has moved the map. */
export type CameraTarget = 'group' | 'viewer' | { userId: string } | null;

interface MapCameraProps {
  ref: RefObject<MapHandle | null>;
  initialCoordinates: Coordinate[];
}

/** The props that make an `AppMap` keep `target` in view. `visibleHeight` is the map's height between its insets. */
export function useMapCamera(liveWalk: LiveWalk, target: CameraTarget, visibleHeight: number): MapCameraProps {
  const mapRef = useRef<MapHandle>(null);
  const groupFrame = getGroupFrame(liveWalk, visibleHeight);
  const fitGroup = useEffectEvent(() => mapRef.current?.fitCoordinates(groupFrame));
  const hasViewerPosition = liveWalk.viewerPosition !== null;
  const isFocused = useIsFocused();
  const personPoint = getPersonPoint(liveWalk, target);

  useEffect(() => {
    if (target !== 'group' || !isFocused) return;
    fitGroup();
    const timer = setInterval(() => fitGroup(), REFIT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [target, isFocused, visibleHeight, hasViewerPosition, liveWalk.sharerCount]);

  useEffect(() => {
    if (personPoint && isFocused) mapRef.current?.fitCoordinates(getPointFrame(personPoint));
  }, [personPoint, isFocused, visibleHeight]);

  return { ref: mapRef, initialCoordinates: groupFrame };
}

/** Null unless `target` is one person who has a position. */
function getPersonPoint({ viewerPosition, walkers }: LiveWalk, target: CameraTarget): Point | null {
  if (target === null || target === 'group') return null;
  if (target === 'viewer') return viewerPosition;
  return walkers.find(({ user }) => user.id === target.userId)?.fix ?? null;
}

function getPointFrame({ lat, lng }: Point): Coordinate[] {
  return [
    [lat - POINT_FRAME_RADIUS_DEGREES, lng],
    [lat + POINT_FRAME_RADIUS_DEGREES, lng],
  ];
}

/**
 * The viewer with the group and their destination, or with the whole route while nobody else has a fresh position
 * nearby. A low map shows the viewer with one point: the host, else the nearest walker, else the destination.
 */
function getGroupFrame({ walk, walkers, viewerPosition, guidance }: LiveWalk, visibleHeight: number): Coordinate[] {
  const isInRange = (point: Point | null): point is Point =>
    point !== null && getDistanceM(point, guidance.destination) < MAX_FRAMED_DISTANCE_M;

  const viewerFrame = isInRange(viewerPosition) ? [toCoordinate(viewerPosition)] : [];
  const walkerPoints = walkers.map(({ fix, isStale }): Point | null => (isStale ? null : fix)).filter(isInRange);
  if (visibleHeight < MIN_HEIGHT_FOR_WHOLE_GROUP) {
    const pairFrame = [...viewerFrame, toCoordinate(walkerPoints[0] ?? guidance.destination)];
    const { south, west, east } = getBounds(pairFrame);
    return [...pairFrame, [south, east + (east - west) * CONTROLS_MARGIN_FRACTION]];
  }

  const groupFrame = walkerPoints.length > 0 ? walkerPoints.map(toCoordinate) : walk.route.geometry;
  const frame = [...viewerFrame, ...groupFrame, toCoordinate(guidance.destination)];
  const { south, north, west } = getBounds(frame);
  return [...frame, [south - (north - south) * CONTROLS_MARGIN_FRACTION, west]];
}

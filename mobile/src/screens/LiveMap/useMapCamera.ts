import { getDistanceM, SECOND_MS, toCoordinate, type Coordinate, type Point } from '@sidelight/contracts';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { MapHandle } from '../../device/map/mapAdapter.ts';
import type { LiveWalk } from './useLiveWalk.ts';

const REFIT_INTERVAL_MS = 20 * SECOND_MS;
/** Someone further than this from the destination, such as still at home, would zoom the map out too far. */
const MAX_FRAMED_DISTANCE_M = 3000;
/** About 65 m. */
const MIN_FRAME_RADIUS_DEGREES = 0.0006;

/** Null after the user has moved the map. */
export type CameraTarget = 'group' | Point | null;

/** The group, the viewer and their destination; the whole route while no one else has a fresh position nearby. */
export function getGroupFrame({ walk, walkers, viewerPosition, guidance }: LiveWalk): Coordinate[] {
  const { lat, lng } = guidance.destination;
  const isInRange = (point: Point | null): point is Point =>
    point !== null && getDistanceM(point, guidance.destination) < MAX_FRAMED_DISTANCE_M;

  const groupPoints = walkers.map(({ fix, isStale }): Point | null => (isStale ? null : fix)).filter(isInRange);
  const viewerPoints = isInRange(viewerPosition) ? [viewerPosition] : [];
  return [
    ...(groupPoints.length > 0 ? groupPoints.map(toCoordinate) : walk.route.geometry),
    ...viewerPoints.map(toCoordinate),
    [lat - MIN_FRAME_RADIUS_DEGREES, lng],
    [lat + MIN_FRAME_RADIUS_DEGREES, lng],
  ];
}

/** Keeps `target` in view. `coveredHeight` is the sum of the map's insets, which move the centre of the view. */
export function useMapCamera(
  liveWalk: LiveWalk,
  target: CameraTarget,
  coveredHeight: number,
): RefObject<MapHandle | null> {
  const mapRef = useRef<MapHandle>(null);
  const fitGroup = useEffectEvent(() => mapRef.current?.fitCoordinates(getGroupFrame(liveWalk)));
  const hasViewerPosition = liveWalk.viewerPosition !== null;

  useEffect(() => {
    if (target !== 'group') return;
    fitGroup();
    const timer = setInterval(() => fitGroup(), REFIT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [target, coveredHeight, hasViewerPosition, liveWalk.sharerCount]);

  useEffect(() => {
    if (target !== 'group' && target !== null) mapRef.current?.centerOnPoint(target);
  }, [target, coveredHeight]);

  return mapRef;
}

import {
  getDistanceM,
  getWaypointDistanceM,
  toPoint,
  type Point,
  type PublishedWalk,
  type Route,
} from '@sidelight/contracts';
import { formatLastSeen, NEARBY_DISTANCE_M, type ViewerPosition, type Walker } from './walkers.ts';

/** Where the viewer should go next. */
export interface Guidance {
  title: string;
  destination: Point;
  destinationName: string;
  /** Along the route for a viewer who is on it, otherwise in a straight line. Null on arrival or without a position. */
  distanceM: number | null;
  /** The viewer's progress, or the group's for a viewer who is not on the route. */
  progressM: number | null;
}

interface RouteTarget {
  /** Null for the end of a route that has no stop there. */
  stopName: string | null;
  point: Point;
  distanceM: number;
}

/** The first stop that has not been passed at `progressM`, or else the end of the route. */
export function getNextTarget(route: Route, progressM: number): RouteTarget {
  const stopTargets = route.stops.map(({ name, waypointIndex }) => ({
    stopName: name,
    point: toPoint(route.waypoints[waypointIndex]),
    distanceM: getWaypointDistanceM(route, waypointIndex),
  }));
  const endPoint = toPoint(route.geometry[route.geometry.length - 1]);
  const nextStop = stopTargets.find(({ distanceM }) => distanceM > progressM - NEARBY_DISTANCE_M);
  return nextStop ?? { stopName: null, point: endPoint, distanceM: route.distanceM };
}

export function getGuidance(
  walk: Pick<PublishedWalk, 'startAt' | 'meetingPoint' | 'route'>,
  viewerPosition: ViewerPosition | null,
  groupProgressM: number | null,
  now: Date,
): Guidance {
  const { meetingPoint, route } = walk;
  const hasStarted = now >= new Date(walk.startAt);
  if (hasStarted && viewerPosition && viewerPosition.progressM !== null) {
    return getRouteGuidance(route, viewerPosition.progressM);
  }
  if (hasStarted && groupProgressM !== null) {
    const guidance = getRouteGuidance(route, groupProgressM);
    const title = `Group ${guidance.distanceM === null ? 'is at' : 'heading to'} ${guidance.destinationName}`;
    return { ...guidance, title, distanceM: viewerPosition && getDistanceM(viewerPosition, guidance.destination) };
  }

  const destinationName = meetingPoint.name || meetingPoint.address;
  const distanceM = viewerPosition && getDistanceM(viewerPosition, meetingPoint);
  const target = { destination: meetingPoint, destinationName, progressM: null };
  if (distanceM !== null && distanceM < NEARBY_DISTANCE_M) {
    return { ...target, title: 'You’re at the meeting point', distanceM: null };
  }
  return { ...target, title: `${hasStarted ? 'Started' : 'Meet'} at ${destinationName}`, distanceM };
}

/** How far the host is. The host is told instead how far the group has spread. */
export function describeHost(walkers: Walker[], isViewerHost: boolean): string {
  if (isViewerHost) {
    const [furthestWalker] = walkers
      .filter(({ distanceM, isStale }) => distanceM !== null && !isStale)
      .sort((first, second) => Number(second.distanceM) - Number(first.distanceM));
    return furthestWalker ? `Furthest walker ${furthestWalker.distanceText}` : 'You’re hosting';
  }

  const host = walkers.find(({ isHost }) => isHost);
  if (!host?.fix) return 'Host isn’t on the map';
  if (host.distanceText === null) return `Host seen ${formatLastSeen(host.ageMs)}`;
  return host.isStale ? `Host ${host.distanceText}, ${formatLastSeen(host.ageMs)}` : `Host ${host.distanceText}`;
}

function getRouteGuidance(route: Route, progressM: number): Guidance {
  const { stopName, point, distanceM } = getNextTarget(route, progressM);
  const remainingM = distanceM - progressM;
  const target = { destination: point, destinationName: stopName ?? 'the finish', progressM };
  if (remainingM < NEARBY_DISTANCE_M)
    return { ...target, title: `You’re at ${target.destinationName}`, distanceM: null };
  return { ...target, title: stopName === null ? 'To the finish' : `Next stop: ${stopName}`, distanceM: remainingM };
}

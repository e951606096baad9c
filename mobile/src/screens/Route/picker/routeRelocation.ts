import {
  getDistanceM,
  isLoop,
  toCoordinate,
  toPoint,
  waypointsSchema,
  type Point,
  type RouteInput,
} from '@sidelight/contracts';

/** Up to this distance, a moved meeting point is an adjustment of the same walk. */
const MAX_ADJUSTMENT_DISTANCE_M = 500;

/**
 * `none`: the route stays as it is. `automatic`: it starts at the new point, as `input`.
 * `choice`: the host decides between `input` and a new route. `impossible`: `input` would exceed the length limit.
 */
export type RouteRelocation =
  { kind: 'none' } | { kind: 'automatic' | 'choice' | 'impossible'; input: RouteInput; distanceM: number };

/** What happens to `route` when the meeting point moves. A loop's end moves with its start. */
export function planRouteRelocation(route: RouteInput | null, from: Point | null, to: Point): RouteRelocation {
  if (!route || route.waypoints.length < 2) return { kind: 'none' };
  const distanceM = getDistanceM(from ?? toPoint(route.waypoints[0]), to);
  if (distanceM < 1) return { kind: 'none' };

  const start = toCoordinate(to);
  const waypoints = isLoop(route.waypoints)
    ? [start, ...route.waypoints.slice(1, -1), start]
    : [start, ...route.waypoints.slice(1)];
  const input = { waypoints, stops: route.stops };

  if (!waypointsSchema.safeParse(waypoints).success) return { kind: 'impossible', input, distanceM };
  return { kind: distanceM <= MAX_ADJUSTMENT_DISTANCE_M ? 'automatic' : 'choice', input, distanceM };
}

import { z } from 'zod';
import { coordinateSchema, getPathLengthM, type Coordinate } from './geometry.ts';
import { createTextSchema } from './text.ts';

export const MAX_WAYPOINT_COUNT = 50;
export const MAX_STRAIGHT_ROUTE_LENGTH_M = 50_000;
export const MAX_STOP_NAME_LENGTH = 60;
const WALKING_SPEED_M_PER_MINUTE = 4000 / 60;
const STOP_DURATION_MINUTES = 10;

/** Leg `n` leads from waypoint `n` to waypoint `n + 1`. */
export interface RouteLeg {
  distanceM: number;
  /** False for a straight line that follows no path. */
  isSnapped: boolean;
  /** Index in `geometry` of the leg's last coordinate, which is also the first of the next leg. */
  endIndex: number;
}

export interface SnappedRoute {
  waypoints: Coordinate[];
  geometry: Coordinate[];
  distanceM: number;
  legs: RouteLeg[];
}

export interface RouteStop {
  waypointIndex: number;
  name: string;
}

export interface Route extends SnappedRoute {
  /** Ordered by `waypointIndex`. */
  stops: RouteStop[];
}

export const waypointsSchema = z
  .array(coordinateSchema, 'Waypoints must be a list of [lat, lng] pairs.')
  .max(MAX_WAYPOINT_COUNT, `A route can have at most ${MAX_WAYPOINT_COUNT} points.`)
  .refine((waypoints) => getPathLengthM(waypoints) <= MAX_STRAIGHT_ROUTE_LENGTH_M, {
    message: `A route can be at most ${MAX_STRAIGHT_ROUTE_LENGTH_M / 1000} km long.`,
    when: ({ issues }) => issues.length === 0,
  });

export const stopNameSchema = createTextSchema({
  label: 'A stop’s name',
  minLength: 1,
  maxLength: MAX_STOP_NAME_LENGTH,
});

const routeStopSchema = z.object({ waypointIndex: z.int().min(0), name: stopNameSchema });

export const routeInputSchema = z
  .object({
    waypoints: waypointsSchema,
    stops: z
      .array(routeStopSchema)
      .max(MAX_WAYPOINT_COUNT)
      .transform((stops) => [...stops].sort((first, second) => first.waypointIndex - second.waypointIndex))
      .default([]),
  })
  .refine(
    ({ waypoints, stops }) =>
      stops.every(
        ({ waypointIndex }, index) =>
          waypointIndex < waypoints.length && waypointIndex !== stops[index - 1]?.waypointIndex,
      ),
    {
      path: ['stops'],
      message: 'Each stop needs its own point on the route.',
      when: ({ issues }) => issues.length === 0,
    },
  );
export type RouteInput = z.infer<typeof routeInputSchema>;

/** Distance along the route from its start to the waypoint. */
export function getWaypointDistanceM(route: Pick<SnappedRoute, 'legs'>, waypointIndex: number): number {
  return route.legs.slice(0, waypointIndex).reduce((totalM, leg) => totalM + leg.distanceM, 0);
}

/** True when the route returns to its first waypoint. */
export function isLoop(waypoints: Coordinate[]): boolean {
  return waypoints.length > 2 && getPathLengthM([waypoints[0], waypoints[waypoints.length - 1]]) < 1;
}

export function getLegGeometry({ geometry, legs }: SnappedRoute, legIndex: number): Coordinate[] {
  const startIndex = legIndex === 0 ? 0 : legs[legIndex - 1].endIndex;
  return geometry.slice(startIndex, legs[legIndex].endIndex + 1);
}

export function estimateDurationMinutes(distanceM: number, stopCount: number): number {
  return Math.round(distanceM / WALKING_SPEED_M_PER_MINUTE + stopCount * STOP_DURATION_MINUTES);
}

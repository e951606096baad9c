import {
  getDistanceM,
  METERS_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
  toPoint,
  wrapLongitude,
  type Coordinate,
  type Point,
} from './geometry.ts';

/** A straight piece of a route, in a plane whose origin is `start`. */
interface TrackSegment {
  start: Point;
  metersPerLongitudeDegree: number;
  eastM: number;
  northM: number;
  /** Distance along the route from its start to `start`. */
  startDistanceM: number;
  lengthM: number;
}

/** A route's geometry, prepared for conversions between positions and distances along it. */
export interface RouteTrack {
  segments: TrackSegment[];
  lengthM: number;
}

export interface TrackProjection {
  /** Distance along the route from its start. */
  distanceM: number;
  /** Distance from the position to that point of the route. */
  offsetM: number;
}

/** `geometry` must have at least two coordinates. */
export function createRouteTrack(geometry: Coordinate[]): RouteTrack {
  const segments: TrackSegment[] = [];
  let startDistanceM = 0;
  for (let index = 1; index < geometry.length; index += 1) {
    const start = toPoint(geometry[index - 1]);
    const end = toPoint(geometry[index]);
    const metersPerLongitudeDegree = METERS_PER_LATITUDE_DEGREE * Math.cos(start.lat * RADIANS_PER_DEGREE);
    const eastM = wrapLongitude(end.lng - start.lng) * metersPerLongitudeDegree;
    const northM = (end.lat - start.lat) * METERS_PER_LATITUDE_DEGREE;
    const lengthM = getDistanceM(start, end);
    segments.push({ start, metersPerLongitudeDegree, eastM, northM, startDistanceM, lengthM });
    startDistanceM += lengthM;
  }
  return { segments, lengthM: startDistanceM };
}

/** The point of `segment` that is nearest to `point`. */
export function projectOntoSegment(segment: TrackSegment, point: Point): TrackProjection {
  const eastM = wrapLongitude(point.lng - segment.start.lng) * segment.metersPerLongitudeDegree;
  const northM = (point.lat - segment.start.lat) * METERS_PER_LATITUDE_DEGREE;
  const fraction = getClampedFraction(
    eastM * segment.eastM + northM * segment.northM,
    segment.eastM ** 2 + segment.northM ** 2,
  );
  return {
    distanceM: segment.startDistanceM + fraction * segment.lengthM,
    offsetM: Math.sqrt((eastM - fraction * segment.eastM) ** 2 + (northM - fraction * segment.northM) ** 2),
  };
}

/** A `distanceM` outside the route gives its start or its end. */
export function getTrackPoint({ segments }: RouteTrack, distanceM: number): Point {
  const segment =
    segments.find(({ startDistanceM, lengthM }) => distanceM <= startDistanceM + lengthM) ??
    segments[segments.length - 1];
  const fraction = getClampedFraction(distanceM - segment.startDistanceM, segment.lengthM);
  return {
    lat: segment.start.lat + (fraction * segment.northM) / METERS_PER_LATITUDE_DEGREE,
    lng: wrapLongitude(segment.start.lng + (fraction * segment.eastM) / segment.metersPerLongitudeDegree),
  };
}

function getClampedFraction(numerator: number, denominator: number): number {
  return denominator === 0 ? 0 : Math.min(1, Math.max(0, numerator / denominator));
}

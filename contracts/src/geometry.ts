import { z } from 'zod';

export interface Point {
  lat: number;
  lng: number;
}

export type Coordinate = [lat: number, lng: number];

/** `east` exceeds 180 when the bounds cross the 180th meridian. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export const latitudeSchema = z.number('Latitude must be a number from -90 to 90.').min(-90).max(90);
export const longitudeSchema = z.number('Longitude must be a number from -180 to 180.').min(-180).max(180);
export const coordinateSchema = z.tuple([latitudeSchema, longitudeSchema]);

/** Unlike `z.coerce.number()`, rejects an empty query parameter instead of reading it as 0. */
export const queryNumberSchema = z.string('A number is required.').trim().min(1).transform(Number);

export const pointQuerySchema = z.object({
  lat: queryNumberSchema.pipe(latitudeSchema),
  lng: queryNumberSchema.pipe(longitudeSchema),
});

export function toPoint([lat, lng]: Coordinate): Point {
  return { lat, lng };
}

export function toCoordinate({ lat, lng }: Point): Coordinate {
  return [lat, lng];
}

/** Maps a longitude, or a difference of longitudes, into -180 to 180. */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

/** Great-circle distance by the haversine formula. */
export function getDistanceM(from: Point, to: Point): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latitudeTerm + cosineProduct * longitudeTerm)));
}

export function getPathLengthM(path: Coordinate[]): number {
  let lengthM = 0;
  for (let index = 1; index < path.length; index += 1) {
    lengthM += getDistanceM(toPoint(path[index - 1]), toPoint(path[index]));
  }
  return lengthM;
}

/** `coordinates` must be non-empty and span less than 180 degrees of longitude. */
export function getBounds(coordinates: Coordinate[]): Bounds {
  const referenceLng = coordinates[0][1];
  const latitudes = coordinates.map(([lat]) => lat);
  const longitudeOffsets = coordinates.map(([, lng]) => wrapLongitude(lng - referenceLng));
  const minOffset = Math.min(...longitudeOffsets);
  const west = wrapLongitude(referenceLng + minOffset);
  return {
    south: Math.min(...latitudes),
    north: Math.max(...latitudes),
    west,
    east: west + Math.max(...longitudeOffsets) - minOffset,
  };
}

function interpolateCoordinate(from: Coordinate, to: Coordinate, fraction: number): Coordinate {
  return [from[0] + (to[0] - from[0]) * fraction, wrapLongitude(from[1] + wrapLongitude(to[1] - from[1]) * fraction)];
}

/** The first `lengthM` metres of `path`, or all of it when it is shorter. */
export function slicePath(path: Coordinate[], lengthM: number): Coordinate[] {
  let remainingM = lengthM;
  for (let index = 1; index < path.length; index += 1) {
    if (remainingM <= 0) return path.slice(0, index);
    const segmentLengthM = getDistanceM(toPoint(path[index - 1]), toPoint(path[index]));
    if (segmentLengthM > remainingM) {
      return [
        ...path.slice(0, index),
        interpolateCoordinate(path[index - 1], path[index], remainingM / segmentLengthM),
      ];
    }
    remainingM -= segmentLengthM;
  }
  return path;
}

/** A position in a plane; `y` grows downwards. */
export interface PlanePoint {
  x: number;
  y: number;
}

const MAX_MERCATOR_LATITUDE = 85.05;

/** Web Mercator, with the world as the unit square and its north-west corner at the origin. */
export function projectToMercator({ lat, lng }: Point): PlanePoint {
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI) };
}

/** Wraps `x` and clamps `y`, so that the result is always a valid point. */
export function unprojectFromMercator({ x, y }: PlanePoint): Point {
  const clampedY = Math.max(0, Math.min(1, y));
  return {
    lat: Math.atan(Math.sinh((0.5 - clampedY) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: wrapLongitude((x - 0.5) * 360),
  };
}

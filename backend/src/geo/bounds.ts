import {
  METERS_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
  wrapLongitude,
  type Bounds,
  type Point,
} from '@sidelight/contracts';

export function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

export function getCenter({ south, west, north, east }: Bounds): Point {
  return { lat: (south + north) / 2, lng: wrapLongitude((west + east) / 2) };
}

export function padBounds({ south, west, north, east }: Bounds, paddingM: number): Bounds {
  const latitudePadding = paddingM / METERS_PER_LATITUDE_DEGREE;
  const longitudePadding = Math.min(180, paddingM / getMetersPerLongitudeDegree((south + north) / 2));
  return {
    south: south - latitudePadding,
    west: west - longitudePadding,
    north: north + latitudePadding,
    east: east + longitudePadding,
  };
}

export function getBoundsAround({ lat, lng }: Point, radiusM: number): Bounds {
  return padBounds({ south: lat, west: lng, north: lat, east: lng }, radiusM);
}

function hasLongitude({ west, east }: Bounds, lng: number): boolean {
  return (lng - west + 720) % 360 <= east - west;
}

export function isInBounds(bounds: Bounds, { lat, lng }: Point): boolean {
  return lat >= bounds.south && lat <= bounds.north && hasLongitude(bounds, lng);
}

export function hasOverlap(first: Bounds, second: Bounds): boolean {
  if (first.south > second.north || second.south > first.north) return false;
  return hasLongitude(first, second.west) || hasLongitude(second, first.west);
}

/** Rounds to 6 decimals, about 0.1 m. Adding 0 converts -0 to 0. */
export function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6 + 0;
}

export function roundPoint({ lat, lng }: Point): Point {
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}

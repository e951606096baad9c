import { getBounds, getDistanceM, type Coordinate } from '@sidelight/contracts';
import CheapRuler from 'cheap-ruler';

/** The outline deviates from the route by at most this share of the diagonal of the route's bounds. */
const RELATIVE_TOLERANCE = 1 / 120;

/** Simplifies a route's geometry for thumbnails. */
export function createRouteOutline(geometry: Coordinate[]): Coordinate[] {
  if (geometry.length < 2) return [];
  const { south, west, north, east } = getBounds(geometry);
  const diagonalM = getDistanceM({ lat: south, lng: west }, { lat: north, lng: east });
  return simplifyPath(geometry, diagonalM * RELATIVE_TOLERANCE, new CheapRuler(south, 'meters'));
}

function toLngLat([lat, lng]: Coordinate): [number, number] {
  return [lng, lat];
}

/** The Douglas-Peucker algorithm. */
function simplifyPath(path: Coordinate[], toleranceM: number, ruler: CheapRuler): Coordinate[] {
  const first = path[0];
  const last = path[path.length - 1];
  const distancesM = path.map((point) =>
    ruler.pointToSegmentDistance(toLngLat(point), toLngLat(first), toLngLat(last)),
  );
  const maxDistanceM = Math.max(0, ...distancesM.slice(1, -1));
  if (maxDistanceM <= toleranceM) return [first, last];

  const splitIndex = distancesM.indexOf(maxDistanceM, 1);
  return [
    ...simplifyPath(path.slice(0, splitIndex + 1), toleranceM, ruler),
    ...simplifyPath(path.slice(splitIndex), toleranceM, ruler).slice(1),
  ];
}

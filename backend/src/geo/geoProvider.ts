import type { AddressLookup, City, Coordinate, Place, Point, SnappedRoute } from '@sidelight/contracts';

export interface GeoProvider {
  searchCities: (query: string) => Promise<City[]>;
  searchPlaces: (query: string, origin: Point) => Promise<Place[]>;
  findAddress: (point: Point) => Promise<AddressLookup>;
  /** `waypoints` must satisfy `waypointsSchema`. Fewer than two give a route without legs. */
  computeRoute: (waypoints: Coordinate[]) => Promise<SnappedRoute>;
}

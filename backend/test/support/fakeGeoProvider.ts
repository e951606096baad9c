import {
  getDistanceM,
  getPathLengthM,
  normalizeSearchText,
  type AddressLookup,
  type City,
  type Coordinate,
  type Place,
  type Point,
  type SnappedRoute,
} from '@sidelight/contracts';
import type { GeoProvider } from '../../src/geo/geoProvider.ts';

const CITIES: City[] = [
  { name: 'Göteborg', region: 'Västra Götaland', country: 'Sweden', lat: 57.7072, lng: 11.9668 },
  { name: 'Oslo', region: 'Oslo', country: 'Norway', lat: 59.9127, lng: 10.7461 },
];

const PLACES: Omit<Place, 'distanceM'>[] = [
  { name: 'Järntorget', category: 'landmark', address: 'Järntorget, Göteborg', lat: 57.6999, lng: 11.9529 },
];

function filterByName<Item extends { name: string }>(items: Item[], query: string): Item[] {
  return items.filter(({ name }) => normalizeSearchText(name).startsWith(normalizeSearchText(query)));
}

/** Joins the waypoints with straight legs that are marked as snapped. */
export function createStraightRoute(waypoints: Coordinate[]): SnappedRoute {
  const legs = waypoints.slice(1).map((waypoint, index) => ({
    distanceM: Math.round(getPathLengthM([waypoints[index], waypoint])),
    isSnapped: true,
    endIndex: index + 1,
  }));
  return { waypoints, geometry: waypoints, legs, distanceM: legs.reduce((totalM, leg) => totalM + leg.distanceM, 0) };
}

export class FakeGeoProvider implements GeoProvider {
  searchCities(query: string): Promise<City[]> {
    return Promise.resolve(filterByName(CITIES, query));
  }

  searchPlaces(query: string, origin: Point): Promise<Place[]> {
    return Promise.resolve(
      filterByName(PLACES, query).map((place) => ({ ...place, distanceM: getDistanceM(origin, place) })),
    );
  }

  findAddress(): Promise<AddressLookup> {
    return Promise.resolve({ address: 'Kungsgatan 1, Göteborg', placeName: 'Domkyrkan', city: 'Göteborg' });
  }

  computeRoute(waypoints: Coordinate[]): Promise<SnappedRoute> {
    return Promise.resolve(createStraightRoute(waypoints));
  }
}

import { METERS_PER_LATITUDE_DEGREE, wrapLongitude, type AddressLookup, type Point } from '@sidelight/contracts';
import type { Database } from '../../database/pool.ts';
import {
  findNearestAddressName,
  findNearestPlaceName,
  selectStreetsAround,
  type Street,
} from '../../models/nearbyFeature.model.ts';
import { getMetersPerLongitudeDegree } from '../bounds.ts';
import { getNearestFraction, getVectorLength } from '../segment.ts';
import { chooseCity, fetchCityCandidates } from './cityLookup.ts';

const MAX_ADDRESS_DISTANCE_M = 50;
const MAX_PLACE_DISTANCE_M = 75;
const MAX_STREET_DISTANCE_M = 150;

function getStreetDistanceM({ coordinates }: Street, point: Point): number {
  const xs = coordinates.map(([, lng]) => wrapLongitude(lng - point.lng) * getMetersPerLongitudeDegree(point.lat));
  const ys = coordinates.map(([lat]) => (lat - point.lat) * METERS_PER_LATITUDE_DEGREE);
  let distanceM = Infinity;
  for (let index = 0; index < coordinates.length - 1; index += 1) {
    const deltaX = xs[index + 1] - xs[index];
    const deltaY = ys[index + 1] - ys[index];
    const fraction = getNearestFraction(xs[index], ys[index], deltaX, deltaY);
    distanceM = Math.min(distanceM, getVectorLength(xs[index] + fraction * deltaX, ys[index] + fraction * deltaY));
  }
  return distanceM;
}

async function findNearestStreetName(database: Database, point: Point): Promise<string | null> {
  const streets = await selectStreetsAround(database, point, MAX_STREET_DISTANCE_M);
  const nearbyStreets = streets
    .map((street) => ({ name: street.name, distanceM: getStreetDistanceM(street, point) }))
    .filter(({ distanceM }) => distanceM <= MAX_STREET_DISTANCE_M)
    .sort((first, second) => first.distanceM - second.distanceM);
  return nearbyStreets.at(0)?.name ?? null;
}

export async function findAddress(database: Database, point: Point): Promise<AddressLookup> {
  const [addressName, streetName, placeName, cityCandidates] = await Promise.all([
    findNearestAddressName(database, point, MAX_ADDRESS_DISTANCE_M),
    findNearestStreetName(database, point),
    findNearestPlaceName(database, point, MAX_PLACE_DISTANCE_M),
    fetchCityCandidates(database, point, 0),
  ]);
  const city = chooseCity(cityCandidates, point).name;
  const streetAddress = addressName ?? streetName;
  return { address: streetAddress ? `${streetAddress}, ${city}` : city, placeName: placeName ?? streetName, city };
}

import { getDistanceM, type Point } from '@sidelight/contracts';
import type { Database } from '../../database/pool.ts';
import { selectCitiesAround, type CityRecord } from '../../models/city.model.ts';

/** No point on Earth is farther from a city than the last radius. */
const SEARCH_RADII_M = [30_000, 300_000, 1_500_000, 6_000_000];

/** The gazetteer has no boundaries, so a city is modelled as a disc with 6,000 people per square kilometre. */
const AREA_PER_PERSON_M2 = 1_000_000 / 6000;

/** The candidates of `chooseCity` for points up to `extentM` from `center`, most populous first. */
export async function fetchCityCandidates(database: Database, center: Point, extentM: number): Promise<CityRecord[]> {
  for (const radiusM of SEARCH_RADII_M) {
    const cities = await selectCitiesAround(database, center, extentM + radiusM);
    if (cities.length > 0) return cities;
  }
  throw new Error('The cities table is empty');
}

/**
 * The most populous city whose disc covers `point`, else the nearest city. The gazetteer also lists districts,
 * so distance alone would give "Eixample" for the centre of Barcelona.
 */
export function chooseCity(candidates: CityRecord[], point: Point): CityRecord {
  let nearestCity = candidates[0];
  let nearestDistanceM = Infinity;
  for (const city of candidates) {
    const distanceM = getDistanceM(point, city);
    if (Math.PI * distanceM ** 2 <= city.population * AREA_PER_PERSON_M2) return city;
    if (distanceM < nearestDistanceM) {
      nearestCity = city;
      nearestDistanceM = distanceM;
    }
  }
  return nearestCity;
}

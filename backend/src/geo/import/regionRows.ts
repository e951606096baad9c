import { getBounds, normalizeSearchText, toPoint, type Point } from '@sidelight/contracts';
import type { CityRecord } from '../../models/city.model.ts';
import type { NewAddress, NewPlace, NewStreet } from '../../models/regionContent.model.ts';
import { getCenter, roundPoint } from '../bounds.ts';
import { formatStreetAddress } from '../countries.ts';
import { chooseCity } from '../search/cityLookup.ts';
import { splitHouseNumbers } from '../search/queryText.ts';
import type { Extract, ExtractPlace, GeometryReference } from './extract.ts';
import type { GeometryStore } from './geometryStore.ts';
import { getNameSpellings } from './nameSpellings.ts';

/** A street consists of many ways, and gets one search entry per grid cell of this size. */
const STREET_CELL_SIZE_DEGREES = 0.01;

/** A monument 1 km away ranks like a shop of a similar name 200 m away. */
const NOTABLE_DISTANCE_WEIGHT = 0.2;

/** The middle node of a line or the centre of an outline; null if the extract has none of its nodes. */
function locateFeature(geometry: GeometryStore, reference: GeometryReference, isLine: boolean): Point | null {
  if (typeof reference === 'number') return toPoint(geometry.getCoordinate(geometry.findNodeIndex(reference)));

  const coordinates = reference.flatMap((wayId) => geometry.getWayCoordinates(wayId));
  if (coordinates.length === 0) return null;
  if (isLine) return toPoint(coordinates[Math.floor(coordinates.length / 2)]);

  // `getBounds` passes every coordinate as an argument, which a large multipolygon would overflow.
  const sampleInterval = Math.ceil(coordinates.length / 10_000);
  const sampledCoordinates = coordinates.filter((_coordinate, index) => index % sampleInterval === 0);
  return roundPoint(getCenter(getBounds(sampledCoordinates)));
}

/** House numbers are searched through their street, so the street of each address is a place too. */
function* listPlaces({ places, addresses }: Extract): Generator<ExtractPlace> {
  yield* places;
  for (const { reference, street } of addresses) {
    yield { reference, names: [street], category: 'street', isNotable: false, streetAddress: null };
  }
}

function getStreetCellKey(searchName: string, { lat, lng }: Point): string {
  return [searchName, Math.floor(lat / STREET_CELL_SIZE_DEGREES), Math.floor(lng / STREET_CELL_SIZE_DEGREES)].join('|');
}

export function* generatePlaceRows(extract: Extract, cities: CityRecord[]): Generator<NewPlace> {
  const streetCellKeys = new Set<string>();

  for (const { reference, names, category, isNotable, streetAddress } of listPlaces(extract)) {
    const point = locateFeature(extract.geometry, reference, category === 'street');
    if (!point) continue;

    if (category === 'street') {
      const cellKey = getStreetCellKey(normalizeSearchText(names[0]), point);
      if (streetCellKeys.has(cellKey)) continue;
      streetCellKeys.add(cellKey);
    }

    const city = chooseCity(cities, point);
    const address = streetAddress
      ? `${formatStreetAddress(streetAddress.street, streetAddress.houseNumber, city.countryCode)}, ${city.name}`
      : city.name;
    const searchNames = [...new Set(names.flatMap(getNameSpellings))];
    const distanceWeight = isNotable ? NOTABLE_DISTANCE_WEIGHT : 1;
    yield { name: names[0], category, address, searchNames, distanceWeight, ...point };
  }
}

export function* generateAddressRows({ geometry, addresses }: Extract, cities: CityRecord[]): Generator<NewAddress> {
  for (const { reference, street, houseNumber } of addresses) {
    const point = locateFeature(geometry, reference, false);
    if (!point) continue;

    const city = chooseCity(cities, point);
    yield {
      name: formatStreetAddress(street, houseNumber, city.countryCode),
      city: city.name,
      searchStreet: normalizeSearchText(street),
      searchNumbers: splitHouseNumbers(houseNumber),
      ...point,
    };
  }
}

export function* generateStreetRows({ geometry, streets }: Extract): Generator<NewStreet> {
  for (const { wayId, name } of streets) {
    const coordinates = geometry.getWayCoordinates(wayId);
    if (coordinates.length >= 2) yield { name, coordinates, ...getBounds(coordinates) };
  }
}

import type { PlaceCategory } from '@sidelight/contracts';
import type { OsmTags } from './osmFile.ts';

/** OpenStreetMap's own limit. It also keeps every word within the size limit of an index entry. */
const MAX_TAG_LENGTH = 255;

const NAME_KEYS = ['name', 'name:en', 'int_name', 'alt_name', 'short_name', 'official_name', 'loc_name'];

/** "C", "12" or "B2", which identifies a platform only within its stop. */
const PLATFORM_LABEL_PATTERN = /^[A-Z\d]{1,2}$/;

/** The first rule that matches applies. A rule without `values` matches every value of its key. */
const CATEGORY_RULES: { category: PlaceCategory | null; key: string; values?: string[] }[] = [
  { category: 'transit', key: 'public_transport' },
  { category: 'transit', key: 'railway', values: ['station', 'halt', 'tram_stop', 'subway_entrance', 'platform'] },
  { category: 'transit', key: 'highway', values: ['bus_stop', 'platform'] },
  { category: 'transit', key: 'amenity', values: ['bus_station', 'ferry_terminal', 'bicycle_rental'] },
  { category: 'food', key: 'amenity', values: ['cafe', 'restaurant', 'bar', 'pub', 'fast_food', 'ice_cream'] },
  { category: 'culture', key: 'tourism', values: ['museum', 'gallery', 'artwork'] },
  { category: 'culture', key: 'amenity', values: ['theatre', 'cinema', 'arts_centre', 'library'] },
  { category: 'education', key: 'amenity', values: ['school', 'college', 'university'] },
  { category: 'park', key: 'leisure', values: ['park', 'garden', 'nature_reserve', 'playground', 'common'] },
  { category: 'park', key: 'landuse', values: ['cemetery', 'forest', 'recreation_ground'] },
  { category: 'landmark', key: 'tourism', values: ['attraction', 'viewpoint', 'zoo', 'aquarium', 'theme_park'] },
  { category: 'landmark', key: 'amenity', values: ['place_of_worship', 'fountain', 'townhall'] },
  { category: 'landmark', key: 'man_made', values: ['bridge', 'lighthouse', 'obelisk', 'pier', 'tower'] },
  { category: 'landmark', key: 'place', values: ['square'] },
  { category: null, key: 'highway', values: ['motorway', 'motorway_link', 'motorway_junction', 'proposed'] },
  { category: 'street', key: 'highway' },
  { category: 'landmark', key: 'historic' },
  { category: 'park', key: 'natural' },
  { category: 'shop', key: 'shop' },
  { category: 'shop', key: 'amenity', values: ['marketplace'] },
  { category: 'other', key: 'amenity' },
  { category: 'other', key: 'tourism' },
  { category: 'other', key: 'leisure' },
  { category: 'other', key: 'place' },
  { category: 'other', key: 'office' },
  { category: 'other', key: 'building' },
];

export interface StreetAddress {
  street: string;
  houseNumber: string;
}

function getTagText(tags: OsmTags, key: string): string {
  const value = tags[key];
  if (!value || value.length > MAX_TAG_LENGTH) return '';
  return value.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

export function getPlaceCategory(tags: OsmTags): PlaceCategory | null {
  const isTransportFeature = Boolean(tags.highway ?? tags.railway ?? tags.public_transport);
  if (isTransportFeature && PLATFORM_LABEL_PATTERN.test(tags.name ?? '')) return null;

  const isSquare = tags.highway === 'pedestrian' && (tags.area === 'yes' || tags.type === 'multipolygon');
  if (isSquare) return 'landmark';

  const rule = CATEGORY_RULES.find(({ key, values }) => {
    const value = tags[key];
    return value !== undefined && (!values || values.includes(value));
  });
  return rule?.category ?? null;
}

/** Most streets and stations have a Wikidata item, so it distinguishes only other places. */
export function isNotablePlace(tags: OsmTags, category: PlaceCategory): boolean {
  return Boolean(tags.wikidata ?? tags.wikipedia) && category !== 'street' && category !== 'transit';
}

/** The displayed name, followed by the other names under which the element is found. */
export function getPlaceNames(tags: OsmTags): string[] {
  return NAME_KEYS.map((key) => getTagText(tags, key)).filter(Boolean);
}

export function getStreetAddress(tags: OsmTags): StreetAddress | null {
  const street = getTagText(tags, 'addr:street') || getTagText(tags, 'addr:place');
  const houseNumber = getTagText(tags, 'addr:housenumber');
  return street && houseNumber ? { street, houseNumber } : null;
}

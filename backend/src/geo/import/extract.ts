import type { PlaceCategory } from '@sidelight/contracts';
import { GeometryStore } from './geometryStore.ts';
import { readOsmBlocks, type OsmElement, type OsmHeader, type ProgressListener } from './osmFile.ts';
import { getPlaceCategory, getPlaceNames, getStreetAddress, isNotablePlace, type StreetAddress } from './placeRules.ts';
import { SerializedList } from './serializedList.ts';
import { isImpassableNode, isWalkableWay } from './walkingRules.ts';

const AREA_RELATION_TYPES = new Set(['multipolygon', 'building', 'site']);

/** A node id, or the ids of the ways that form a line or an outline. */
export type GeometryReference = number | number[];

export interface ExtractPlace {
  reference: GeometryReference;
  names: string[];
  category: PlaceCategory;
  isNotable: boolean;
  streetAddress: StreetAddress | null;
}

interface ExtractAddress extends StreetAddress {
  reference: GeometryReference;
}

interface ExtractStreet {
  wayId: number;
  name: string;
}

/** The parts of an `.osm.pbf` file that an import uses. */
export interface Extract {
  headerBox: OsmHeader['bbox'];
  geometry: GeometryStore;
  walkableWayIds: number[];
  impassableNodeIds: number[];
  places: SerializedList<ExtractPlace>;
  addresses: SerializedList<ExtractAddress>;
  streets: SerializedList<ExtractStreet>;
}

function getGeometryReference(element: OsmElement): GeometryReference {
  if (element.type === 'node') return element.id;
  if (element.type === 'way') return [element.id];
  return element.members.filter(({ type, role }) => type === 'way' && role !== 'inner').map(({ ref }) => ref);
}

function addElement(extract: Extract, element: OsmElement): void {
  if (element.type === 'node') extract.geometry.addNode(element);
  if (element.type === 'way') extract.geometry.addWay(element);

  const { id, type, tags } = element;
  if (!tags || (type === 'relation' && !AREA_RELATION_TYPES.has(tags.type ?? ''))) return;
  if (type === 'node' && isImpassableNode(tags)) extract.impassableNodeIds.push(id);
  if (type === 'way' && isWalkableWay(tags)) extract.walkableWayIds.push(id);

  const reference = getGeometryReference(element);
  const streetAddress = getStreetAddress(tags);
  if (streetAddress) extract.addresses.push({ reference, ...streetAddress });

  const names = getPlaceNames(tags);
  const category = names.length > 0 ? getPlaceCategory(tags) : null;
  if (!category) return;
  extract.places.push({ reference, names, category, isNotable: isNotablePlace(tags, category), streetAddress });
  if (type === 'way' && tags.highway && category !== 'transit') extract.streets.push({ wayId: id, name: names[0] });
}

export async function readExtract(filePath: string, onProgress?: ProgressListener): Promise<Extract> {
  const extract: Extract = {
    headerBox: null,
    geometry: new GeometryStore(),
    walkableWayIds: [],
    impassableNodeIds: [],
    places: new SerializedList(),
    addresses: new SerializedList(),
    streets: new SerializedList(),
  };

  for await (const block of readOsmBlocks(filePath, onProgress)) {
    for (const item of block) {
      if (item.type) {
        addElement(extract, item);
      } else if (item.required_features.includes('HistoricalInformation')) {
        throw new Error(`${filePath} is a history file. Convert it with "osmium time-filter".`);
      } else {
        extract.headerBox = item.bbox;
      }
    }
  }
  return extract;
}

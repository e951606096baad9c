import { projectToMercator, type PlanePoint } from '@sidelight/contracts';
import { readOsmBlocks, type OsmNode, type OsmTags, type OsmWay } from '../../../backend/src/geo/import/osmFile.ts';
import { layOutLabels, type NamedRoad } from './roadLabels.ts';
import type { Road, RoadClass, StreetMap } from './streetMapTypes.ts';

/** One unit is about 16 cm in Gothenburg. */
const WORLD_SIZE = 2 ** 27;
/** Shorter names are the letters of tram platforms. */
const MIN_NAME_LENGTH = 3;

const HIGHWAY_PATTERNS: [RoadClass, RegExp][] = [
  ['motorway', /^(motorway|trunk)$/],
  ['majorRoad', /^(primary|secondary|tertiary)$/],
  ['street', /^(residential|unclassified|living_street|pedestrian|road|\w+_link)$/],
  ['service', /^(service|track)$/],
  ['footpath', /^(footway|path|steps|cycleway|bridleway)$/],
];

function getRoadClass({ highway = '', area, tunnel }: OsmTags): RoadClass | undefined {
  if (tunnel === 'yes' || highway === 'platform') return undefined;
  if (area === 'yes') return 'square';
  return HIGHWAY_PATTERNS.find(([, pattern]) => pattern.test(highway))?.[0];
}

async function readElements(filePath: string): Promise<{ nodes: OsmNode[]; ways: OsmWay[] }> {
  const nodes: OsmNode[] = [];
  const ways: OsmWay[] = [];
  for await (const block of readOsmBlocks(filePath)) {
    for (const element of block) {
      if (element.type === 'node') nodes.push(element);
      if (element.type === 'way') ways.push(element);
    }
  }
  return { nodes, ways };
}

function projectNode({ lat, lon }: OsmNode, origin: PlanePoint): PlanePoint {
  const { x, y } = projectToMercator({ lat, lng: lon });
  return { x: Math.round((x - origin.x) * WORLD_SIZE), y: Math.round((y - origin.y) * WORLD_SIZE) };
}

/** Holds the whole `.osm.pbf` extract in memory, so it suits a small one only. */
export async function readStreetMap(filePath: string): Promise<StreetMap> {
  const { nodes, ways } = await readElements(filePath);
  const origin = projectToMercator({ lat: nodes[0].lat, lng: nodes[0].lon });
  const positionsByNodeId = new Map(nodes.map((node) => [node.id, projectNode(node, origin)]));

  const roads: Road[] = [];
  const namedRoads: NamedRoad[] = [];
  for (const { refs, tags = {} } of ways) {
    const roadClass = getRoadClass(tags);
    const positions = refs.flatMap((nodeId) => positionsByNodeId.get(nodeId) ?? []);
    if (!roadClass || positions.length < 2) continue;
    roads.push({ roadClass, positions: positions.flatMap(({ x, y }) => [x, y]) });
    if (tags.name && tags.name.length >= MIN_NAME_LENGTH) namedRoads.push({ name: tags.name, roadClass, positions });
  }
  return { origin, worldSize: WORLD_SIZE, roads, labels: layOutLabels(namedRoads, WORLD_SIZE) };
}

import { projectToMercator, type PlanePoint } from '@sidelight/contracts';
import { createOSMStream } from 'osm-pbf-parser-node';
import { layOutLabels, type NamedRoad } from './roadLabels.ts';
import type { Road, RoadClass, StreetMap } from './streetMapTypes.ts';

type Tags = Record<string, string | undefined>;
type OsmElement = { type: 'node'; id: number; lat: number; lon: number } | { type: 'way'; refs: number[]; tags?: Tags };

/** One unit is about 16 cm in Gothenburg. */
const WORLD_SIZE = 2 ** 27;

const HIGHWAY_PATTERNS: [RoadClass, RegExp][] = [
  ['motorway', /^(motorway|trunk)$/],
  ['majorRoad', /^(primary|secondary|tertiary)$/],
  ['street', /^(residential|unclassified|living_street|pedestrian|road|\w+_link)$/],
  ['service', /^(service|track)$/],
  ['footpath', /^(footway|path|steps|cycleway|bridleway)$/],
];

function getRoadClass({ highway = '', area, tunnel }: Tags): RoadClass | undefined {
  if (tunnel === 'yes') return undefined;
  if (area === 'yes') return 'square';
  return HIGHWAY_PATTERNS.find(([, pattern]) => pattern.test(highway))?.[0];
}

/** Reads an `.osm.pbf` extract whose nodes precede its ways. */
export async function readStreetMap(filePath: string): Promise<StreetMap> {
  const nodePositions = new Map<number, PlanePoint>();
  const roads: Road[] = [];
  const namedRoads: NamedRoad[] = [];
  let origin: PlanePoint | undefined;

  for await (const element of createOSMStream(filePath) as AsyncIterable<OsmElement>) {
    if (element.type === 'node') {
      const { x, y } = projectToMercator({ lat: element.lat, lng: element.lon });
      origin ??= { x, y };
      nodePositions.set(element.id, {
        x: Math.round((x - origin.x) * WORLD_SIZE),
        y: Math.round((y - origin.y) * WORLD_SIZE),
      });
    } else if (element.type === 'way' && element.tags) {
      const roadClass = getRoadClass(element.tags);
      const positions = element.refs.flatMap((nodeId) => nodePositions.get(nodeId) ?? []);
      if (!roadClass || positions.length < 2) continue;
      roads.push({ roadClass, positions: positions.flatMap(({ x, y }) => [x, y]) });
      if (element.tags.name) namedRoads.push({ name: element.tags.name, roadClass, positions });
    }
  }

  if (!origin) throw new Error(`${filePath} contains no nodes`);
  return { origin, worldSize: WORLD_SIZE, roads, labels: layOutLabels(namedRoads, WORLD_SIZE) };
}

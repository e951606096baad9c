import type { PlanePoint } from '@sidelight/contracts';
import Flatbush from 'flatbush';
import type { RoadClass, RoadLabel } from './streetMapTypes.ts';

export interface NamedRoad {
  name: string;
  roadClass: RoadClass;
  positions: PlanePoint[];
}

interface LabelCandidate extends Omit<RoadLabel, 'minZoom'> {
  /** The length that the text may cover. */
  length: number;
}

type Box = [minX: number, minY: number, maxX: number, maxY: number];

/** In order of priority. */
const LABELLED_CLASSES: RoadClass[] = ['square', 'majorRoad', 'motorway', 'street'];
const LABEL_ZOOMS = [13, 13.5, 14, 14.5, 15, 15.5, 16, 17, 18];
const MAX_BEND_RADIANS = 0.2;
/** A square's name may be this many times as wide as the square. */
const SQUARE_LABEL_OVERFLOW = 3;

// These sizes are in screen points.
const CHARACTER_WIDTH = 6.2;
const LABEL_MARGIN = 16;
const MIN_REPEAT_DISTANCE = 320;

function getDistance(from: PlanePoint, to: PlanePoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function getDirection(from: PlanePoint, to: PlanePoint): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/** OpenStreetMap splits a street into many ways, most of them shorter than its name. Shared nodes are the same object. */
function joinRoads(roads: NamedRoad[]): NamedRoad[] {
  const roadsByName = new Map<string, NamedRoad[]>();
  for (const road of roads) {
    const others = roadsByName.get(road.name) ?? [];
    const joinable = others.filter(({ roadClass }) => roadClass === road.roadClass);
    const previous = joinable.find(({ positions }) => positions.at(-1) === road.positions[0]);
    const next = joinable.find((other) => other !== previous && other.positions[0] === road.positions.at(-1));
    const positions = [
      ...(previous?.positions.slice(0, -1) ?? []),
      ...road.positions,
      ...(next?.positions.slice(1) ?? []),
    ];
    roadsByName.set(road.name, [
      ...others.filter((other) => other !== previous && other !== next),
      { ...road, positions },
    ]);
  }
  return [...roadsByName.values()].flat();
}

function getSquareCandidate({ name, roadClass, positions }: NamedRoad): LabelCandidate {
  const x = positions.reduce((sum, position) => sum + position.x, 0) / positions.length;
  const y = positions.reduce((sum, position) => sum + position.y, 0) / positions.length;
  const diameter = 2 * Math.max(...positions.map((position) => getDistance({ x, y }, position)));
  return { text: name, roadClass, x, y, angleRadians: 0, length: diameter * SQUARE_LABEL_OVERFLOW };
}

/** One candidate in the middle of each nearly straight section. */
function getStreetCandidates({ name, roadClass, positions }: NamedRoad): LabelCandidate[] {
  const candidates: LabelCandidate[] = [];
  let start = positions[0];
  for (let index = 1; index < positions.length; index += 1) {
    const end = positions[index];
    const next = positions.at(index + 1);
    if (next && Math.cos(getDirection(end, next) - getDirection(start, end)) > Math.cos(MAX_BEND_RADIANS)) continue;
    candidates.push({
      text: name,
      roadClass,
      x: (start.x + end.x) / 2,
      y: (start.y + end.y) / 2,
      angleRadians: start.x < end.x ? getDirection(start, end) : getDirection(end, start),
      length: getDistance(start, end),
    });
    start = end;
  }
  return candidates;
}

function getScreenBox({ text, x, y, angleRadians }: LabelCandidate, scale: number): Box {
  const halfLength = (text.length * CHARACTER_WIDTH) / 2;
  const halfWidth = Math.abs(Math.cos(angleRadians)) * halfLength + LABEL_MARGIN;
  const halfHeight = Math.abs(Math.sin(angleRadians)) * halfLength + LABEL_MARGIN;
  return [x * scale - halfWidth, y * scale - halfHeight, x * scale + halfWidth, y * scale + halfHeight];
}

function hasConflict(first: LabelCandidate, second: LabelCandidate, scale: number): boolean {
  if (first.text === second.text) return true;
  const [minX, minY, maxX, maxY] = getScreenBox(first, scale);
  const [otherMinX, otherMinY, otherMaxX, otherMaxY] = getScreenBox(second, scale);
  return minX < otherMaxX && otherMinX < maxX && minY < otherMaxY && otherMinY < maxY;
}

/** Adds labels zoom by zoom and never removes one, so that none moves or flickers during a gesture. */
export function layOutLabels(roads: NamedRoad[], worldSize: number): RoadLabel[] {
  const joinedRoads = joinRoads(roads);
  const candidates = LABELLED_CLASSES.flatMap((roadClass) =>
    joinedRoads
      .filter((road) => road.roadClass === roadClass)
      .flatMap((road) => (roadClass === 'square' ? getSquareCandidate(road) : getStreetCandidates(road)))
      .sort((first, second) => second.length - first.length),
  );
  const spatialIndex = new Flatbush(candidates.length);
  candidates.forEach(({ x, y }) => spatialIndex.add(x, y));
  spatialIndex.finish();

  const labelsByIndex = new Map<number, RoadLabel>();
  for (const zoom of LABEL_ZOOMS) {
    const scale = (256 * 2 ** zoom) / worldSize;
    const radius = MIN_REPEAT_DISTANCE / scale;
    candidates.forEach((candidate, index) => {
      const { length, ...label } = candidate;
      if (labelsByIndex.has(index) || length * scale < label.text.length * CHARACTER_WIDTH) return;
      const isBlocked = spatialIndex
        .search(label.x - radius, label.y - radius, label.x + radius, label.y + radius)
        .some((otherIndex) => labelsByIndex.has(otherIndex) && hasConflict(candidate, candidates[otherIndex], scale));
      if (!isBlocked) labelsByIndex.set(index, { ...label, minZoom: zoom });
    });
  }
  return [...labelsByIndex.values()];
}

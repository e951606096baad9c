// Encodes the subset of https://wiki.openstreetmap.org/wiki/PBF_Format that fixtures need.
import { deflateSync } from 'node:zlib';
import type { Bounds } from '@sidelight/contracts';
import type { OsmElement, OsmNode, OsmRelation, OsmWay } from '../../src/geo/import/osmFile.ts';

type Bytes = number[];
type StringIndexer = (text: string) => number;

const MEMBER_TYPES = ['node', 'way', 'relation'];

/** Uses arithmetic, because ids and nanodegrees exceed the 32 bits of JavaScript's bitwise operators. */
function encodeVarints(values: number[]): Bytes {
  const bytes: Bytes = [];
  for (let value of values) {
    for (; value >= 128; value = Math.floor(value / 128)) bytes.push((value % 128) + 128);
    bytes.push(value);
  }
  return bytes;
}

function toZigZag(value: number): number {
  return value < 0 ? -2 * value - 1 : 2 * value;
}

function encodeDeltas(values: number[]): Bytes {
  return encodeVarints(values.map((value, index) => toZigZag(value - (index > 0 ? values[index - 1] : 0))));
}

/** Encodes a Protocol Buffers message from [field number, value] pairs. */
function encodeMessage(...fields: [number, number | string | Bytes][]): Bytes {
  const parts = fields.map(([fieldNumber, value]) => {
    if (typeof value === 'number') return encodeVarints([fieldNumber * 8, value]);
    const bytes = typeof value === 'string' ? [...Buffer.from(value)] : value;
    return encodeVarints([fieldNumber * 8 + 2, bytes.length]).concat(bytes);
  });
  return ([] as Bytes).concat(...parts);
}

function encodeFileBlock(type: string, content: Bytes): Buffer {
  const blob = encodeMessage([2, content.length], [3, [...deflateSync(Buffer.from(content))]]);
  const header = encodeMessage([1, type], [3, blob.length]);
  return Buffer.from([0, 0, 0, header.length].concat(header, blob));
}

function getTagIndexes({ tags = {} }: OsmElement, getStringIndex: StringIndexer): number[][] {
  return Object.entries(tags).map(([key, value = '']) => [getStringIndex(key), getStringIndex(value)]);
}

function encodeDenseNodes(nodes: OsmNode[], getStringIndex: StringIndexer): Bytes {
  return encodeMessage(
    [1, encodeDeltas(nodes.map((node) => node.id))],
    [8, encodeDeltas(nodes.map((node) => Math.round(node.lat * 1e7)))],
    [9, encodeDeltas(nodes.map((node) => Math.round(node.lon * 1e7)))],
    [10, encodeVarints(nodes.flatMap((node) => [...getTagIndexes(node, getStringIndex).flat(), 0]))],
  );
}

function encodeGroupMember(element: OsmWay | OsmRelation, getStringIndex: StringIndexer): [number, Bytes] {
  const tagIndexes = getTagIndexes(element, getStringIndex);
  const commonFields = encodeMessage(
    [1, element.id],
    [2, encodeVarints(tagIndexes.map(([key]) => key))],
    [3, encodeVarints(tagIndexes.map(([, value]) => value))],
  );
  if (element.type === 'way') return [3, commonFields.concat(encodeMessage([8, encodeDeltas(element.refs)]))];

  const memberFields = encodeMessage(
    [8, encodeVarints(element.members.map(({ role }) => getStringIndex(role)))],
    [9, encodeDeltas(element.members.map(({ ref }) => ref))],
    [10, encodeVarints(element.members.map(({ type }) => MEMBER_TYPES.indexOf(type)))],
  );
  return [4, commonFields.concat(memberFields)];
}

export function encodeHeaderBlock(bounds?: Bounds, requiredFeature: string = 'DenseNodes'): Buffer {
  const sides = bounds ? [bounds.west, bounds.east, bounds.north, bounds.south] : [];
  const box = sides.flatMap((degrees, index) => encodeMessage([index + 1, toZigZag(Math.round(degrees * 1e9))]));
  const features = encodeMessage([4, 'OsmSchema-V0.6'], [4, requiredFeature]);
  return encodeFileBlock('OSMHeader', bounds ? encodeMessage([1, box]).concat(features) : features);
}

export function encodeDataBlock(elements: OsmElement[]): Buffer {
  const stringIndexes = new Map([['', 0]]);
  const getStringIndex: StringIndexer = (text) => {
    const index = stringIndexes.get(text) ?? stringIndexes.size;
    stringIndexes.set(text, index);
    return index;
  };

  const nodes = elements.filter((element) => element.type === 'node');
  const ways = elements.filter((element) => element.type === 'way');
  const relations = elements.filter((element) => element.type === 'relation');
  const groups = encodeMessage(
    [2, nodes.length > 0 ? encodeMessage([2, encodeDenseNodes(nodes, getStringIndex)]) : []],
    [2, encodeMessage(...ways.map((way) => encodeGroupMember(way, getStringIndex)))],
    [2, encodeMessage(...relations.map((relation) => encodeGroupMember(relation, getStringIndex)))],
  );
  const stringTable = [...stringIndexes.keys()].flatMap((text) => encodeMessage([1, text]));
  return encodeFileBlock('OSMData', encodeMessage([1, stringTable]).concat(groups));
}

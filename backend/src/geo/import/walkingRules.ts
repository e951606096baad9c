import type { OsmTags } from './osmFile.ts';

const WALKABLE_HIGHWAYS = new Set([
  ...['footway', 'path', 'pedestrian', 'steps', 'corridor', 'elevator', 'platform', 'cycleway', 'track'],
  ...['living_street', 'residential', 'service', 'unclassified', 'road'],
  ...['tertiary', 'tertiary_link', 'secondary', 'secondary_link', 'primary', 'primary_link', 'trunk', 'trunk_link'],
]);

/** Walkable only where the `foot` tag allows it. */
const RESTRICTED_HIGHWAYS = new Set(['bridleway', 'busway', 'motorway', 'motorway_link']);

const CLOSED_ACCESS_VALUES = new Set(['no', 'private', 'agricultural', 'forestry', 'emergency', 'military']);
const WALKABLE_SAC_SCALES = new Set(['strolling', 'hiking']);
const SOLID_BARRIERS = new Set(['wall', 'fence']);

function isClosedToPedestrians(tags: OsmTags): boolean {
  return CLOSED_ACCESS_VALUES.has(tags.foot ?? tags.access ?? '');
}

export function isWalkableWay(tags: OsmTags): boolean {
  if (!tags.highway || isClosedToPedestrians(tags)) return false;
  // The outline of a square runs along its facades and is no path; the ways that cross the square are.
  if (tags.area === 'yes') return false;
  if (tags.sac_scale && !WALKABLE_SAC_SCALES.has(tags.sac_scale)) return false;
  if (RESTRICTED_HIGHWAYS.has(tags.highway) || tags.motorroad === 'yes') return tags.foot !== undefined;
  return WALKABLE_HIGHWAYS.has(tags.highway);
}

export function isImpassableNode(tags: OsmTags): boolean {
  if (!tags.barrier) return false;
  const hasAccessTag = tags.foot !== undefined || tags.access !== undefined;
  return hasAccessTag ? isClosedToPedestrians(tags) : SOLID_BARRIERS.has(tags.barrier);
}

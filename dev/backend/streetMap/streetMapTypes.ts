import type { PlanePoint } from '@sidelight/contracts';

export type RoadClass = 'square' | 'footpath' | 'service' | 'street' | 'majorRoad' | 'motorway';

export interface Road {
  roadClass: RoadClass;
  /** Alternating x and y. */
  positions: number[];
}

export interface RoadLabel extends PlanePoint {
  text: string;
  roadClass: RoadClass;
  angleRadians: number;
  /** From this zoom on, the label fits its road and overlaps no other label. */
  minZoom: number;
}

/** Positions are Web Mercator, relative to `origin` and multiplied by `worldSize`. */
export interface StreetMap {
  origin: PlanePoint;
  worldSize: number;
  roads: Road[];
  labels: RoadLabel[];
}

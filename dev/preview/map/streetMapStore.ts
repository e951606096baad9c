import { create } from 'zustand';
import type { Road, StreetMap } from '../../backend/streetMap/streetMapTypes.ts';
import { API_URL } from '../apiUrl.ts';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface IndexedStreetMap extends StreetMap {
  roads: (Road & Box)[];
}

export const useStreetMapStore = create<{ streetMap: IndexedStreetMap | null }>(() => ({ streetMap: null }));

let isRequested = false;

function addBoundingBox(road: Road): Road & Box {
  const xValues = road.positions.filter((_, index) => index % 2 === 0);
  const yValues = road.positions.filter((_, index) => index % 2 === 1);
  return {
    roadClass: road.roadClass,
    positions: road.positions,
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}

/** Loads the streets once. After a failure maps have no backdrop, and the next one to mount tries again. */
export async function loadStreetMap(): Promise<void> {
  if (isRequested) return;
  isRequested = true;
  try {
    const streetMap = (await (await fetch(`${API_URL}/dev/street-map`)).json()) as StreetMap;
    useStreetMapStore.setState({ streetMap: { ...streetMap, roads: streetMap.roads.map(addBoundingBox) } });
  } catch {
    isRequested = false;
  }
}

import {
  getBounds,
  projectToMercator,
  unprojectFromMercator,
  wrapLongitude,
  type Coordinate,
  type PlanePoint,
  type Point,
} from '@sidelight/contracts';
import type { MapInsets } from './mapAdapter.ts';

/** `center` is shown midway between the insets. */
export interface Camera {
  center: Point;
  zoom: number;
}

export interface Viewport {
  width: number;
  height: number;
  insets: MapInsets;
}

export const NO_INSETS: MapInsets = { top: 0, bottom: 0 };
export const CAMERA_ANIMATION_MS = 400;

const WORLD_SIZE_AT_ZOOM_0 = 256;
const MIN_ZOOM = 3;
const MAX_ZOOM = 19;
export const STREET_ZOOM = 15.5;
const MAX_FIT_ZOOM = 17;
/** Clears a meeting pin, which stands above its point, and a stop's label. */
const FIT_MARGIN = 52;
/** A tall map also has floating controls and hints to clear. */
const TALL_MAP_FIT_MARGIN = 96;
const MIN_TALL_MAP_HEIGHT = 480;
const MIN_FIT_SIZE = 60;

/** The width and height of the whole world in screen points. */
export function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

/** The inverse of `getWorldSize`. */
export function getZoom(worldSize: number): number {
  return Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0);
}

export function getViewportCenter({ width, height, insets }: Viewport): PlanePoint {
  return { x: width / 2, y: (insets.top + height - insets.bottom) / 2 };
}

/** Uses the copy of the world nearest to the camera, so that nothing jumps at the 180th meridian. */
export function projectToScreen(point: Point, camera: Camera, viewport: Viewport): PlanePoint {
  const worldSize = getWorldSize(camera.zoom);
  const { x, y } = getViewportCenter(viewport);
  return {
    x: x + (wrapLongitude(point.lng - camera.center.lng) / 360) * worldSize,
    y: y + (projectToMercator(point).y - projectToMercator(camera.center).y) * worldSize,
  };
}

/** The point that lies `offset` screen points from `origin` at `zoom`. */
export function offsetPoint(origin: Point, offset: PlanePoint, zoom: number): Point {
  const worldSize = getWorldSize(zoom);
  const { x, y } = projectToMercator(origin);
  return unprojectFromMercator({ x: x + offset.x / worldSize, y: y + offset.y / worldSize });
}

export function unprojectFromScreen(position: PlanePoint, camera: Camera, viewport: Viewport): Point {
  const { x, y } = getViewportCenter(viewport);
  return offsetPoint(camera.center, { x: position.x - x, y: position.y - y }, camera.zoom);
}

/** Moves the map's content by `translation` screen points. */
export function panCamera(camera: Camera, translation: PlanePoint): Camera {
  return { ...camera, center: offsetPoint(camera.center, { x: -translation.x, y: -translation.y }, camera.zoom) };
}

/** Scales the map's content around the screen position `focus`. */
export function zoomCamera(camera: Camera, scale: number, focus: PlanePoint, viewport: Viewport): Camera {
  const zoom = Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, camera.zoom + Math.log2(scale)));
  const { x, y } = getViewportCenter(viewport);
  const focusPoint = unprojectFromScreen(focus, camera, viewport);
  return { zoom, center: offsetPoint(focusPoint, { x: x - focus.x, y: y - focus.y }, zoom) };
}

/** The size of the area into which coordinates are fitted. */
export function getFitSize({ width, height, insets }: Viewport): { width: number; height: number } {
  const visibleHeight = height - insets.top - insets.bottom;
  const verticalMargin = visibleHeight >= MIN_TALL_MAP_HEIGHT ? TALL_MAP_FIT_MARGIN : FIT_MARGIN;
  return {
    width: Math.max(MIN_FIT_SIZE, width - 2 * FIT_MARGIN),
    height: Math.max(MIN_FIT_SIZE, visibleHeight - 2 * verticalMargin),
  };
}

/** The closest camera that shows all of `coordinates` between the insets. `coordinates` must be non-empty. */
export function fitCamera(coordinates: Coordinate[], viewport: Viewport): Camera {
  const { south, west, north, east } = getBounds(coordinates);
  const northWest = projectToMercator({ lat: north, lng: west });
  const southEast = projectToMercator({ lat: south, lng: east });
  const center = unprojectFromMercator({ x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 });

  const { width, height } = getFitSize(viewport);
  const worldSize = Math.min(width / (southEast.x - northWest.x), height / (southEast.y - northWest.y));
  if (worldSize === Infinity) return { center, zoom: STREET_ZOOM };
  return { center, zoom: Math.min(MAX_FIT_ZOOM, getZoom(worldSize)) };
}

export function interpolateCamera(from: Camera, to: Camera, fraction: number): Camera {
  return {
    zoom: from.zoom + (to.zoom - from.zoom) * fraction,
    center: {
      lat: from.center.lat + (to.center.lat - from.center.lat) * fraction,
      lng: wrapLongitude(from.center.lng + wrapLongitude(to.center.lng - from.center.lng) * fraction),
    },
  };
}

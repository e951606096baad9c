import { unprojectFromMercator, type PlanePoint } from '@sidelight/contracts';
import { fonts, mapColors } from '../../../mobile/src/config/theme.ts';
import { getWorldSize, projectToScreen, type Camera, type Viewport } from '../../../mobile/src/device/map/camera.ts';
import type { Road, RoadClass, RoadLabel } from '../../backend/streetMap/streetMapTypes.ts';
import type { Box, IndexedStreetMap } from './streetMapStore.ts';

interface Layer {
  roadClasses: RoadClass[];
  color: string;
  minZoom: number;
  /** The line width in screen points at zoom 16, and the factor by which it grows with each zoom level. */
  width: number;
  widthGrowth: number;
}

/** Maps the street map's positions to the screen. */
interface Transform extends PlanePoint {
  scale: number;
}

interface VisibleStreets {
  roads: Road[];
  labels: RoadLabel[];
  transform: Transform;
  zoom: number;
}

/** From bottom to top. The extract has no buildings, so a wide band along the streets shows the built-up area. */
const LAYERS: Layer[] = [
  { roadClasses: ['street'], color: '#1A202D', minZoom: 12, width: 64, widthGrowth: 2 },
  { roadClasses: ['square'], color: mapColors.park, minZoom: 12, width: 2, widthGrowth: 1 },
  { roadClasses: ['footpath'], color: mapColors.footpath, minZoom: 13, width: 1.2, widthGrowth: 1.4 },
  { roadClasses: ['service'], color: mapColors.street, minZoom: 13, width: 2, widthGrowth: 1.7 },
  { roadClasses: ['street'], color: mapColors.street, minZoom: 11, width: 6, widthGrowth: 1.7 },
  { roadClasses: ['majorRoad'], color: mapColors.majorRoad, minZoom: 8, width: 7.5, widthGrowth: 1.6 },
  { roadClasses: ['motorway'], color: mapColors.majorRoad, minZoom: 0, width: 9, widthGrowth: 1.5 },
];

const SQUARE_LABEL_COLOR = '#7DBBA4';
/** Screen points beyond the viewport from which a wide line or a label can still reach into it. */
const CULLING_MARGIN = 130;

function traceRoad(context: CanvasRenderingContext2D, { positions }: Road, { x, y, scale }: Transform): void {
  context.moveTo(x + positions[0] * scale, y + positions[1] * scale);
  for (let index = 2; index < positions.length; index += 2) {
    context.lineTo(x + positions[index] * scale, y + positions[index + 1] * scale);
  }
}

function drawRoads(context: CanvasRenderingContext2D, roads: Road[], transform: Transform, zoom: number): void {
  context.lineCap = 'round';
  context.lineJoin = 'round';
  for (const layer of LAYERS.filter(({ minZoom }) => zoom >= minZoom)) {
    context.strokeStyle = layer.color;
    context.fillStyle = layer.color;
    context.lineWidth = layer.width * layer.widthGrowth ** (zoom - 16);
    for (const road of roads.filter(({ roadClass }) => layer.roadClasses.includes(roadClass))) {
      context.beginPath();
      traceRoad(context, road, transform);
      if (road.roadClass === 'square') context.fill();
      context.stroke();
    }
  }
}

function drawLabels(context: CanvasRenderingContext2D, labels: RoadLabel[], { x, y, scale }: Transform): void {
  context.font = `11px ${fonts.medium}`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.strokeStyle = mapColors.land;
  context.lineWidth = 3;
  for (const label of labels) {
    context.save();
    context.translate(x + label.x * scale, y + label.y * scale);
    context.rotate(label.angleRadians);
    context.fillStyle = label.roadClass === 'square' ? SQUARE_LABEL_COLOR : mapColors.label;
    context.strokeText(label.text, 0, 0);
    context.fillText(label.text, 0, 0);
    context.restore();
  }
}

function getVisibleBox({ width, height }: Viewport, { x, y, scale }: Transform): Box {
  return {
    left: (-CULLING_MARGIN - x) / scale,
    top: (-CULLING_MARGIN - y) / scale,
    right: (width + CULLING_MARGIN - x) / scale,
    bottom: (height + CULLING_MARGIN - y) / scale,
  };
}

export function selectVisibleStreets(streetMap: IndexedStreetMap, camera: Camera, viewport: Viewport): VisibleStreets {
  const transform = {
    ...projectToScreen(unprojectFromMercator(streetMap.origin), camera, viewport),
    scale: getWorldSize(camera.zoom) / streetMap.worldSize,
  };
  const { left, top, right, bottom } = getVisibleBox(viewport, transform);
  const roads = streetMap.roads.filter(
    (road) => road.left < right && road.right > left && road.top < bottom && road.bottom > top,
  );
  const labels = streetMap.labels.filter(
    ({ x, y, minZoom }) => minZoom <= camera.zoom && x > left && x < right && y > top && y < bottom,
  );
  return { roads, labels, transform, zoom: camera.zoom };
}

export function drawStreets(
  context: CanvasRenderingContext2D,
  { roads, labels, transform, zoom }: VisibleStreets,
): void {
  drawRoads(context, roads, transform, zoom);
  drawLabels(context, labels, transform);
}

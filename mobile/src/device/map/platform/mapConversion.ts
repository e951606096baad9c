import { wrapLongitude, type Coordinate, type Point } from '@sidelight/contracts';
import type { LatLng, Region } from 'react-native-maps';
import { fitCamera, getWorldSize, getZoom, offsetPoint, type Viewport } from '../camera.ts';

export function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

export function fromLatLng({ latitude, longitude }: LatLng): Point {
  // Google Maps on iOS reports a centre beyond 180 when the map spans that meridian.
  return { lat: latitude, lng: wrapLongitude(longitude) };
}

export function getRegionZoom({ longitudeDelta }: Region, mapWidth: number): number {
  // Android reports a negative `longitudeDelta` across the 180th meridian.
  const visibleDegrees = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return getZoom((360 * mapWidth) / visibleDegrees);
}

/**
 * The region between the insets that shows `coordinates`. Unlike `fitToCoordinates`, a region also works for a single
 * coordinate and across the 180th meridian, and its margin is not added to `mapPadding` on one platform only.
 */
export function getFittedRegion(coordinates: Coordinate[], viewport: Viewport): Region {
  const { center, zoom } = fitCamera(coordinates, viewport);
  const halfHeight = Math.max(1, viewport.height - viewport.insets.top - viewport.insets.bottom) / 2;
  const north = offsetPoint(center, { x: 0, y: -halfHeight }, zoom).lat;
  const south = offsetPoint(center, { x: 0, y: halfHeight }, zoom).lat;
  return {
    ...toLatLng(center),
    latitudeDelta: north - south,
    longitudeDelta: (360 * viewport.width) / getWorldSize(zoom),
  };
}

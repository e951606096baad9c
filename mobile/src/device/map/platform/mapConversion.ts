import type { Coordinate, Point } from '@sidelight/contracts';
import type { LatLng, Region } from 'react-native-maps';
import { fitCamera, getWorldSize, offsetPoint, type Viewport } from '../camera.ts';

export function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

export function fromLatLng({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lng: longitude };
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

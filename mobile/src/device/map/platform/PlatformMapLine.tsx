import { toPoint } from '@sidelight/contracts';
import { memo, type ReactElement } from 'react';
import { Polyline } from 'react-native-maps';
import type { MapLineProps } from '../mapAdapter.ts';
import { toLatLng } from './mapConversion.ts';

export const PlatformMapLine = memo(function PlatformMapLine({
  coordinates,
  color,
  width,
  zIndex,
}: MapLineProps): ReactElement | null {
  // Given an empty list, iOS would keep the previous line.
  if (coordinates.length < 2) return null;
  return (
    <Polyline
      coordinates={coordinates.map((coordinate) => toLatLng(toPoint(coordinate)))}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      zIndex={zIndex}
    />
  );
});

import type { PlanePoint } from '@sidelight/contracts';
import { createContext, use } from 'react';
import type { Camera, Viewport } from '../camera.ts';

interface PlainMapState {
  camera: Camera;
  viewport: Viewport;
  /** One complete zoom gesture, for an input device that cannot pinch. */
  applyZoomStep: (scale: number, focus: PlanePoint) => void;
}

export const PlainMapContext = createContext<PlainMapState | null>(null);

export function usePlainMap(): PlainMapState {
  const state = use(PlainMapContext);
  if (!state) throw new Error('usePlainMap must be called below PlainMapView');
  return state;
}

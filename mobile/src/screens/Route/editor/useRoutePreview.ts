import type { Coordinate, SnappedRoute } from '@sidelight/contracts';
import { useMemo, useState } from 'react';
import { useSnappedRoute } from '../../../api/routeSnapping.ts';
import { buildRoutePreview, type RoutePreview, type SnappingResult } from './routePreview.ts';

interface RoutePreviewState {
  preview: RoutePreview;
  snappingError: Error | null;
  retrySnapping: () => void;
}

export function useRoutePreview(waypoints: Coordinate[], knownRoute: SnappedRoute | null): RoutePreviewState {
  const { data: route, error, refetch } = useSnappedRoute(waypoints, knownRoute);
  const [lastResult, setLastResult] = useState<SnappingResult | null>(null);
  if (route && route !== lastResult?.route) setLastResult({ requestedWaypoints: waypoints, route });

  const preview = useMemo(() => buildRoutePreview(waypoints, lastResult), [waypoints, lastResult]);
  return { preview, snappingError: error, retrySnapping: () => void refetch() };
}

import type { Coordinate, Route, RouteInput, SnappedRoute } from '@sidelight/contracts';
import {
  useMutation,
  useQuery,
  type FetchQueryOptions,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from './client.ts';
import { queryClient } from './queryClient.ts';

const SNAPPED_ROUTES_KEY = ['geo', 'routes'];

function getQueryOptions(waypoints: Coordinate[]): FetchQueryOptions<SnappedRoute> {
  return {
    queryKey: [...SNAPPED_ROUTES_KEY, waypoints],
    queryFn: () => api.post<SnappedRoute>('/geo/routes', { waypoints }),
    staleTime: Infinity,
    meta: { isTransient: true },
  };
}

/**
 * The route along paths through `waypoints`. Each list of waypoints is its own query, so a late response cannot replace
 * a newer one, and undo needs no request. `knownRoute` is the result for its own waypoints.
 */
export function useSnappedRoute(
  waypoints: Coordinate[],
  knownRoute: SnappedRoute | null,
): UseQueryResult<SnappedRoute> {
  useEffect(() => () => queryClient.removeQueries({ queryKey: SNAPPED_ROUTES_KEY }), []);

  return useQuery({
    ...getQueryOptions(waypoints),
    enabled: waypoints.length > 1,
    initialData: knownRoute?.waypoints.join() === waypoints.join() ? knownRoute : undefined,
  });
}

/** Resolves with the complete route. Shares the request or the result of `useSnappedRoute` for equal waypoints. */
export function useBuildRoute(): UseMutationResult<Route, Error, RouteInput> {
  return useMutation({
    mutationFn: async ({ waypoints, stops }) => ({
      ...(await queryClient.fetchQuery(getQueryOptions(waypoints))),
      stops,
    }),
    meta: { hasInlineError: true },
  });
}

import { createRouteTrack, getTrackPoint, SECOND_MS, type Walk } from '@sidelight/contracts';
import { queryClient } from '../../../mobile/src/api/queryClient.ts';
import { getWalkKey } from '../../../mobile/src/api/walkKeys.ts';
import { navigationRef } from '../../../mobile/src/navigation/externalNavigation.ts';
import { useSimulatedLocationStore } from './simulatedLocationStore.ts';

/** Faster than walking, so that the movement is easy to see. */
const SPEED_M_PER_SECOND = 8;

function findWalkOnScreen(): Walk | undefined {
  const params = navigationRef.isReady() ? navigationRef.getCurrentRoute()?.params : undefined;
  const walkId = params && 'walkId' in params ? params.walkId : undefined;
  return typeof walkId === 'string' ? queryClient.getQueryData<Walk>(getWalkKey(walkId)) : undefined;
}

/** Moves the simulated phone along the route of the walk that was last on screen. Returns a function that stops it. */
export function startRouteSimulation(): () => void {
  let walk: Walk | undefined;
  let distanceM = 0;

  const timer = setInterval(() => {
    const currentWalk = findWalkOnScreen() ?? walk;
    distanceM = currentWalk?.id === walk?.id ? distanceM + SPEED_M_PER_SECOND : 0;
    walk = currentWalk;
    if (!walk?.route || walk.route.geometry.length < 2) return;
    useSimulatedLocationStore.setState(getTrackPoint(createRouteTrack(walk.route.geometry), distanceM));
  }, SECOND_MS);
  return () => clearInterval(timer);
}

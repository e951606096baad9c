import { SECOND_MS } from '@sidelight/contracts';

const MIN_REFRESH_INTERVAL_MS = 3 * SECOND_MS;

interface WalkRefreshThrottle {
  requestRefresh: (event: { walkId: string }) => void;
  cancelRefreshes: () => void;
}

/**
 * Every event of a walk reaches up to 100 phones, and approvals and uploads come in bursts. The first request for a
 * walk refreshes it at once; those that follow within the interval share one refresh at its end.
 */
export function createWalkRefreshThrottle(refreshWalk: (walkId: string) => void): WalkRefreshThrottle {
  const timersByWalkId = new Map<string, ReturnType<typeof setTimeout>>();
  const pendingWalkIds = new Set<string>();

  function startInterval(walkId: string): void {
    refreshWalk(walkId);
    const timer = setTimeout(() => {
      timersByWalkId.delete(walkId);
      if (pendingWalkIds.delete(walkId)) startInterval(walkId);
    }, MIN_REFRESH_INTERVAL_MS);
    timersByWalkId.set(walkId, timer);
  }

  return {
    requestRefresh({ walkId }) {
      if (timersByWalkId.has(walkId)) pendingWalkIds.add(walkId);
      else startInterval(walkId);
    },
    cancelRefreshes: () => timersByWalkId.forEach((timer) => clearTimeout(timer)),
  };
}

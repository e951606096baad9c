import { useIsFocused } from '@react-navigation/native';
import {
  advanceProgress,
  createRouteTrack,
  estimateProgress,
  MINUTE_MS,
  type Coordinate,
  type ProgressHints,
  type RouteProgress,
} from '@sidelight/contracts';
import { useEffect, useEffectEvent, useState } from 'react';
import { getDevice } from '../../device/device.ts';
import { canReadPosition } from '../../device/location/locationAdapter.ts';
import { useLocationAccess } from '../../hooks/useLocationAccess.ts';
import type { ViewerPosition } from './walkers.ts';

/** After a longer gap, as when the phone was locked, `hints` predict the progress better than the last position. */
const MAX_POSITION_GAP_MS = 2 * MINUTE_MS;

/** Follows the phone while the screen is focused. It never prompts, sends nothing and works offline. */
export function useViewerPosition(geometry: Coordinate[], hints: ProgressHints): ViewerPosition | null {
  const hasAccess = canReadPosition(useLocationAccess());
  const isFocused = useIsFocused();
  const [viewerPosition, setViewerPosition] = useState<ViewerPosition | null>(null);
  const getHints = useEffectEvent(() => hints);

  useEffect(() => {
    if (!hasAccess || !isFocused) return;
    const track = createRouteTrack(geometry);
    let lastMatch: { progress: RouteProgress; timestampMs: number; hasGroupHint: boolean } | null = null;

    return getDevice().location.watchPosition((position) => {
      const currentHints = getHints();
      const hasGroupHint = currentHints.groupDistanceM !== null;
      // The first positions can precede the group's fixes, which then give a better estimate than the schedule did.
      if (hasGroupHint && !lastMatch?.hasGroupHint) lastMatch = null;
      if (lastMatch && position.timestampMs - lastMatch.timestampMs > MAX_POSITION_GAP_MS) lastMatch = null;

      const progress = lastMatch
        ? advanceProgress(track, position, lastMatch.progress)
        : estimateProgress(track, position, currentHints);
      if (progress) lastMatch = { progress, timestampMs: position.timestampMs, hasGroupHint };
      setViewerPosition({ ...position, progressM: progress?.distanceM ?? null });
    });
  }, [hasAccess, isFocused, geometry]);

  return hasAccess ? viewerPosition : null;
}

import { getFirstName, MINUTE_MS } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { useMapZoom } from '../../components/map/AppMap.tsx';
import { RouteOverlay } from '../../components/map/RouteOverlay.tsx';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { PersonMarker, type MarkerVariant } from './PersonMarker.tsx';
import type { LiveWalk } from './useLiveWalk.ts';
import { formatFixAge, formatLastSeen, type Walker } from './walkers.ts';

/** With more sharers, avatars shrink and show their age only once it reaches a minute. */
const MAX_REGULAR_MARKER_COUNT = 12;
/** Below this zoom level, avatars shrink and the stops lose their names, which the avatars would cover. */
const MIN_DETAIL_ZOOM = 15.25;
/** The walked part of the line is redrawn in steps of this length. */
const WALKED_STEP_M = 10;

interface LiveMapLayersProps {
  liveWalk: LiveWalk;
  /** Small avatars without labels, for the card. */
  isThumbnail?: boolean;
  selectedUserId?: string | null;
  onSelect?: (userId: string) => void;
}

/** The route and everyone's avatar, as children of `AppMap`. */
export function LiveMapLayers({ liveWalk, isThumbnail, selectedUserId, onSelect }: LiveMapLayersProps): ReactElement {
  const { walk, walkers, sharerCount, viewerPosition, guidance } = liveWalk;
  const viewer = useCurrentUser();
  const isCrowded = sharerCount > MAX_REGULAR_MARKER_COUNT;
  const isZoomedOut = useMapZoom() < MIN_DETAIL_ZOOM;

  function getVariant({ user, isHost }: Walker): MarkerVariant {
    if (user.id === selectedUserId) return 'selected';
    if (isHost) return 'host';
    return isThumbnail || isCrowded || isZoomedOut ? 'compact' : 'regular';
  }

  function renderMarker(walker: Walker): ReactElement | null {
    const { user, fix, isHost, isStale, ageMs } = walker;
    if (!fix) return null;
    const variant = getVariant(walker);
    return (
      <PersonMarker
        key={user.id}
        user={user}
        point={fix}
        variant={variant}
        label={isThumbnail ? null : getMarkerLabel(walker, variant, isCrowded)}
        accessibilityLabel={`${user.displayName} on the map${isStale ? `, last seen ${formatLastSeen(ageMs)}` : ''}`}
        isHost={isHost}
        isStale={isStale}
        onSelect={onSelect}
      />
    );
  }

  return (
    <>
      <RouteOverlay
        route={walk.route}
        meetingPoint={walk.meetingPoint}
        walkedDistanceM={Math.round((guidance.progressM ?? 0) / WALKED_STEP_M) * WALKED_STEP_M}
        hasStopLabels={!isThumbnail && (!isZoomedOut || sharerCount === 0)}
      />
      {/* A fixed order, because a native map removes and adds a marker whose index changes. */}
      {[...walkers].sort((first, second) => (first.user.id < second.user.id ? -1 : 1)).map(renderMarker)}
      {viewerPosition && (
        <PersonMarker
          user={viewer}
          point={viewerPosition}
          variant="viewer"
          label={isThumbnail ? null : 'You'}
          accessibilityLabel="You on the map"
          isHost={viewer.id === walk.hostId}
        />
      )}
    </>
  );
}

function getMarkerLabel({ user, ageMs }: Walker, variant: MarkerVariant, isCrowded: boolean): string | null {
  const ageText = formatFixAge(ageMs);
  if (variant === 'selected') return `${getFirstName(user.displayName)} · ${ageText}`;
  if (variant === 'host') return `Host · ${ageText}`;
  return isCrowded && ageMs < MINUTE_MS ? null : ageText;
}

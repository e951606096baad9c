import { isSharingWindowOpen, isWalkMember } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { useWalk } from '../../api/walks.ts';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ErrorState } from '../../components/ErrorState.tsx';
import { FallbackScreen } from '../../components/FallbackScreen.tsx';
import { MapScreenSkeleton } from '../../components/map/MapScreenSkeleton.tsx';
import { getUsableData } from '../../components/QueryContent.tsx';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { ClosedLiveMap } from './ClosedLiveMap.tsx';
import { OpenLiveMap } from './OpenLiveMap.tsx';
import { AGE_STEP_MS } from './walkers.ts';

const TITLE = 'Live Map';

export function LiveMapScreen({ route, navigation }: ScreenProps<'LiveMap'>): ReactElement {
  const walkQuery = useWalk(route.params.walkId);
  const walk = getUsableData(walkQuery);
  const now = useCurrentTime(AGE_STEP_MS);

  if (!walk && walkQuery.error) {
    return (
      <FallbackScreen title={TITLE}>
        <ErrorState error={walkQuery.error} onRetry={() => void walkQuery.refetch()} />
      </FallbackScreen>
    );
  }
  if (!walk) return <MapScreenSkeleton title={TITLE} />;
  if (walk.status === 'draft' || !isWalkMember(walk)) {
    return (
      <FallbackScreen title={TITLE}>
        <EmptyState
          picture="lock-closed"
          title="This is private"
          message="Only people with a spot on this walk can see where the group is."
        >
          <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
        </EmptyState>
      </FallbackScreen>
    );
  }
  return isSharingWindowOpen(walk, now) ? <OpenLiveMap walk={walk} /> : <ClosedLiveMap walk={walk} now={now} />;
}

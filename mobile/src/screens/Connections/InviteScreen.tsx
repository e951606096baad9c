import { getWalkPhase } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { useWalkInvitations } from '../../api/invitations.ts';
import { useWalk } from '../../api/walks.ts';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { FallbackScreen } from '../../components/FallbackScreen.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { getUsableData, QueryFallback } from '../../components/QueryContent.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';
import { RowListSkeleton } from '../../components/Skeleton.tsx';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { InviteForm } from './InviteForm.tsx';

const TITLE = 'Invite people';

export function InviteScreen({ navigation, route }: ScreenProps<'Invite'>): ReactElement {
  const walkQuery = useWalk(route.params.walkId);
  const invitationsQuery = useWalkInvitations(route.params.walkId);
  const now = useCurrentTime();
  const walk = getUsableData(walkQuery);
  const invitations = getUsableData(invitationsQuery);

  if (walk && getWalkPhase(walk, now) !== 'upcoming') {
    return (
      <FallbackScreen title={TITLE}>
        <EmptyState
          picture="time"
          title="Invitations are closed"
          message="You can only invite people to an upcoming walk."
        >
          <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
        </EmptyState>
      </FallbackScreen>
    );
  }

  if (walk?.status !== 'published' || !invitations) {
    return (
      <FallbackScreen title={TITLE}>
        <QueryFallback query={walk ? invitationsQuery : walkQuery} skeleton={<RowListSkeleton rowCount={8} />} />
      </FallbackScreen>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={TITLE} subtitle={walk.title} />
      <OfflineBanner />
      <InviteForm walk={walk} invitations={invitations} />
    </Screen>
  );
}

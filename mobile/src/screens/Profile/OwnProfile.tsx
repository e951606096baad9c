import type { ConnectionPage, UserProfile } from '@sidelight/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useConnectionOverview } from '../../api/connections.ts';
import { useOwnMilestones } from '../../api/milestones.ts';
import { useUserProfile } from '../../api/profiles.ts';
import { Button } from '../../components/Button.tsx';
import { Bio } from '../../components/people/Bio.tsx';
import { ConnectionsCard } from '../../components/people/ConnectionsCard.tsx';
import { createCountFigure, FigureTiles } from '../../components/people/FigureTiles.tsx';
import { RetryNotice } from '../../components/RetryNotice.tsx';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton.tsx';
import { radii } from '../../config/theme.ts';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { OwnCanisterShelf } from '../Milestones/CanisterShelf.tsx';
import { FlairSection } from './FlairSection.tsx';
import { ProfileIdentity } from './ProfileIdentity.tsx';
import { ProfileScrollView } from './ProfileScrollView.tsx';

export function OwnProfile(): ReactElement {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const profile = useUserProfile(user.id);
  const overview = useConnectionOverview();
  const milestones = useOwnMilestones();
  useRefetchOnFocus(profile.refetch);
  const openEditor = (): void => navigation.navigate('EditProfile');

  return (
    <ProfileScrollView
      queries={[profile, overview, milestones]}
      summary={
        <>
          <ProfileIdentity user={user} />
          {user.bio === '' ? (
            <Button label="Add a short bio" icon="add" variant="outline" size="small" onPress={openEditor} />
          ) : (
            <Bio text={user.bio} />
          )}
          <OwnFigures profile={profile} overview={overview} />
          <ConnectionsCard />
        </>
      }
    >
      <OwnCanisterShelf />
      <FlairSection flair={user.flair} onEdit={openEditor} />
    </ProfileScrollView>
  );
}

interface OwnFiguresProps {
  profile: UseQueryResult<UserProfile>;
  overview: UseQueryResult<ConnectionPage>;
}

function OwnFigures({ profile, overview }: OwnFiguresProps): ReactElement {
  if (profile.data && overview.data) {
    return (
      <FigureTiles
        figures={[
          createCountFigure(profile.data.walkCount ?? 0, 'Walk', 'Walks'),
          createCountFigure(profile.data.hostedWalkCount, 'Hosted', 'Hosted'),
          createCountFigure(overview.data.totalCount, 'Connection', 'Connections'),
        ]}
      />
    );
  }
  if (profile.isError || overview.isError) {
    return (
      <RetryNotice
        title="Your totals didn’t load"
        onRetry={() => Promise.all([profile.refetch(), overview.refetch()])}
      />
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock height={74} radius={radii.card} />
    </Skeleton>
  );
}

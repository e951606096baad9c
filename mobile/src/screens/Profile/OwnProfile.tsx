import type { ReactElement } from 'react';
import { useConnectionOverview } from '../../api/connections.ts';
import { useUserProfile } from '../../api/profiles.ts';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { Notice } from '../../components/Notice.tsx';
import { ConnectionsCard } from '../../components/people/ConnectionsCard.tsx';
import { createCountFigure, FigureTiles } from '../../components/people/FigureTiles.tsx';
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
  const openEditor = (): void => navigation.navigate('EditProfile');

  return (
    <ProfileScrollView
      summary={
        <>
          <ProfileIdentity user={user} />
          {user.bio === '' ? (
            <Button label="Add a short bio" icon="add" variant="outline" size="small" onPress={openEditor} />
          ) : (
            <AppText color="bodyText">{user.bio}</AppText>
          )}
          <OwnFigures userId={user.id} />
          <ConnectionsCard />
        </>
      }
    >
      <OwnCanisterShelf />
      <FlairSection flair={user.flair} onEdit={openEditor} />
    </ProfileScrollView>
  );
}

function OwnFigures({ userId }: { userId: string }): ReactElement {
  const profile = useUserProfile(userId);
  const overview = useConnectionOverview();
  useRefetchOnFocus(profile.refetch);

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
    const refetchFigures = (): void => void Promise.all([profile.refetch(), overview.refetch()]);
    return (
      <Notice
        icon="alert-circle"
        color="warning"
        title="Your totals didn’t load"
        action={<Button label="Retry" variant="secondary" size="small" onPress={refetchFigures} />}
      />
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock height={74} radius={radii.card} />
    </Skeleton>
  );
}

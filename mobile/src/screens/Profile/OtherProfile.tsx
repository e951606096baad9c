import { formatCount, getFirstName, type UserProfile } from '@sidelight/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useUserMilestones } from '../../api/milestones.ts';
import { Button } from '../../components/Button.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Bio } from '../../components/people/Bio.tsx';
import { UnblockSheet } from '../../components/people/BlockSheets.tsx';
import { createCountFigure, FigureTiles } from '../../components/people/FigureTiles.tsx';
import { hasFlair } from '../../components/people/FlairTags.tsx';
import { PeopleCard } from '../../components/people/PeopleCard.tsx';
import { formatSharedWalkCount } from '../../components/people/SharedHistory.tsx';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { CanisterShelf } from '../Milestones/CanisterShelf.tsx';
import { FlairSection } from './FlairSection.tsx';
import { ProfileIdentity } from './ProfileIdentity.tsx';
import { ProfileScrollView } from './ProfileScrollView.tsx';

interface OtherProfileProps {
  profile: UserProfile;
  profileQuery: UseQueryResult<UserProfile>;
}

export function OtherProfile({ profile, profileQuery }: OtherProfileProps): ReactElement {
  const navigation = useAppNavigation();
  const currentUser = useCurrentUser();
  const milestonesQuery = useUserMilestones(profile.id);
  const { bio, flair, sharedWalkCount, hostedWalkCount } = profile;

  return (
    <ProfileScrollView
      queries={[profileQuery, milestonesQuery]}
      summary={
        <>
          <ProfileIdentity user={profile} />
          <Bio text={bio} />
          <FigureTiles
            figures={[
              createCountFigure(sharedWalkCount, 'Walk with you', 'Walks with you'),
              createCountFigure(hostedWalkCount, 'Walk hosted', 'Walks hosted'),
            ]}
          />
          {sharedWalkCount > 0 && (
            <PeopleCard
              title={formatSharedWalkCount(sharedWalkCount)}
              subtitle="Look back, or invite them"
              accessibilityLabel={`See your ${formatCount(sharedWalkCount, 'walk')} together`}
              users={[profile, currentUser]}
              totalCount={2}
              onPress={() => navigation.navigate('ConnectionDetail', { userId: profile.id }, { pop: true })}
            />
          )}
        </>
      }
    >
      <CanisterShelf userId={profile.id} />
      {hasFlair(flair) && <FlairSection flair={flair} />}
    </ProfileScrollView>
  );
}

export function BlockedProfile({ profile, profileQuery }: OtherProfileProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <ProfileScrollView queries={[profileQuery]} summary={<ProfileIdentity user={profile} />}>
      <Notice
        icon="ban-outline"
        color="danger"
        title={`You blocked ${getFirstName(profile.displayName)}`}
        message="They haven’t been told."
        action={
          <Button
            label="Unblock"
            accessibilityLabel={`Unblock ${profile.displayName}`}
            variant="secondary"
            size="small"
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && <UnblockSheet user={profile} onClose={() => setIsSheetOpen(false)} />}
    </ProfileScrollView>
  );
}

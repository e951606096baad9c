import { formatCount, getFirstName, type UserProfile } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { Notice } from '../../components/Notice.tsx';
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

export function OtherProfile({ profile }: { profile: UserProfile }): ReactElement {
  const navigation = useAppNavigation();
  const currentUser = useCurrentUser();
  const { bio, flair, sharedWalkCount, hostedWalkCount } = profile;
  if (profile.isBlocked) return <BlockedProfile profile={profile} />;

  return (
    <ProfileScrollView
      summary={
        <>
          <ProfileIdentity user={profile} />
          {bio !== '' && <AppText color="bodyText">{bio}</AppText>}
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

function BlockedProfile({ profile }: { profile: UserProfile }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <ProfileScrollView summary={<ProfileIdentity user={profile} />}>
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

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserProfile } from '../../api/profiles.ts';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { FallbackScreen } from '../../components/FallbackScreen.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { PersonMenuButton } from '../../components/people/PersonMenuButton.tsx';
import { getUsableData, QueryFallback } from '../../components/QueryContent.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';
import { RowListSkeleton, Skeleton, SkeletonBlock } from '../../components/Skeleton.tsx';
import { radii, spacing } from '../../config/theme.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { BlockedProfile, OtherProfile } from './OtherProfile.tsx';
import { OwnProfile } from './OwnProfile.tsx';

export function UserProfileScreen({ navigation, route }: ScreenProps<'UserProfile'>): ReactElement {
  const currentUser = useCurrentUser();
  const profileQuery = useUserProfile(route.params.userId);
  const profile = getUsableData(profileQuery);

  if (route.params.userId === currentUser.id) {
    return (
      <Screen>
        <ScreenHeader title="Your profile">
          <IconButton icon="create-outline" label="Edit profile" onPress={() => navigation.navigate('EditProfile')} />
        </ScreenHeader>
        <OfflineBanner />
        <OwnProfile />
      </Screen>
    );
  }

  if (!profile) {
    return (
      <FallbackScreen title="Profile">
        <QueryFallback query={profileQuery} skeleton={<ProfileSkeleton />} />
      </FallbackScreen>
    );
  }

  if (profile.isDeleted) {
    return (
      <FallbackScreen title="Profile">
        <EmptyState
          picture="person"
          color="secondaryText"
          title="Deleted user"
          message="This person has left Sidelight, and their profile went with them."
        >
          <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
        </EmptyState>
      </FallbackScreen>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Profile">
        <PersonMenuButton user={profile} isBlocked={profile.isBlocked} />
      </ScreenHeader>
      <OfflineBanner />
      {profile.isBlocked ? (
        <BlockedProfile profile={profile} profileQuery={profileQuery} />
      ) : (
        <OtherProfile profile={profile} profileQuery={profileQuery} />
      )}
    </Screen>
  );
}

function ProfileSkeleton(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <RowListSkeleton rowCount={1} pictureSize={86} />
      <Skeleton>
        <SkeletonBlock height={14} />
        <SkeletonBlock width="60%" height={14} />
        <SkeletonBlock height={74} radius={radii.card} />
        <SkeletonBlock height={220} radius={radii.card} />
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});

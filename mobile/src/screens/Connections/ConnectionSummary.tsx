import { formatCount, getFirstName, type ConnectionDetail } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Divider } from '../../components/Divider.tsx';
import { Icon } from '../../components/Icon.tsx';
import { AvatarButton } from '../../components/people/AvatarButton.tsx';
import { Bio } from '../../components/people/Bio.tsx';
import { createCountFigure, FigureTiles } from '../../components/people/FigureTiles.tsx';
import { FlairTags, hasFlair } from '../../components/people/FlairTags.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { colors, radii, spacing } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { formatKilometers } from '../../utils/numberFormat.ts';
import { formatFirstMeeting } from '../../utils/peopleFormat.ts';
import { getServerTime } from '../../utils/serverClock.ts';
import { InviteSheet } from './InviteSheet.tsx';
import { NextWalkCard } from './NextWalkCard.tsx';

/** Everything above the timeline of a connection. */
export function ConnectionSummary({ connection }: { connection: ConnectionDetail }): ReactElement {
  const { user, sharedWalkCount, sharedDistanceM, sharedPhotoCount, firstWalk, hostedWalks } = connection;
  const currentUser = useCurrentUser();
  const [isInviteSheetOpen, setIsInviteSheetOpen] = useState(false);
  const firstName = getFirstName(user.displayName);

  return (
    <View style={styles.summary}>
      <View style={styles.avatars}>
        {[currentUser, user].map((person) => (
          <AvatarButton key={person.id} user={person} size={96} style={styles.avatarRing} />
        ))}
      </View>
      <View style={styles.headline}>
        <AppText variant="label" color="bodyText" isCentered>
          You and {firstName}
        </AppText>
        <AppText role="heading" variant="display" isCentered>
          {formatCount(sharedWalkCount, 'walk')} together
        </AppText>
      </View>
      <FigureTiles
        figures={[
          createCountFigure(sharedWalkCount, 'Walk', 'Walks'),
          { value: formatKilometers(sharedDistanceM), label: 'km together' },
          { value: formatFirstMeeting(firstWalk, getServerTime()), label: 'First met' },
        ]}
      />
      <ProfileCard connection={connection} />
      <Button label="Invite to a walk" icon="paper-plane" onPress={() => setIsInviteSheetOpen(true)} />
      {hostedWalks.length > 0 && (
        <View style={styles.section}>
          <SectionHeader title={`${firstName} is hosting next`} />
          {hostedWalks.map((walk) => (
            <NextWalkCard key={walk.id} walk={walk} />
          ))}
        </View>
      )}
      <View style={styles.section}>
        <SectionHeader
          title={sharedWalkCount === 1 ? 'Your walk together' : 'Your walks together'}
          detail={sharedPhotoCount > 0 ? formatCount(sharedPhotoCount, 'photo') : undefined}
        />
      </View>
      {isInviteSheetOpen && <InviteSheet user={user} onClose={() => setIsInviteSheetOpen(false)} />}
    </View>
  );
}

function ProfileCard({ connection: { user, bio, flair } }: { connection: ConnectionDetail }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card isPadded={false}>
      {(bio !== '' || hasFlair(flair)) && (
        <View style={styles.about}>
          <Bio text={bio} />
          <FlairTags flair={flair} />
          <Divider />
        </View>
      )}
      <Touchable
        pressedScale={0.98}
        onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
        style={styles.profileLink}
      >
        <AppText variant="label" weight="bold" color="primaryTint" style={styles.profileLinkLabel}>
          See {getFirstName(user.displayName)}’s profile
        </AppText>
        <Icon name="chevron-forward" size={18} color="primaryTint" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 14, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  avatars: { flexDirection: 'row', justifyContent: 'center' },
  avatarRing: { marginHorizontal: -10, padding: spacing.xs, borderRadius: radii.round, backgroundColor: colors.paper },
  headline: { gap: spacing.xs, marginBottom: spacing.xs },
  section: { gap: spacing.md, marginTop: spacing.lg },
  about: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  profileLink: { flexDirection: 'row', alignItems: 'center', minHeight: 48, paddingHorizontal: spacing.lg },
  profileLinkLabel: { flex: 1 },
});

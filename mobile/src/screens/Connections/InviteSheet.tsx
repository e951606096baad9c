import { getFirstName, getRemainingCapacity, type InvitableWalk, type UserSummary } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInvitableWalks, useSendInvitations } from '../../api/invitations.ts';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { QueryContent } from '../../components/QueryContent.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { RowListSkeleton } from '../../components/Skeleton.tsx';
import { radii, spacing } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { playSuccessHaptic } from '../../utils/haptics.ts';
import { InvitationBadge } from './InvitationBadge.tsx';
import { UpcomingWalkRow } from './UpcomingWalkRow.tsx';

const COVER_SIZE = 56;

/** Lists the user's upcoming walks, each with a button that invites `user`. */
export function InviteSheet({ user, onClose }: { user: UserSummary; onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const walksQuery = useInvitableWalks(user.id);
  const firstName = getFirstName(user.displayName);

  function openWalkEditor(): void {
    onClose();
    navigation.navigate('WalkEditor', {});
  }

  function openDiscover(): void {
    onClose();
    navigation.popTo('Tabs', { screen: 'Discover' });
  }

  return (
    <Sheet label={`Invite ${firstName}`} onClose={onClose}>
      {walksQuery.data?.items.length === 0 ? (
        <EmptyState
          picture="calendar"
          title="No walks coming up"
          message={`Host a walk or get a spot on one, then invite ${firstName}.`}
        >
          <Button label="Host a walk" onPress={openWalkEditor} />
          <Button label="Find a walk" variant="secondary" onPress={openDiscover} />
        </EmptyState>
      ) : (
        <>
          <View style={styles.introduction}>
            <AppText role="heading" variant="title">
              Invite {firstName}
            </AppText>
            <AppText color="secondaryText">They’re notified and can ask for a spot.</AppText>
          </View>
          <QueryContent
            query={walksQuery}
            skeleton={<RowListSkeleton rowCount={2} pictureSize={COVER_SIZE} pictureRadius={radii.field} />}
          >
            {({ items }) => items.map((item) => <InvitableWalkRow key={item.walk.id} user={user} {...item} />)}
          </QueryContent>
        </>
      )}
    </Sheet>
  );
}

function InvitableWalkRow({ user, walk, invitationState }: InvitableWalk & { user: UserSummary }): ReactElement {
  const invitation = useSendInvitations(walk.id);

  function sendInvitation(): void {
    invitation.mutate([user.id], { onSuccess: playSuccessHaptic });
  }

  return (
    <UpcomingWalkRow
      walk={walk}
      coverSize={COVER_SIZE}
      trailing={
        invitationState === 'available' ? (
          <Button
            label="Invite"
            accessibilityLabel={`Invite to ${walk.title}`}
            size="small"
            isBusy={invitation.isPending}
            onPress={sendInvitation}
          />
        ) : (
          <InvitationBadge state={invitationState} />
        )
      }
    >
      {invitationState !== 'member' && getRemainingCapacity(walk) === 0 && (
        <AppText variant="caption" color="warning">
          Full, waitlist only
        </AppText>
      )}
    </UpcomingWalkRow>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
});

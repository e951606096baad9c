import { getWalkPhase } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWalkInvitations } from '../../api/invitations.ts';
import { useWalk } from '../../api/walks.ts';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { getUsableData, QueryContent } from '../../components/QueryContent.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';
import { RowListSkeleton } from '../../components/Skeleton.tsx';
import { spacing } from '../../config/theme.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { InviteForm } from './InviteForm.tsx';

export function InviteScreen({ navigation, route }: ScreenProps<'Invite'>): ReactElement {
  const walkQuery = useWalk(route.params.walkId);
  const invitationsQuery = useWalkInvitations(route.params.walkId);
  const now = useCurrentTime();
  const skeleton = (
    <View style={styles.skeleton}>
      <RowListSkeleton rowCount={8} />
    </View>
  );

  return (
    <Screen>
      <ScreenHeader title="Invite people" subtitle={getUsableData(walkQuery)?.title} />
      <OfflineBanner />
      <QueryContent query={walkQuery} skeleton={skeleton}>
        {(walk) =>
          walk.status === 'published' && getWalkPhase(walk, now) === 'upcoming' ? (
            <QueryContent query={invitationsQuery} skeleton={skeleton}>
              {(invitations) => <InviteForm walk={walk} invitations={invitations} />}
            </QueryContent>
          ) : (
            <EmptyState
              picture="time"
              title="Invitations are closed"
              message="You can only invite people to an upcoming walk."
            >
              <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
            </EmptyState>
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.gutter },
});

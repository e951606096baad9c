import { isWalkMember } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAttendees } from '../../api/participations.ts';
import { useWalk } from '../../api/walks.ts';
import { IconButton } from '../../components/IconButton.tsx';
import { getUsableData, QueryFallback } from '../../components/QueryContent.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';
import { RowListSkeleton } from '../../components/Skeleton.tsx';
import { spacing } from '../../config/theme.ts';
import { useRefreshControl } from '../../hooks/useRefreshControl.tsx';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { HostAttendeeList } from './HostAttendeeList.tsx';
import { MemberList } from './MemberList.tsx';

export function AttendeesScreen({ navigation, route }: ScreenProps<'Attendees'>): ReactElement {
  const { walkId } = route.params;
  const user = useCurrentUser();
  const walkQuery = useWalk(walkId);
  const attendeeQuery = useAttendees(walkId);
  const refreshControl = useRefreshControl(attendeeQuery.refetch);
  const walk = getUsableData(walkQuery);
  const attendees = getUsableData(attendeeQuery);
  const AttendeeList = walk?.hostId === user.id ? HostAttendeeList : MemberList;

  return (
    <Screen>
      <ScreenHeader title="Attendees" subtitle={walk?.title}>
        {walk && walk.status !== 'draft' && isWalkMember(walk) && (
          <IconButton
            icon="chatbubble-outline"
            label="Open chat"
            onPress={() => navigation.navigate('Chat', { walkId }, { pop: true })}
          />
        )}
      </ScreenHeader>
      {walk && attendees ? (
        <AttendeeList walk={walk} attendees={attendees} refreshControl={refreshControl} />
      ) : (
        <ScrollView contentContainerStyle={styles.fallback}>
          <QueryFallback query={walk ? attendeeQuery : walkQuery} skeleton={<RowListSkeleton pictureSize={48} />} />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fallback: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});

import { isWalkMember } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { useAttendees } from '../../api/participations.ts';
import { useWalk } from '../../api/walks.ts';
import { FallbackScreen } from '../../components/FallbackScreen.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { getUsableData, QueryFallback } from '../../components/QueryContent.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';
import { RowListSkeleton } from '../../components/Skeleton.tsx';
import { useRefreshControl } from '../../hooks/useRefreshControl.tsx';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { HostAttendeeList } from './HostAttendeeList.tsx';
import { MemberList } from './MemberList.tsx';

export function AttendeesScreen({ navigation, route }: ScreenProps<'Attendees'>): ReactElement {
  const { walkId, tab } = route.params;
  const user = useCurrentUser();
  const walkQuery = useWalk(walkId);
  const attendeeQuery = useAttendees(walkId);
  const refreshControl = useRefreshControl(attendeeQuery.refetch);
  const walk = getUsableData(walkQuery);
  const attendees = getUsableData(attendeeQuery);

  if (!walk || !attendees) {
    return (
      <FallbackScreen title="Attendees">
        <QueryFallback query={walk ? attendeeQuery : walkQuery} skeleton={<RowListSkeleton pictureSize={48} />} />
      </FallbackScreen>
    );
  }

  const listProps = { walk, attendees, refreshControl };
  return (
    <Screen>
      <ScreenHeader title="Attendees" subtitle={walk.title}>
        {walk.status !== 'draft' && isWalkMember(walk) && (
          <IconButton
            icon="chatbubble-outline"
            label="Open chat"
            onPress={() => navigation.navigate('Chat', { walkId }, { pop: true })}
          />
        )}
      </ScreenHeader>
      {walk.hostId === user.id ? (
        <HostAttendeeList
          {...listProps}
          selectedTab={tab}
          onSelectTab={(nextTab) => navigation.setParams({ tab: nextTab })}
        />
      ) : (
        <MemberList {...listProps} />
      )}
    </Screen>
  );
}

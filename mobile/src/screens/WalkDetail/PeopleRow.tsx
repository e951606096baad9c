import { formatCount, getFirstName, type Walk } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Avatar } from '../../components/Avatar.tsx';
import { AvatarGroup } from '../../components/AvatarGroup.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { formatSharedWalkCount } from '../../components/people/SharedHistory.tsx';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';

const NARROW_WINDOW_WIDTH = 360;

/** The members for someone who is one of them; otherwise the host. */
export function PeopleRow({ walk }: { walk: Walk }): ReactElement {
  const navigation = useAppNavigation();
  const isHost = useCurrentUser().id === walk.hostId;
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const { host, members, hostSharedWalkCount } = walk;

  if (members.length > 1) {
    const hostName = host.isDeleted ? host.displayName : getFirstName(host.displayName);
    return (
      <ListRow
        leading={<AvatarGroup users={members} maxVisibleCount={isNarrow ? 2 : 4} size={34} />}
        title={`You and ${formatCount(members.length - 1, 'other')}`}
        subtitle={`Hosted by ${isHost ? 'you' : hostName}`}
        hasChevron
        onPress={() => navigation.navigate('Attendees', { walkId: walk.id, tab: 'confirmed' })}
      />
    );
  }

  const canOpenProfile = !isHost && !host.isDeleted;
  return (
    <ListRow
      leading={<Avatar user={host} />}
      title={`Hosted by ${isHost ? 'you' : host.displayName}`}
      subtitle={hostSharedWalkCount > 0 ? formatSharedWalkCount(hostSharedWalkCount) : undefined}
      hasChevron={canOpenProfile}
      onPress={canOpenProfile ? () => navigation.navigate('UserProfile', { userId: host.id }) : undefined}
    />
  );
}

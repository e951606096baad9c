import { formatCount, getFirstName, getWalkPhase, isWalkMember, type WalkSummary } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useNewConnections } from '../../api/connections.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { formatNameList } from '../../utils/peopleFormat.ts';
import { AppText } from '../AppText.tsx';
import { Avatar } from '../Avatar.tsx';
import { Button } from '../Button.tsx';
import { ListRow } from '../ListRow.tsx';
import { Sheet } from '../Sheet.tsx';
import { PeopleCard } from './PeopleCard.tsx';

/** Renders nothing unless the user met someone for the first time on this ended walk. */
export function NewConnectionsCard({ walk }: { walk: WalkSummary }): ReactElement | null {
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data } = useNewConnections(walk.id, isWalkMember(walk) && getWalkPhase(walk, now) === 'ended');
  if (!data || data.items.length === 0) return null;

  const users = data.items;
  const title = `You met ${formatCount(users.length, 'new person', 'new people')}`;

  function openConnection(userId: string): void {
    setIsSheetOpen(false);
    navigation.navigate('ConnectionDetail', { userId });
  }

  function openConnections(): void {
    setIsSheetOpen(false);
    navigation.navigate('Connections');
  }

  return (
    <>
      <PeopleCard
        title={title}
        subtitle={formatNameList(users.map((user) => getFirstName(user.displayName)))}
        accessibilityLabel={title}
        users={users}
        totalCount={users.length}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet label={title} onClose={() => setIsSheetOpen(false)}>
          <AppText role="heading" variant="title">
            New in your Connections
          </AppText>
          <View>
            {users.map((user) => (
              <ListRow
                key={user.id}
                leading={<Avatar user={user} />}
                title={user.displayName}
                hasChevron
                onPress={() => openConnection(user.id)}
              />
            ))}
          </View>
          <Button label="See all Connections" variant="secondary" onPress={openConnections} />
        </Sheet>
      )}
    </>
  );
}

import type { MyWalkSection, PublishedWalkSummary } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMyWalks } from '../../api/walkLists.ts';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { PagedList } from '../../components/PagedList.tsx';
import { ConnectionsCard } from '../../components/people/ConnectionsCard.tsx';
import { Screen } from '../../components/Screen.tsx';
import { TabHeader } from '../../components/ScreenHeader.tsx';
import { SegmentedControl } from '../../components/SegmentedControl.tsx';
import { RowListSkeleton } from '../../components/Skeleton.tsx';
import { radii, spacing } from '../../config/theme.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { NotificationsButton } from '../Notifications/NotificationsButton.tsx';
import { MyWalkRow, THUMBNAIL_SIZE } from './MyWalkRow.tsx';

const EMPTY_STATES = {
  upcoming: {
    picture: 'footsteps',
    title: 'Nothing planned yet',
    message: 'Ask for a spot on a walk and you can follow it here.',
  },
  past: {
    picture: 'images',
    title: 'No past walks yet',
    message: 'After a walk, its photos and its people stay here.',
  },
} as const;

export function MyWalksScreen(): ReactElement {
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const [section, setSection] = useState<MyWalkSection>('upcoming');
  const query = useMyWalks(section);
  const counts = query.data?.pages[0].counts;
  useRefetchOnFocus(query.refetch);

  return (
    <Screen>
      <TabHeader title="My Walks">
        <NotificationsButton />
      </TabHeader>
      <View style={styles.sections}>
        <SegmentedControl<MyWalkSection>
          segments={[
            { value: 'upcoming', label: 'Upcoming', count: counts?.upcoming },
            { value: 'past', label: 'Past', count: counts?.past },
          ]}
          selectedValue={section}
          onSelect={setSection}
        />
      </View>
      {query.data && <OfflineBanner />}
      <PagedList<PublishedWalkSummary>
        key={section}
        query={query}
        ListHeaderComponent={section === 'past' && counts?.past ? <ConnectionsCard /> : null}
        ListHeaderComponentStyle={styles.listHeader}
        renderItem={({ item }) => <MyWalkRow walk={item} now={now} />}
        skeleton={<RowListSkeleton pictureSize={THUMBNAIL_SIZE} pictureRadius={radii.field} />}
        emptyState={
          <EmptyState {...EMPTY_STATES[section]}>
            <Button label="Find a walk" onPress={() => navigation.navigate('Tabs', { screen: 'Discover' })} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  listHeader: { marginBottom: spacing.sm },
});

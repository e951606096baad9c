import { useScrollToTop } from '@react-navigation/native';
import { getWalkPhase, type WalkSummary } from '@sidelight/contracts';
import { useRef, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useHostedWalks } from '../../api/hosting.ts';
import { getPagedItems } from '../../api/pagedQuery.ts';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { loadNextPage, NextPageStatus } from '../../components/PagedList.tsx';
import { QueryFallback } from '../../components/QueryContent.tsx';
import { Screen } from '../../components/Screen.tsx';
import { TabHeader } from '../../components/ScreenHeader.tsx';
import { radii, spacing } from '../../config/theme.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus.ts';
import { useRefreshControl } from '../../hooks/useRefreshControl.tsx';
import { useAppNavigation } from '../../navigation/routes.ts';
import { HostedLiveWalkCard } from './HostedLiveWalkCard.tsx';
import { HostedWalkRow } from './HostedWalkRow.tsx';
import { groupHostedWalks, type HostedWalkSection } from './hostedWalkSections.ts';
import { HostingEmptyState } from './HostingEmptyState.tsx';
import { HostingSkeleton } from './HostingSkeleton.tsx';

export function HostingScreen(): ReactElement {
  const navigation = useAppNavigation();
  const query = useHostedWalks();
  const now = useCurrentTime();
  const refreshControl = useRefreshControl(query.refetch);
  const listRef = useRef<SectionList<WalkSummary, HostedWalkSection>>(null);
  useScrollToTop(listRef);
  useRefetchOnFocus(query.refetch);

  function openNewWalk(): void {
    navigation.navigate('WalkEditor', {});
  }

  function renderWalk({ item: walk }: { item: WalkSummary }): ReactElement {
    const isLive = walk.status === 'published' && getWalkPhase(walk, now) === 'live';
    return (
      <View style={styles.item}>
        {isLive ? <HostedLiveWalkCard walk={walk} now={now} /> : <HostedWalkRow walk={walk} now={now} />}
      </View>
    );
  }

  return (
    <Screen>
      <TabHeader title="Hosting">
        <Button label="New walk" icon="add" size="small" onPress={openNewWalk} style={styles.newWalkButton} />
      </TabHeader>
      {query.data && <OfflineBanner />}
      <SectionList
        ref={listRef}
        sections={groupHostedWalks(getPagedItems(query.data), now)}
        keyExtractor={(walk) => walk.id}
        renderItem={renderWalk}
        renderSectionHeader={({ section }) => (
          <AppText role="heading" variant="overline" color="secondaryText" style={styles.sectionTitle}>
            {section.title}
          </AppText>
        )}
        stickySectionHeadersEnabled={false}
        refreshControl={refreshControl}
        onEndReached={() => loadNextPage(query)}
        ListEmptyComponent={
          query.data ? (
            <HostingEmptyState onCreate={openNewWalk} />
          ) : (
            <QueryFallback query={query} skeleton={<HostingSkeleton />} />
          )
        }
        ListFooterComponent={<NextPageStatus query={query} />}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  newWalkButton: { paddingRight: spacing.lg, borderRadius: radii.round },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  sectionTitle: { paddingTop: 6, paddingBottom: spacing.sm },
  item: { paddingBottom: 10 },
});

import type { PublishedWalkSummary } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useConnection, useSharedWalks } from '../../api/connections.ts';
import { getPagedItems } from '../../api/pagedQuery.ts';
import { FallbackScreen } from '../../components/FallbackScreen.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { loadNextPage, NextPageStatus } from '../../components/PagedList.tsx';
import { PersonMenuButton } from '../../components/people/PersonMenuButton.tsx';
import { getUsableData, QueryFallback } from '../../components/QueryContent.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';
import { spacing } from '../../config/theme.ts';
import { useBottomPadding } from '../../hooks/useBottomPadding.ts';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus.ts';
import { useRefreshControl } from '../../hooks/useRefreshControl.tsx';
import type { ScreenProps } from '../../navigation/routes.ts';
import { ConnectionBackdrop } from './ConnectionBackdrop.tsx';
import { ConnectionDetailSkeleton, TimelineSkeleton } from './ConnectionSkeletons.tsx';
import { ConnectionSummary } from './ConnectionSummary.tsx';
import { TimelineRow } from './TimelineRow.tsx';

function splitIntoPairs(walks: PublishedWalkSummary[]): PublishedWalkSummary[][] {
  return Array.from({ length: Math.ceil(walks.length / 2) }, (_, index) => walks.slice(2 * index, 2 * index + 2));
}

export function ConnectionDetailScreen({ navigation, route }: ScreenProps<'ConnectionDetail'>): ReactElement {
  const connectionQuery = useConnection(route.params.userId);
  const walksQuery = useSharedWalks(route.params.userId);
  const connection = getUsableData(connectionQuery);
  const walks = getPagedItems(walksQuery.data);
  const scrollOffset = useSharedValue(0);
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl((options) =>
    Promise.all([connectionQuery.refetch(options), walksQuery.refetch(options)]),
  );
  useRefetchOnFocus(connectionQuery.refetch);
  useRefetchOnFocus(walksQuery.refetch);

  if (!connection) {
    return (
      <FallbackScreen title="Connection">
        <QueryFallback query={connectionQuery} skeleton={<ConnectionDetailSkeleton />} />
      </FallbackScreen>
    );
  }

  return (
    <Screen>
      <ConnectionBackdrop walks={walks} scrollOffset={scrollOffset} />
      <ScreenHeader title={connection.user.displayName}>
        <PersonMenuButton user={connection.user} onBlocked={() => navigation.goBack()} />
      </ScreenHeader>
      <OfflineBanner />
      <FlatList
        data={splitIntoPairs(walks)}
        keyExtractor={([walk]) => walk.id}
        renderItem={({ item }) => <TimelineRow walks={item} firstWalkId={connection.firstWalk.id} />}
        ListHeaderComponent={<ConnectionSummary connection={connection} />}
        ListEmptyComponent={
          <View>
            <QueryFallback query={walksQuery} skeleton={<TimelineSkeleton />} />
          </View>
        }
        ListFooterComponent={<NextPageStatus query={walksQuery} />}
        refreshControl={refreshControl}
        initialNumToRender={2}
        onEndReached={() => loadNextPage(walksQuery)}
        onScroll={({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.y)}
        scrollEventThrottle={16}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
});

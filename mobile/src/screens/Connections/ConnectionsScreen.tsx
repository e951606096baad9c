import { formatCount, type ConnectionSort } from '@sidelight/contracts';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { trimConnectionLists, useConnectionOverview } from '../../api/connections.ts';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { Chip } from '../../components/Chip.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { PagedList } from '../../components/PagedList.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';
import { SearchField } from '../../components/SearchField.tsx';
import { spacing } from '../../config/theme.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { ConnectionRow } from './ConnectionRow.tsx';
import { ConnectionListSkeleton } from './ConnectionSkeletons.tsx';
import { NoMatchesState } from './NoMatchesState.tsx';
import { TopConnections } from './TopConnections.tsx';
import { useConnectionSearch } from './useConnectionSearch.ts';

const SORT_OPTIONS: { value: ConnectionSort; label: string }[] = [
  { value: 'walks', label: 'Most walks' },
  { value: 'recent', label: 'Recent' },
  { value: 'name', label: 'A–Z' },
];

export function ConnectionsScreen({ navigation }: ScreenProps<'Connections'>): ReactElement {
  const [sort, setSort] = useState<ConnectionSort>('walks');
  const { connections, query, searchFieldProps, clearSearch } = useConnectionSearch(sort);
  const connectionCount = useConnectionOverview().data?.totalCount;
  useEffect(() => trimConnectionLists, []);

  const { totalCount = 0, topConnections = [] } = connections.data?.pages[0] ?? {};
  // The prints replace their rows, unless that would leave the list without any row.
  const firstRowIndex = totalCount > topConnections.length ? topConnections.length : 0;
  const hasMatchCount = query !== '' && totalCount > 0 && !connections.isPlaceholderData;

  return (
    <Screen>
      <ScreenHeader
        title="Connections"
        subtitle={
          connectionCount ? `${formatCount(connectionCount, 'person', 'people')} you’ve walked with` : undefined
        }
      />
      <OfflineBanner />
      {connectionCount !== 0 && (
        <View style={styles.controls}>
          <SearchField {...searchFieldProps} />
          <View style={styles.sortRow}>
            <View role="radiogroup" aria-label="Sort" style={styles.sortOptions}>
              {SORT_OPTIONS.map(({ value, label }) => (
                <Chip key={value} label={label} isSelected={value === sort} onPress={() => setSort(value)} />
              ))}
            </View>
            {hasMatchCount && (
              <AppText aria-live="polite" variant="caption" color="secondaryText">
                {totalCount.toLocaleString('en-GB')} found
              </AppText>
            )}
          </View>
        </View>
      )}
      {/* A new key returns the list to its top when its order or its search changes. */}
      <PagedList
        key={`${sort} ${query}`}
        query={connections}
        keyExtractor={({ user }) => user.id}
        renderItem={({ item, index }) => (index < firstRowIndex ? null : <ConnectionRow connection={item} />)}
        ListHeaderComponent={<TopConnections connections={topConnections} />}
        skeleton={<ConnectionListSkeleton />}
        emptyState={
          query !== '' || connections.isPlaceholderData ? (
            <NoMatchesState onClear={clearSearch} />
          ) : (
            <EmptyState
              picture="people"
              title="Your people will be here"
              message="When a walk ends, everyone who was on it joins your Connections."
            >
              <Button label="Find a walk" onPress={() => navigation.popTo('Tabs', { screen: 'Discover' })} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: 10 },
  sortRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  sortOptions: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', gap: spacing.sm },
});

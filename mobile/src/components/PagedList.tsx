import { useScrollToTop } from '@react-navigation/native';
import type { Page } from '@sidelight/contracts';
import { useMemo, useRef, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { getPagedItems, type PagedQuery } from '../api/pagedQuery.ts';
import { colors, spacing } from '../config/theme.ts';
import { useBottomPadding } from '../hooks/useBottomPadding.ts';
import { useRefreshControl } from '../hooks/useRefreshControl.tsx';
import { Button } from './Button.tsx';
import { getUsableData, QueryFallback } from './QueryContent.tsx';

interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data' | 'ListEmptyComponent'> {
  query: PagedQuery<Page<Item>>;
  skeleton: ReactElement;
  emptyState: ReactElement;
}

/** A virtualized list with pagination, pull-to-refresh, and loading, empty and error states. */
export function PagedList<Item>({
  query,
  skeleton,
  emptyState,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const data = getUsableData(query);
  const items = useMemo(() => getPagedItems(data), [data]);
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useBottomPadding();
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);

  return (
    <FlatList
      ref={listRef}
      data={items}
      refreshControl={refreshControl}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={data ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
      ListFooterComponent={<NextPageStatus query={query} />}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...listProps}
    />
  );
}

export function loadNextPage(query: PagedQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) void query.fetchNextPage();
}

export function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  if (query.isFetchingNextPage)
    return <ActivityIndicator aria-label="Loading more" color={colors.primary} style={styles.footer} />;
  if (!query.hasNextPage) return null;
  const label = query.isFetchNextPageError ? 'Couldn’t load more. Retry' : 'Show more';
  return (
    <Button
      label={label}
      variant="link"
      size="small"
      onPress={() => void query.fetchNextPage()}
      style={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  footer: { marginVertical: spacing.lg },
});

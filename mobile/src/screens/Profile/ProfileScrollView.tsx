import { useScrollToTop } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme.ts';
import { useBottomPadding } from '../../hooks/useBottomPadding.ts';
import { useRefreshControl } from '../../hooks/useRefreshControl.tsx';

interface ProfileScrollViewProps {
  /** Pulling refetches these. */
  queries: UseQueryResult[];
  /** The closely spaced parts at the top. */
  summary: ReactNode;
  /** The sections below the summary. */
  children: ReactNode;
}

export function ProfileScrollView({ queries, summary, children }: ProfileScrollViewProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl((options) => Promise.all(queries.map(({ refetch }) => refetch(options))));
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <View style={styles.summary}>{summary}</View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  summary: { gap: spacing.md },
});

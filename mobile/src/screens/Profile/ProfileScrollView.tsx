import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { queryClient } from '../../api/queryClient.ts';
import { spacing } from '../../config/theme.ts';
import { useBottomPadding } from '../../hooks/useBottomPadding.ts';
import { useRefreshControl } from '../../hooks/useRefreshControl.tsx';

interface ProfileScrollViewProps {
  /** The closely spaced parts at the top. */
  summary: ReactNode;
  /** The sections below the summary. */
  children: ReactNode;
}

/** Pulling refetches every active query, because each section loads its own data. */
export function ProfileScrollView({ summary, children }: ProfileScrollViewProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl((options) => queryClient.refetchQueries({ type: 'active' }, options));
  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={[styles.content, { paddingBottom }]}>
      <View style={styles.summary}>{summary}</View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  summary: { gap: spacing.md },
});

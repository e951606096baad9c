import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../config/theme.ts';
import { useBottomPadding } from '../hooks/useBottomPadding.ts';
import { Screen } from './Screen.tsx';
import { ScreenHeader } from './ScreenHeader.tsx';

/** A stacked screen that shows a skeleton, an error or an empty state instead of its content. */
export function FallbackScreen({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>{children}</ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../config/theme.ts';
import { Screen } from '../Screen.tsx';
import { ScreenHeader } from '../ScreenHeader.tsx';

/** Replaces a full-screen map that cannot be shown. `children` give the reason. */
export function UnavailableMap({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../config/theme.ts';
import { useBottomPadding } from '../hooks/useBottomPadding.ts';

/** The row of main actions below a screen's scrolling content. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useBottomPadding();
  return <View style={[styles.bar, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});

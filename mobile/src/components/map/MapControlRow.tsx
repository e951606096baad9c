import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme.ts';
import { MAP_CREDIT_HEIGHT } from './AppMap.tsx';

/** Right-aligned controls that float above `MapPanel`, clear of the map's credit and logo. */
export function MapControlRow({ panelHeight, children }: { panelHeight: number; children: ReactNode }): ReactElement {
  return <View style={[styles.row, { bottom: panelHeight + MAP_CREDIT_HEIGHT }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});

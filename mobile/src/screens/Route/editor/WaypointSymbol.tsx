import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StopNumber } from '../../../components/map/StopNumber.tsx';
import { colors, mapColors, radii } from '../../../config/theme.ts';

interface WaypointSymbolProps {
  stopNumber: number | null;
  isSelected: boolean;
}

export function WaypointSymbol({ stopNumber, isSelected }: WaypointSymbolProps): ReactElement {
  if (stopNumber === null) return <View style={[styles.dot, isSelected && styles.selectedDot]} />;
  if (!isSelected) return <StopNumber number={stopNumber} />;
  return <StopNumber number={stopNumber} color={colors.primaryTint} ringColor={colors.text} />;
}

const styles = StyleSheet.create({
  dot: {
    width: 14,
    height: 14,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: mapColors.routeCasing,
  },
  selectedDot: { width: 20, height: 20, backgroundColor: colors.primaryTint },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme.ts';
import { AppText } from './AppText.tsx';
import { Touchable } from './Touchable.tsx';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  leading?: ReactNode;
  count?: number;
}

/** One option of a single-choice filter. Wrap the options in a view with `role="radiogroup"`. */
export function Chip({ label, isSelected, onPress, leading, count }: ChipProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[styles.chip, leading !== undefined && styles.withLeading, isSelected && styles.selected]}
    >
      {leading}
      <AppText variant="caption" weight="semibold" color={isSelected ? 'onPrimary' : 'text'} numberOfLines={1}>
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="caption" color={isSelected ? 'onPrimary' : 'secondaryText'}>
          {count}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.chip,
    paddingHorizontal: 15,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  withLeading: { paddingLeft: 5 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});

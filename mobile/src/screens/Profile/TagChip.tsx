import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { applyOpacity, colors, radii, sizes, spacing } from '../../config/theme.ts';

interface TagChipProps {
  label: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function TagChip({ label, isSelected, isDisabled, onPress }: TagChipProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={label}
      disabled={isDisabled}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[styles.chip, isSelected ? styles.selected : styles.unselected, isDisabled && styles.disabled]}
    >
      {isSelected && <Icon name="checkmark" size={15} color="primaryTint" />}
      <AppText
        variant="caption"
        weight="semibold"
        color={isSelected ? 'primaryTint' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function MoreChip({
  accessibilityLabel,
  onPress,
}: {
  accessibilityLabel: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[styles.chip, styles.dashed]}
    >
      <Icon name="add" size={15} />
      <AppText variant="caption" weight="semibold">
        More
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.chip,
    paddingLeft: 11,
    paddingRight: 15,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  unselected: { paddingLeft: 15, borderColor: colors.border, backgroundColor: colors.surface },
  selected: { borderColor: colors.overlayBorder, backgroundColor: applyOpacity(colors.primary, 0.15) },
  dashed: { borderStyle: 'dashed', borderColor: colors.secondaryText },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});

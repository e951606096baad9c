import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../config/theme.ts';
import { AppText } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  count?: number;
}

interface SegmentedControlProps<Value> {
  segments: Segment<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.control}>
      {segments.map(({ value, label, icon, count }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'primaryTint' : 'secondaryText';
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            aria-label={count === undefined ? label : `${label}, ${count}`}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {icon && <Icon name={icon} size={16} color={color} />}
            <AppText variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
              {label}
            </AppText>
            {count !== undefined && (
              <AppText variant="label" weight="bold" maxFontSizeMultiplier={1.2} color={isSelected ? color : 'text'}>
                {count}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: 40,
    paddingHorizontal: 2,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.overlayBorder, backgroundColor: applyOpacity(colors.primary, 0.15) },
  label: { flexShrink: 1 },
});

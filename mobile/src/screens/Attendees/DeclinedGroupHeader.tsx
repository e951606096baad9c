import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { sizes, spacing } from '../../config/theme.ts';

interface DeclinedGroupHeaderProps {
  count: number;
  isExpanded: boolean;
  onToggle: () => void;
}

export function DeclinedGroupHeader({ count, isExpanded, onToggle }: DeclinedGroupHeaderProps): ReactElement {
  return (
    <Touchable
      aria-label={`Declined, ${count}`}
      aria-expanded={isExpanded}
      onPress={onToggle}
      pressedScale={0.98}
      style={styles.header}
    >
      <AppText variant="label" color="secondaryText">
        Declined <AppText variant="label">{count}</AppText>
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});

import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { Icon, type IconName } from '../../components/Icon.tsx';
import { useMapTopBarHeight } from '../../components/map/MapTopBar.tsx';
import { applyOpacity, colors, sizes, spacing, type ColorName } from '../../config/theme.ts';

interface MapHintProps {
  icon: IconName;
  color: ColorName;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A short message over a map. Without `action`, touches pass through it. */
export function MapHint({ icon, color, message, action }: MapHintProps): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View style={[styles.hint, { borderColor: applyOpacity(colors[color], 0.45) }, !action && styles.nonInteractive]}>
      <Icon name={icon} size={17} color={color} />
      <AppText role="alert" variant="caption" style={styles.message}>
        {message}
      </AppText>
      {action && <Button label={action.label} variant="link" size="small" onPress={action.onPress} />}
    </View>
  );
}

/** Holds hints below `MapTopBar`. */
export function MapHintStack({ children }: { children: ReactNode }): ReactElement {
  const top = useMapTopBarHeight() + spacing.sm;
  return <View style={[styles.stack, { top }]}>{children}</View>;
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    gap: 6,
    pointerEvents: 'box-none',
  },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    backgroundColor: colors.background,
  },
  nonInteractive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
});

import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { applyOpacity, colors, sizes, spacing } from '../config/theme.ts';
import { hideToast, useToastStore } from '../stores/toastStore.ts';
import { AppText } from './AppText.tsx';
import { Icon } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

const TOAST_DURATION_MS = 4500;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility([toast.title, toast.message].filter(Boolean).join('. '));
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function handlePress(): void {
    hideToast();
    toast?.onPress?.();
  }

  if (!toast) return null;
  return (
    <Animated.View role="status" entering={FadeInUp.duration(220)} style={[styles.host, { top: top + spacing.xs }]}>
      <Touchable onPress={handlePress} pressedScale={0.98} style={styles.toast}>
        <Icon name={toast.icon} size={22} color={toast.iconColor ?? 'primaryTint'} />
        <View style={styles.text}>
          {toast.title !== undefined && (
            <AppText variant="label" weight="bold" numberOfLines={1}>
              {toast.title}
            </AppText>
          )}
          <AppText variant="label" weight="medium" numberOfLines={4}>
            {toast.message}
          </AppText>
        </View>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${applyOpacity(colors.black, 0.5)}`,
  },
  text: { flex: 1, gap: 2 },
});

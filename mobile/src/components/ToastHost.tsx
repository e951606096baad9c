import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { applyOpacity, colors, sizes, spacing } from '../config/theme.ts';
import { hideToast, useToastStore, type Toast } from '../stores/toastStore.ts';
import { AppText } from './AppText.tsx';
import { Icon } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { Touchable } from './Touchable.tsx';

const BANNER_DURATION_MS = 4500;
const CONFIRMATION_DURATION_MS = 3000;
const ENTRANCE_DURATION_MS = 220;
/** Clears the tab bar and a screen's bottom bar. */
const CONFIRMATION_BOTTOM_MARGIN = 88;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility([toast.title, toast.message].filter(Boolean).join('. '));
    const timer = setTimeout(hideToast, toast.isConfirmation ? CONFIRMATION_DURATION_MS : BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return toast.isConfirmation ? <Confirmation {...toast} /> : <Banner {...toast} />;
}

function Confirmation({ icon, iconColor, message }: Toast): ReactElement {
  const keyboardHeight = useKeyboardState((state) => state.height);
  const bottom = Math.max(useSafeAreaInsets().bottom, keyboardHeight) + CONFIRMATION_BOTTOM_MARGIN;
  return (
    <Animated.View
      role="status"
      pointerEvents="none"
      entering={FadeInDown.duration(ENTRANCE_DURATION_MS)}
      style={[styles.host, { bottom }]}
    >
      <View style={[styles.toast, styles.confirmation]}>
        <Icon name={icon} color={iconColor} />
        <AppText variant="label" style={styles.text}>
          {message}
        </AppText>
      </View>
    </Animated.View>
  );
}

function Banner({ icon, iconColor = 'primaryTint', title, message, onPress }: Toast): ReactElement {
  const top = useSafeAreaInsets().top + spacing.xs;

  function handlePress(): void {
    hideToast();
    onPress?.();
  }

  return (
    <Animated.View
      role="status"
      entering={FadeInUp.duration(ENTRANCE_DURATION_MS)}
      style={[styles.host, styles.toast, { top }]}
    >
      <Touchable onPress={handlePress} pressedScale={0.98} style={styles.bannerContent}>
        <Icon name={icon} size={22} color={iconColor} />
        <View style={styles.text}>
          {title !== undefined && (
            <AppText variant="label" weight="bold" numberOfLines={1}>
              {title}
            </AppText>
          )}
          <AppText variant="label" weight="medium" numberOfLines={4}>
            {message}
          </AppText>
        </View>
      </Touchable>
      <IconButton icon="close" label="Hide banner" variant="plain" color="secondaryText" onPress={hideToast} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${applyOpacity(colors.black, 0.5)}`,
  },
  confirmation: {
    alignSelf: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    padding: spacing.md,
    paddingRight: spacing.lg,
  },
  bannerContent: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flexShrink: 1, gap: 2 },
});

import {
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { applyOpacity, colors, spacing, springs } from '../config/theme.ts';
import { useBottomPadding } from '../hooks/useBottomPadding.ts';
import { useHardwareBack } from '../hooks/useHardwareBack.ts';
import { SheetBackground, SheetHandle } from './SheetChrome.tsx';

interface SheetProps {
  /** Names the dialog for screen readers. */
  label: string;
  /** Called when the user dismisses the sheet; the caller then unmounts it. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal bottom sheet that is open while mounted, as tall as its content, and clear of the keyboard.
 * `children` render in a portal outside the screen, where `useRoute` is unavailable.
 */
export function Sheet({ label, onClose, children }: SheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const { top } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const paddingBottom = Math.max(useBottomPadding(), keyboardHeight + spacing.lg);
  useHardwareBack(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  // The library also reports a dismissal after an unmount, when the caller may already show another sheet.
  function handleDismiss(): void {
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={top + spacing.sm}
      animationConfigs={springs.sheet}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop({ animatedIndex }: BottomSheetBackdropProps): ReactElement {
  const sheet = useBottomSheet();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable role="button" aria-label="Dismiss" onPress={() => sheet.close()} style={styles.backdrop} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  backdrop: { flex: 1, backgroundColor: applyOpacity(colors.black, 0.65) },
});

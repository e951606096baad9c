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
import { useModalRegistration } from '../hooks/useModalRegistration.ts';
import { useModalStore } from '../stores/modalStore.ts';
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
  const modalId = useModalRegistration(onClose);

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
      <SheetContent modalId={modalId} label={label} onClose={onClose}>
        {children}
      </SheetContent>
    </BottomSheetModal>
  );
}

function SheetContent({ modalId, label, onClose, children }: SheetProps & { modalId: string }): ReactElement {
  const keyboardHeight = useKeyboardState((state) => state.height);
  const paddingBottom = Math.max(useBottomPadding(), keyboardHeight + spacing.lg);
  // The portal outlives `Sheet` for the closing animation, during which a second tap must not repeat an action.
  const isOpen = useModalStore(({ modals }) => modals.some(({ id }) => id === modalId));

  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={[styles.content, { paddingBottom }, !isOpen && styles.closing]}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

function SheetBackdrop({ animatedIndex }: BottomSheetBackdropProps): ReactElement {
  const sheet = useBottomSheet();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  // With the keyboard open, closing the sheet would discard typed text.
  function handlePress(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else sheet.close();
  }

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable role="button" aria-label="Dismiss" onPress={handlePress} style={styles.backdrop} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  closing: { pointerEvents: 'none' },
  backdrop: { flex: 1, backgroundColor: applyOpacity(colors.black, 0.65) },
});

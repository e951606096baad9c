import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { spacing } from '../config/theme.ts';
import { useBottomPadding } from '../hooks/useBottomPadding.ts';

/**
 * Keeps its last child, a `BottomBar` or a `Composer`, above the keyboard. It must be a direct child of `Screen`, so
 * that its layout position is its position in the window. The library's `automaticOffset` would measure that position
 * once, during the screen's entrance, which scales the screen on Android 10 to 13.
 */
export function KeyboardAvoidingBody({ children }: { children: ReactNode }): ReactElement {
  // The keyboard covers the home indicator, so it may also cover the bar's padding for it.
  const keyboardOffset = spacing.md - useBottomPadding();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={keyboardOffset} style={styles.body}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});

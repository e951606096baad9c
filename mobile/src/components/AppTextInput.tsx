import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fonts, MAX_FONT_SCALE } from '../config/theme.ts';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input in the app's type and colours, without a frame. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  return (
    <TextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, padding: 0, color: colors.text, fontFamily: fonts.regular, fontSize: 16 },
});

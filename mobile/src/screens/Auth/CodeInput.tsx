import { SIGN_IN_CODE_LENGTH } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { AppTextInput } from '../../components/AppTextInput.tsx';
import { applyOpacity, colors, radii, spacing } from '../../config/theme.ts';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** Digits that are typed or pasted after a complete code start a new code. */
function getNextCode(currentCode: string, text: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const isReplacement = digits.length > SIGN_IN_CODE_LENGTH && digits.startsWith(currentCode);
  return (isReplacement ? digits.slice(currentCode.length) : digits).slice(0, SIGN_IN_CODE_LENGTH);
}

/** Six cells under one invisible input, so that pasting and autofill work. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactElement {
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === SIGN_IN_CODE_LENGTH / 2 && styles.groupStart,
              index === code.length && styles.activeCell,
              isInvalid && styles.invalidCell,
            ]}
          >
            <AppText variant="display" style={styles.digit}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <AppTextInput
        aria-label="Six-digit code"
        value={code}
        onChangeText={(text) => onChange(getNextCode(code, text))}
        inputMode="numeric"
        // On Android, `one-time-code` means a code sent by SMS.
        autoComplete={Platform.OS === 'android' ? 'email-otp' : 'one-time-code'}
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.smallButton,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  groupStart: { marginLeft: spacing.sm },
  activeCell: { borderColor: colors.primary },
  invalidCell: { borderColor: colors.danger, backgroundColor: applyOpacity(colors.danger, 0.08) },
  digit: { fontSize: 28, letterSpacing: 0 },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { ...StyleSheet.absoluteFill, color: 'transparent', opacity: 0.02 },
});

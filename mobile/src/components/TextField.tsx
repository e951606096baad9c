import { getTextLength } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme.ts';
import { AppText } from './AppText.tsx';
import { AppTextInput, type AppTextInputProps } from './AppTextInput.tsx';
import { FieldError } from './FieldError.tsx';
import { Icon, type IconName } from './Icon.tsx';

export interface TextFieldProps extends Omit<AppTextInputProps, 'style' | 'maxLength' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  isLabelHidden?: boolean;
  isOptional?: boolean;
  icon?: IconName;
  /** Shown as a counter. Longer text is kept, so that a paste loses nothing, and fails validation. */
  lengthLimit?: number;
  error?: string;
}

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  icon,
  lengthLimit,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const textLength = getTextLength(inputProps.value);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <AppText variant="label" style={styles.label}>
            {label}
            {isOptional && (
              <AppText variant="label" weight="regular" color="secondaryText">
                {' '}
                Optional
              </AppText>
            )}
          </AppText>
          {lengthLimit !== undefined && textLength > 0 && (
            <AppText variant="caption" color={textLength > lengthLimit ? 'danger' : 'secondaryText'}>
              {textLength} of {lengthLimit}
            </AppText>
          )}
        </View>
      )}
      <View style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        {icon && <Icon name={icon} color="secondaryText" />}
        <AppTextInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={inputProps.multiline ? styles.multilineInput : styles.input}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: { minHeight: sizes.field - 2 },
  multilineInput: {
    minHeight: 96,
    maxHeight: 200,
    paddingTop: 14,
    paddingBottom: 14,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
});

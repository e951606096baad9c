import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme.ts';
import { AppTextInput } from './AppTextInput.tsx';
import { Icon } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  isBusy?: boolean;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  value,
  onChangeText,
  onFocus,
  isBusy,
  autoFocus,
  style,
}: SearchFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(): void {
    setIsFocused(true);
    onFocus?.();
  }

  return (
    <View style={[styles.frame, style, isFocused && styles.focused]}>
      {isBusy ? (
        <ActivityIndicator aria-label="Searching" color={colors.secondaryText} />
      ) : (
        <Icon name="search-outline" color="secondaryText" />
      )}
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <Touchable aria-label="Clear search" onPress={() => onChangeText('')} style={styles.clearButton}>
          <Icon name="close-circle" color="secondaryText" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  input: { minHeight: sizes.touchTarget },
  clearButton: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});

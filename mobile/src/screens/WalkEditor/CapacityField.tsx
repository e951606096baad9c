import { getCapacityRestriction, MAX_CAPACITY, MIN_CAPACITY } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { AppTextInput } from '../../components/AppTextInput.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { colors, fonts, radii, sizes, spacing } from '../../config/theme.ts';
import { FieldHint, FormField, getFrameStyle } from './FormField.tsx';

interface CapacityFieldProps {
  /** 0 while the input is empty. */
  capacity: number;
  confirmedCount: number;
  error: string | undefined;
  isLocked: boolean;
  onChange: (capacity: number) => void;
}

export function CapacityField({
  capacity,
  confirmedCount,
  error,
  isLocked,
  onChange,
}: CapacityFieldProps): ReactElement {
  const decrementRestriction =
    capacity > MIN_CAPACITY && !isLocked ? getCapacityRestriction(capacity - 1, confirmedCount) : null;
  return (
    <FormField
      label="Capacity"
      error={error}
      hint={decrementRestriction && <FieldHint icon="people">{decrementRestriction.message}</FieldHint>}
    >
      <View style={[styles.row, getFrameStyle(error !== undefined)]}>
        <View style={styles.text}>
          <AppText variant="strong">Spots</AppText>
          <AppText variant="caption" color="secondaryText">
            Including you
          </AppText>
        </View>
        <IconButton
          icon="remove"
          label="One spot fewer"
          isDisabled={isLocked || capacity <= MIN_CAPACITY || decrementRestriction !== null}
          onPress={() => onChange(Math.min(capacity - 1, MAX_CAPACITY))}
          style={styles.stepButton}
        />
        <AppTextInput
          aria-label="Spots, including you"
          inputMode="numeric"
          enterKeyHint="done"
          maxLength={String(MAX_CAPACITY).length}
          maxFontSizeMultiplier={1.1}
          selectTextOnFocus
          readOnly={isLocked}
          value={capacity === 0 ? '' : String(capacity)}
          onChangeText={(text) => onChange(Number(text.replace(/\D/g, '')))}
          style={styles.input}
        />
        <IconButton
          icon="add"
          label="One spot more"
          isDisabled={isLocked || capacity >= MAX_CAPACITY}
          onPress={() => onChange(Math.max(capacity + 1, MIN_CAPACITY))}
          style={styles.stepButton}
        />
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: 10, paddingLeft: spacing.lg },
  text: { flex: 1 },
  stepButton: { borderRadius: radii.smallButton, borderWidth: 0, backgroundColor: colors.surfaceRaised },
  input: {
    minWidth: 56,
    maxWidth: 56,
    height: sizes.touchTarget,
    fontFamily: fonts.extrabold,
    fontSize: 24,
    textAlign: 'center',
  },
});

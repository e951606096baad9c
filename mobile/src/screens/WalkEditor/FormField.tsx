import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { FieldError } from '../../components/FieldError.tsx';
import { Icon, type IconName } from '../../components/Icon.tsx';
import { colors, radii, spacing, type ColorName } from '../../config/theme.ts';

interface FormFieldProps {
  label: string;
  /** Shown at the end of the label's row. */
  accessory?: ReactNode;
  error: string | undefined;
  /** Shown below the control while there is no error. */
  hint?: ReactNode;
  children: ReactNode;
}

/** The label, error and hint around a control that is not a text field. */
export function FormField({ label, accessory, error, hint, children }: FormFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label">{label}</AppText>
        {accessory}
      </View>
      {children}
      {error === undefined ? hint : <FieldError message={error} />}
    </View>
  );
}

interface FieldHintProps {
  icon: IconName;
  iconColor?: ColorName;
  children: ReactNode;
}

export function FieldHint({ icon, iconColor = 'secondaryText', children }: FieldHintProps): ReactElement {
  return (
    <View style={styles.hint}>
      <Icon name={icon} size={16} color={iconColor} />
      <AppText variant="caption" color="secondaryText" style={styles.hintText}>
        {children}
      </AppText>
    </View>
  );
}

/** The frame of a control, which matches that of a text field. */
export function getFrameStyle(isInvalid: boolean): ViewStyle {
  return {
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: isInvalid ? colors.danger : colors.border,
    backgroundColor: colors.surface,
  };
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  hint: { flexDirection: 'row', gap: 6, marginTop: 2 },
  hintText: { flex: 1 },
});

import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from './AppText.tsx';
import { Icon } from './Icon.tsx';

export function FieldError({ message, hint }: { message: string | undefined; hint?: string }): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View role="alert" accessible style={styles.row}>
      <Icon name="alert-circle" size={18} color="danger" />
      <View style={styles.text}>
        <AppText variant="label" color="danger">
          {message}
        </AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  text: { flex: 1, gap: 2 },
});

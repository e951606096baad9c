import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { spacing, type ColorName } from '../../config/theme.ts';

interface BarSummaryProps {
  title: string;
  detail: string;
  detailColor?: ColorName;
}

export function BarSummary({ title, detail, detailColor = 'secondaryText' }: BarSummaryProps): ReactElement {
  return (
    <View accessible style={styles.summary}>
      <AppText variant="strong" weight="bold" maxFontSizeMultiplier={1.2}>
        {title}
      </AppText>
      <AppText variant="caption" color={detailColor} maxFontSizeMultiplier={1.2}>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { maxWidth: '45%', marginRight: spacing.xs },
});

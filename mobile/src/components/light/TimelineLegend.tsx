import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, typography } from '../../config/theme.ts';
import { AppText } from '../AppText.tsx';
import { layOutLabels, type TimelineLabel } from './timelineLabels.ts';

export const MAX_LABEL_FONT_SCALE = 1.15;

const TEXT_PROPS = {
  variant: 'badge',
  isCentered: true,
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE,
} as const;

export function TimelineLegend({ labels }: { labels: TimelineLabel[] }): ReactElement {
  const [timelineWidth, setTimelineWidth] = useState<number | null>(null);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);
  const visibleLabels = timelineWidth === null ? [] : layOutLabels(labels, timelineWidth, fontScale);

  return (
    <View
      onLayout={(event) => setTimelineWidth(event.nativeEvent.layout.width)}
      style={[styles.legend, { height: 2 * typography.badge.lineHeight * fontScale }]}
    >
      {visibleLabels.map(({ left, width, label, detail, color }) => (
        <View key={left} style={[styles.label, { left, width }]}>
          <AppText {...TEXT_PROPS} weight="semibold" color={color}>
            {label}
          </AppText>
          <AppText {...TEXT_PROPS} weight="regular" color="secondaryText">
            {detail}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { marginTop: spacing.xs },
  label: { position: 'absolute' },
});

import type { Walk } from '@sidelight/contracts';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { colors, radii, spacing } from '../../config/theme.ts';
import { AppText } from '../AppText.tsx';
import { Icon } from '../Icon.tsx';
import {
  getGradientStops,
  getSunPosition,
  getTimelineLabels,
  getTimelinePosition,
  type TimelineLabel,
} from './timelineLayout.ts';

const SUN_SIZE = 22;
const TYPICAL_LABEL_WIDTH_PERCENT = 20;
const MAX_LABEL_FONT_SCALE = 1.15;

/** The light from shortly before a walk to shortly after it, for use on a card. */
export function LightTimeline({ walk }: { walk: Pick<Walk, 'light' | 'startAt' | 'endAt'> }): ReactElement | null {
  const { light, startAt, endAt } = walk;
  if (!light || !startAt || !endAt) return null;

  const [firstStop, secondStop, ...otherStops] = getGradientStops(light);
  const sunPosition = getSunPosition(light);
  const labels = getTimelineLabels(light);
  const description = labels.map(({ label, detail }) => (detail ? `${label} ${detail}` : label)).join(', ');
  const startPosition = getTimelinePosition(light, startAt);
  const endPosition = getTimelinePosition(light, endAt);

  return (
    <View accessible role="img" aria-label={`Light around this walk: ${description}`}>
      <View
        style={[
          styles.bracket,
          { marginLeft: toPercentage(startPosition), width: toPercentage(endPosition - startPosition) },
        ]}
      >
        <View style={[styles.bracketArm, styles.leftArm]} />
        <AppText variant="badge" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          This walk
        </AppText>
        <View style={[styles.bracketArm, styles.rightArm]} />
      </View>
      <View style={styles.track}>
        <LinearGradient
          colors={[firstStop.color, secondStop.color, ...otherStops.map((stop) => stop.color)]}
          locations={[firstStop.position, secondStop.position, ...otherStops.map((stop) => stop.position)]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.sky}
        />
        {sunPosition !== null && (
          <View style={[styles.sun, { left: toPercentage(sunPosition) }]}>
            <Icon name="sunny" size={17} color="sunset" />
          </View>
        )}
      </View>
      <TimelineLegend labels={labels} />
    </View>
  );
}

/** The free width is shared by the time between labels, so they follow the bar and never overlap. */
function TimelineLegend({ labels }: { labels: TimelineLabel[] }): ReactElement {
  return (
    <View style={styles.legend}>
      {labels.map(({ position, label, detail, color }, index) => (
        <View
          key={index}
          style={[styles.legendCell, { flexGrow: getGapWeight(position, labels[index + 1]?.position) }]}
        >
          <View style={styles.legendText}>
            <AppText
              variant="badge"
              weight="semibold"
              color={color}
              isCentered
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {label}
            </AppText>
            {detail !== null && (
              <AppText
                variant="badge"
                weight="regular"
                color="secondaryText"
                isCentered
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {detail}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

/** The percentage of the bar up to `nextPosition` that the label at `position` leaves free. */
function getGapWeight(position: number, nextPosition: number = 1): number {
  return Math.max(0, (nextPosition - position) * 100 - TYPICAL_LABEL_WIDTH_PERCENT);
}

function toPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

const styles = StyleSheet.create({
  bracket: { flexDirection: 'row', gap: 6 },
  bracketArm: { flex: 1, height: 13, marginTop: spacing.sm, borderTopWidth: 1, borderColor: colors.text },
  leftArm: { borderLeftWidth: 1, borderTopLeftRadius: 7 },
  rightArm: { borderRightWidth: 1, borderTopRightRadius: 7 },
  track: { height: SUN_SIZE, justifyContent: 'center', marginTop: -2 },
  sky: { height: 10, borderRadius: radii.round },
  sun: {
    position: 'absolute',
    width: SUN_SIZE,
    height: SUN_SIZE,
    marginLeft: -SUN_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  legend: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  legendCell: { flexShrink: 1, flexDirection: 'row' },
  legendText: { flexShrink: 1 },
});

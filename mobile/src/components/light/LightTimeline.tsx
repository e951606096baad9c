import type { Walk } from '@sidelight/contracts';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { colors, radii, spacing } from '../../config/theme.ts';
import { AppText } from '../AppText.tsx';
import { Icon } from '../Icon.tsx';
import { getTimelineLabels } from './timelineLabels.ts';
import { getGradientStops, getSunPosition, getTimelinePosition } from './timelineLayout.ts';
import { MAX_LABEL_FONT_SCALE, TimelineLegend } from './TimelineLegend.tsx';

const SUN_SIZE = 22;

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
});

import { getWaypointDistanceM, type Route } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../config/theme.ts';
import { getNextTarget } from './guidance.ts';

const DOT_SIZE = 14;

/** A bar with a dot for each stop: cyan when passed, white for the next one. */
export function RouteProgressBar({ route, progressM }: { route: Route; progressM: number }): ReactElement {
  const nextDistanceM = getNextTarget(route, progressM).distanceM;
  const getPercent = (distanceM: number): number => Math.min(100, (100 * distanceM) / Math.max(1, route.distanceM));

  function getDotColor(distanceM: number): string {
    if (distanceM === nextDistanceM) return colors.text;
    return distanceM < nextDistanceM ? colors.primaryTint : colors.secondaryText;
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Progress along the route"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(getPercent(progressM))}
      style={styles.bar}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${getPercent(progressM)}%` }]} />
      </View>
      {route.stops.map(({ waypointIndex }) => {
        const distanceM = getWaypointDistanceM(route, waypointIndex);
        return (
          <View
            key={waypointIndex}
            style={[styles.dot, { left: `${getPercent(distanceM)}%`, backgroundColor: getDotColor(distanceM) }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: DOT_SIZE, justifyContent: 'center', marginRight: 5 },
  track: { height: 6, borderRadius: radii.round, backgroundColor: colors.track },
  fill: { height: 6, minWidth: 6, borderRadius: radii.round, backgroundColor: colors.primary },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
  },
});

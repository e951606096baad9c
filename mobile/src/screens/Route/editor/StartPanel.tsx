import type { MeetingPoint } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.tsx';
import { MeetingPin } from '../../../components/map/MeetingPin.tsx';
import { colors, radii, sizes, spacing } from '../../../config/theme.ts';

/** Shown while no waypoint is selected. It is as tall as `WaypointPanel`, so that selecting one does not move the map. */
export function StartPanel({
  meetingPoint,
  hasRoute,
}: {
  meetingPoint: MeetingPoint;
  hasRoute: boolean;
}): ReactElement {
  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {hasRoute ? 'Tap the map to go on' : 'Tap the map to draw'}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {hasRoute ? 'Or tap a point to name, move or delete it.' : 'The line follows paths where we have them.'}
        </AppText>
      </View>
      <View accessible style={styles.start}>
        <MeetingPin width={24} />
        <AppText color="secondaryText" numberOfLines={1} style={styles.startText}>
          Starts at <AppText weight="semibold">{meetingPoint.name || meetingPoint.address}</AppText>
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'center', minHeight: sizes.touchTarget },
  start: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  startText: { flex: 1 },
});

import { getDistanceM, getFirstName, type Point, type Walk } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Divider } from '../../components/Divider.tsx';
import { MeetingPin } from '../../components/map/MeetingPin.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { spacing } from '../../config/theme.ts';
import { getDevice } from '../../device/device.ts';
import { useDevicePosition } from '../../hooks/useDevicePosition.ts';
import { showErrorToast } from '../../stores/toastStore.ts';
import { formatDistance } from '../../utils/numberFormat.ts';

const ARRIVAL_RADIUS_M = 30;

function formatDistanceAway(distanceM: number): string {
  return distanceM < ARRIVAL_RADIUS_M ? 'You’re here' : `${formatDistance(distanceM)} away`;
}

function openDirections({ lat, lng }: Point): void {
  getDevice().system.openDirections({ lat, lng }).catch(showErrorToast);
}

export function MeetingPointSection({ walk }: { walk: Walk }): ReactElement | null {
  const { position } = useDevicePosition();
  const { meetingPoint, host } = walk;
  if (!meetingPoint) return null;

  const { name, address, note } = meetingPoint;
  return (
    <View style={styles.column}>
      <SectionHeader
        title="Meeting point"
        detail={position ? formatDistanceAway(getDistanceM(position, meetingPoint)) : undefined}
      />
      <Card style={styles.column}>
        <View style={styles.location}>
          <MeetingPin width={34} />
          <View style={styles.locationText}>
            <AppText variant="strong" selectable>
              {name || address}
            </AppText>
            {name !== '' && (
              <AppText variant="caption" color="secondaryText" selectable>
                {address}
              </AppText>
            )}
          </View>
        </View>
        {note !== '' && (
          <>
            <Divider />
            <View style={styles.note}>
              <AppText variant="caption" color="secondaryText">
                {host.isDeleted ? 'The host' : getFirstName(host.displayName)}’s note
              </AppText>
              <AppText>{note}</AppText>
            </View>
          </>
        )}
        <Button
          label="Directions"
          icon="navigate"
          variant="secondary"
          size="small"
          onPress={() => openDirections(meetingPoint)}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  location: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingLeft: spacing.xs },
  locationText: { flex: 1 },
  note: { gap: 2 },
});

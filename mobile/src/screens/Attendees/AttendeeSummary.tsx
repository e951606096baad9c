import { getRemainingCapacity, type Attendee, type WalkPhase } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { LiveBadge } from '../../components/Badge.tsx';
import { Card } from '../../components/Card.tsx';
import { Meter } from '../../components/Meter.tsx';
import { Notice } from '../../components/Notice.tsx';
import { formatRemainingCapacity, SPOT_STATUSES } from '../../components/walk/spotStatus.ts';
import { spacing } from '../../config/theme.ts';

interface CapacitySummaryProps {
  capacity: number;
  confirmedCount: number;
  phase: WalkPhase;
}

export function CapacitySummary({ capacity, confirmedCount, phase }: CapacitySummaryProps): ReactElement {
  if (phase === 'ended' || phase === 'cancelled') {
    const { icon, color } = SPOT_STATUSES[phase];
    const title = phase === 'ended' ? 'This walk has ended' : 'This walk was cancelled';
    return (
      <Notice icon={icon} color={color} title={title} message="The list can’t be changed." style={styles.notice} />
    );
  }

  const remainingCapacity = getRemainingCapacity({ capacity, confirmedCount });
  return (
    <View style={styles.capacity}>
      <View style={styles.line}>
        <AppText variant="strong" weight="bold">
          {confirmedCount} of {capacity} going
        </AppText>
        <AppText variant="caption" color={remainingCapacity === 0 ? 'warning' : 'secondaryText'}>
          {formatRemainingCapacity(remainingCapacity)}
        </AppText>
      </View>
      <Meter value={confirmedCount} total={capacity} color={remainingCapacity === 0 ? 'warning' : 'primary'} />
    </View>
  );
}

function formatCheckInHint(absentCount: number, isLive: boolean): string {
  if (!isLive) return 'Check-in closed when the walk ended.';
  return absentCount === 0
    ? 'Everyone’s here. Enjoy the walk.'
    : `${absentCount} to go. Check people in as they arrive.`;
}

export function CheckInSummary({ attendees, isLive }: { attendees: Attendee[]; isLive: boolean }): ReactElement {
  const checkedInCount = attendees.filter((attendee) => attendee.checkedIn).length;
  return (
    <>
      <Card style={styles.checkIn}>
        <View style={styles.line}>
          <AppText variant="title" style={styles.count}>
            {checkedInCount} of {attendees.length}{' '}
            <AppText variant="title" weight="bold" style={styles.countLabel}>
              checked&nbsp;in
            </AppText>
          </AppText>
          {isLive && <LiveBadge />}
        </View>
        <Meter value={checkedInCount} total={attendees.length} />
        <AppText variant="caption" color="secondaryText">
          {formatCheckInHint(attendees.length - checkedInCount, isLive)}
        </AppText>
      </Card>
      <View style={styles.line}>
        <AppText variant="overline" color="secondaryText">
          Walkers
        </AppText>
        {isLive && (
          <AppText variant="overline" color="secondaryText">
            Check-in
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
  capacity: { gap: spacing.sm, marginTop: spacing.xs, marginBottom: spacing.gutter },
  checkIn: { gap: 10, marginTop: 2, marginBottom: spacing.gutter },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  count: { flexShrink: 1 },
  countLabel: { fontSize: 18, letterSpacing: -0.3 },
});

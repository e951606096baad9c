import { getRemainingCapacity, getWalkPhase, type Walk } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Meter } from '../../components/Meter.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { spacing } from '../../config/theme.ts';

interface AttendanceSectionProps {
  walk: Walk;
  now: Date;
  onInvite?: () => void;
}

export function AttendanceSection({ walk, now, onInvite }: AttendanceSectionProps): ReactElement {
  const phase = getWalkPhase(walk, now);
  const isOver = phase === 'ended' || phase === 'cancelled';
  const remainingCapacity = getRemainingCapacity(walk);

  return (
    <View style={styles.section}>
      <SectionHeader title={isOver ? 'The group' : 'Who’s going'} detail={`Room for ${walk.capacity}`} />
      <Card style={styles.section}>
        <View style={styles.counts}>
          <Count value={walk.confirmedCount} label={isOver ? 'had a spot' : 'going'} />
          {!isOver && <Count value={remainingCapacity} label={remainingCapacity === 1 ? 'spot left' : 'spots left'} />}
          <Count value={walk.waitlistCount} label="on waitlist" />
        </View>
        <Meter
          value={walk.confirmedCount}
          total={walk.capacity}
          color={isOver || remainingCapacity === 0 ? 'secondaryText' : 'primary'}
        />
        {onInvite && (
          <Button
            label="Invite connections"
            icon="person-add"
            variant="secondary"
            size="small"
            onPress={onInvite}
            style={styles.inviteButton}
          />
        )}
      </Card>
    </View>
  );
}

function Count({ value, label }: { value: number; label: string }): ReactElement {
  return (
    <AppText variant="heading" weight="extrabold" style={styles.value}>
      {value}{' '}
      <AppText variant="caption" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  counts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.xs },
  value: { fontSize: 20 },
  // Nested text must repeat the line height of its parent, which it would otherwise override on a phone.
  label: { lineHeight: 24, letterSpacing: 0 },
  inviteButton: { marginTop: spacing.xs },
});

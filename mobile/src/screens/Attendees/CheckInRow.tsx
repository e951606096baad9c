import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCheckIn } from '../../api/participations.ts';
import { Divider } from '../../components/Divider.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { MenuSheet } from '../../components/MenuSheet.tsx';
import { Toggle } from '../../components/Toggle.tsx';
import { spacing } from '../../config/theme.ts';
import { formatTime } from '../../utils/timeFormat.ts';
import { AttendeeDetail, AttendeeIdentity, NAME_INSET } from './AttendeeIdentity.tsx';
import type { AttendeeProps } from './attendeeList.ts';
import { useHostDecision } from './useHostDecision.tsx';

/** A confirmed person during the walk, and read-only after it. */
export function CheckInRow({ walk, attendee, isLive }: AttendeeProps & { isLive: boolean }): ReactElement {
  const checkIn = useCheckIn(attendee);
  const { checkedInAt } = attendee;
  const checkInTime = checkedInAt === null ? null : formatTime(checkedInAt, walk.startUtcOffsetMinutes ?? undefined);

  return (
    <>
      <View style={styles.row}>
        <AttendeeIdentity walk={walk} attendee={attendee}>
          {checkInTime === null ? (
            <AttendeeDetail text={isLive ? 'Not here yet' : 'Not checked in'} />
          ) : (
            <AttendeeDetail
              icon="checkmark-circle"
              iconColor="success"
              text={`${isLive ? 'Here since' : 'Checked in at'} ${checkInTime}`}
            />
          )}
        </AttendeeIdentity>
        {isLive && <DecisionMenu walk={walk} attendee={attendee} />}
        {isLive && (
          <Toggle
            label={`Check in ${attendee.user.displayName}`}
            isOn={checkIn.isPending ? checkIn.variables : attendee.checkedIn}
            onChange={(isOn) => checkIn.mutate(isOn)}
          />
        )}
      </View>
      <Divider leftInset={NAME_INSET} />
    </>
  );
}

function DecisionMenu({ walk, attendee }: AttendeeProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const { options, pendingDecision, startDecision, sheet } = useHostDecision({ walk, attendee });
  if (options.length === 0) return null;

  const items = options.map(({ decision, label, icon }) => ({
    label,
    icon,
    isDestructive: decision === 'declined',
    onPress: () => startDecision(decision),
  }));
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Actions for ${attendee.user.displayName}`}
        variant="plain"
        color="secondaryText"
        isBusy={pendingDecision !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={attendee.user.displayName} items={items} onClose={() => setIsOpen(false)} />}
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
});

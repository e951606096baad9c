import { getFirstName } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Avatar } from '../../components/Avatar.tsx';
import { Button } from '../../components/Button.tsx';
import { Icon } from '../../components/Icon.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { colors, spacing } from '../../config/theme.ts';
import { formatOrdinal } from '../../utils/numberFormat.ts';
import type { AttendeeProps } from './attendeeList.ts';

const AVATAR_SIZE = 36;
const AVATARS_PER_ROW = 6;

interface WalkFullSheetProps extends AttendeeProps {
  isBusy: boolean;
  onWaitlist: () => void;
  onClose: () => void;
}

export function WalkFullSheet({ walk, attendee, isBusy, onWaitlist, onClose }: WalkFullSheetProps): ReactElement {
  const firstName = getFirstName(attendee.user.displayName);
  const isWaitlisted = attendee.state === 'waitlisted';
  const position = formatOrdinal(attendee.waitlistPosition ?? walk.waitlistCount + 1);
  const nextStep = isWaitlisted ? `${firstName} stays on the waitlist,` : `Waitlist ${firstName}`;

  return (
    <Sheet label="Your walk is full" onClose={onClose}>
      <View style={styles.members}>
        {walk.members.slice(0, 2 * AVATARS_PER_ROW).map((member) => (
          <Avatar key={member.id} user={member} size={AVATAR_SIZE} />
        ))}
      </View>
      <View style={styles.group}>
        <AppText role="heading" variant="title" isCentered>
          Your walk is full
        </AppText>
        <AppText color="secondaryText" isCentered>
          All {walk.capacity} spots are taken. {nextStep} and we’ll tell you if someone drops out.
        </AppText>
      </View>
      <ListRow
        leading={<Avatar user={attendee.user} />}
        title={attendee.user.displayName}
        subtitle={`${isWaitlisted ? 'Is' : 'Would be'} ${position} on the waitlist`}
        trailing={<Icon name="hourglass" color="warning" />}
        style={styles.attendee}
      />
      <View style={styles.group}>
        {!isWaitlisted && <Button label={`Waitlist ${firstName}`} isBusy={isBusy} onPress={onWaitlist} />}
        <Button
          label={isWaitlisted ? 'OK' : 'Not now'}
          variant={isWaitlisted ? 'secondary' : 'plain'}
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  members: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    width: AVATARS_PER_ROW * (AVATAR_SIZE + spacing.sm),
  },
  group: { gap: 6 },
  attendee: { padding: spacing.md, paddingVertical: spacing.md, borderRadius: 20, backgroundColor: colors.background },
});

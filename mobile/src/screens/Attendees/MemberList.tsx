import { formatCount } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Divider } from '../../components/Divider.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { spacing } from '../../config/theme.ts';
import { useBottomPadding } from '../../hooks/useBottomPadding.ts';
import { AttendeeIdentity, NAME_INSET } from './AttendeeIdentity.tsx';
import { filterAttendees, type AttendeeListProps } from './attendeeList.ts';

/** The confirmed people, as a member who is not the host sees them. */
export function MemberList({ walk, attendees, refreshControl }: AttendeeListProps): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <>
      <OfflineBanner />
      <FlatList
        data={filterAttendees(attendees, 'confirmed', walk.hostId)}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={
          <AppText role="heading" variant="overline" color="secondaryText">
            {formatCount(attendees.length, 'walker')}
          </AppText>
        }
        renderItem={({ item: attendee }) => (
          <>
            <View style={styles.row}>
              <AttendeeIdentity walk={walk} attendee={attendee} />
            </View>
            <Divider leftInset={NAME_INSET} />
          </>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  row: { flexDirection: 'row', paddingVertical: 10 },
});

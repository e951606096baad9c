import { getWalkPhase, isWalkActive, type Attendee, type ParticipationState } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { SegmentedControl } from '../../components/SegmentedControl.tsx';
import { spacing } from '../../config/theme.ts';
import { useBottomPadding } from '../../hooks/useBottomPadding.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { AttendeeCard } from './AttendeeCard.tsx';
import { filterAttendees, type AttendeeListProps } from './attendeeList.ts';
import { CapacitySummary, CheckInSummary } from './AttendeeSummary.tsx';
import { CheckInRow } from './CheckInRow.tsx';
import { DeclinedGroupHeader } from './DeclinedGroupHeader.tsx';
import { EmptyAttendeeTab } from './EmptyAttendeeTab.tsx';

const TABS = [
  { value: 'requested', label: 'Requests' },
  { value: 'confirmed', label: 'Confirmed' },
  { value: 'waitlisted', label: 'Waitlist' },
] as const;
type Tab = (typeof TABS)[number]['value'];

export function HostAttendeeList({ walk, attendees, refreshControl }: AttendeeListProps): ReactElement {
  const now = useCurrentTime();
  const paddingBottom = useBottomPadding();
  const phase = getWalkPhase(walk, now);
  const [tab, setTab] = useState<Tab>(phase === 'upcoming' ? 'requested' : 'confirmed');
  const [isDeclinedExpanded, setIsDeclinedExpanded] = useState(false);

  const getAttendees = (state: ParticipationState): Attendee[] => filterAttendees(attendees, state, walk.hostId);
  const confirmedAttendees = getAttendees('confirmed');
  const declinedAttendees = getAttendees('declined');
  const isCheckInList = tab === 'confirmed' && (phase === 'live' || phase === 'ended');

  const sections: { key: ParticipationState; data: Attendee[] }[] = [{ key: tab, data: getAttendees(tab) }];
  if (tab === 'requested' && declinedAttendees.length > 0) {
    sections.push({ key: 'declined', data: isDeclinedExpanded ? declinedAttendees : [] });
  }

  return (
    <>
      <View style={styles.tabs}>
        <SegmentedControl<Tab>
          segments={TABS.map((segment) => ({ ...segment, count: getAttendees(segment.value).length }))}
          selectedValue={tab}
          onSelect={setTab}
        />
      </View>
      <OfflineBanner />
      <SectionList
        key={tab}
        sections={sections}
        stickySectionHeadersEnabled={false}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={
          isCheckInList ? (
            <CheckInSummary attendees={confirmedAttendees} isLive={phase === 'live'} />
          ) : (
            <CapacitySummary capacity={walk.capacity} confirmedCount={confirmedAttendees.length} phase={phase} />
          )
        }
        renderItem={({ item: attendee }) =>
          isCheckInList ? (
            <CheckInRow walk={walk} attendee={attendee} isLive={phase === 'live'} />
          ) : (
            <AttendeeCard walk={walk} attendee={attendee} canDecide={isWalkActive(walk, now)} />
          )
        }
        renderSectionHeader={({ section }) =>
          section.key === 'declined' ? (
            <DeclinedGroupHeader
              count={declinedAttendees.length}
              isExpanded={isDeclinedExpanded}
              onToggle={() => setIsDeclinedExpanded(!isDeclinedExpanded)}
            />
          ) : null
        }
        renderSectionFooter={({ section }) =>
          section.key === tab && section.data.length === 0 ? (
            <EmptyAttendeeTab walk={walk} isWaitlist={tab === 'waitlisted'} isUpcoming={phase === 'upcoming'} />
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  content: { paddingHorizontal: spacing.gutter },
});

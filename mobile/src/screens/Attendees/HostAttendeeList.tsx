import {
  getWalkPhase,
  isWalkActive,
  normalizeSearchText,
  type Attendee,
  type ParticipationState,
} from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { SearchField } from '../../components/SearchField.tsx';
import { SegmentedControl, type Segment } from '../../components/SegmentedControl.tsx';
import { spacing } from '../../config/theme.ts';
import { useBottomPadding } from '../../hooks/useBottomPadding.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import type { AttendeeTab } from '../../navigation/routes.ts';
import { AttendeeCard } from './AttendeeCard.tsx';
import { filterAttendees, type AttendeeListProps } from './attendeeList.ts';
import { CapacitySummary, CheckInSummary } from './AttendeeSummary.tsx';
import { CheckInRow } from './CheckInRow.tsx';
import { DeclinedGroupHeader } from './DeclinedGroupHeader.tsx';
import { EmptyAttendeeTab } from './EmptyAttendeeTab.tsx';

const MIN_SEARCHABLE_COUNT = 20;

const TABS: Segment<AttendeeTab>[] = [
  { value: 'requested', label: 'Requests' },
  { value: 'confirmed', label: 'Confirmed' },
  { value: 'waitlisted', label: 'Waitlist' },
];

interface HostAttendeeListProps extends AttendeeListProps {
  selectedTab: AttendeeTab | undefined;
  onSelectTab: (tab: AttendeeTab) => void;
}

export function HostAttendeeList({
  walk,
  attendees,
  refreshControl,
  selectedTab,
  onSelectTab,
}: HostAttendeeListProps): ReactElement {
  const now = useCurrentTime();
  const paddingBottom = useBottomPadding();
  const phase = getWalkPhase(walk, now);
  const [defaultTab] = useState<AttendeeTab>(phase === 'upcoming' ? 'requested' : 'confirmed');
  const tab = selectedTab ?? defaultTab;
  const [isDeclinedExpanded, setIsDeclinedExpanded] = useState(false);
  const [searchText, setSearchText] = useState('');
  const query = normalizeSearchText(searchText);

  const getAttendees = (state: ParticipationState): Attendee[] => filterAttendees(attendees, state, walk.hostId);
  const findAttendees = (state: ParticipationState): Attendee[] =>
    getAttendees(state).filter(({ user }) => normalizeSearchText(user.displayName).includes(query));
  const confirmedAttendees = getAttendees('confirmed');
  const declinedAttendees = findAttendees('declined');
  const isCheckInList = tab === 'confirmed' && (phase === 'live' || phase === 'ended');

  const sections: { key: ParticipationState; data: Attendee[] }[] = [{ key: tab, data: findAttendees(tab) }];
  if (tab === 'requested' && declinedAttendees.length > 0) {
    sections.push({ key: 'declined', data: isDeclinedExpanded ? declinedAttendees : [] });
  }

  const summary = isCheckInList ? (
    <CheckInSummary attendees={confirmedAttendees} isLive={phase === 'live'} />
  ) : (
    <CapacitySummary capacity={walk.capacity} confirmedCount={confirmedAttendees.length} phase={phase} />
  );
  const emptyState =
    query === '' ? (
      <EmptyAttendeeTab walk={walk} isWaitlist={tab === 'waitlisted'} isUpcoming={phase === 'upcoming'} />
    ) : (
      <Notice icon="search" color="secondaryText" title="Nobody here by that name" message="Check the other tabs." />
    );

  return (
    <>
      <View style={styles.tabs}>
        <SegmentedControl
          segments={TABS.map((segment) => ({ ...segment, count: findAttendees(segment.value).length }))}
          selectedValue={tab}
          onSelect={onSelectTab}
        />
        {(attendees.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
          <SearchField label="Search by name" value={searchText} onChangeText={setSearchText} />
        )}
      </View>
      <OfflineBanner />
      <SectionList
        key={tab}
        sections={sections}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        stickySectionHeadersEnabled={false}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={query === '' ? summary : null}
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
        renderSectionFooter={({ section }) => (section.key === tab && section.data.length === 0 ? emptyState : null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  content: { paddingHorizontal: spacing.gutter },
});

import { getWalkPhase, isSharingWindowOpen, isWalkMember, type PublishedWalk, type Walk } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { NewConnectionsCard } from '../../components/people/NewConnectionsCard.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import type { SpotStatus } from '../../components/walk/spotStatus.ts';
import { radii, spacing } from '../../config/theme.ts';
import { AlbumCard } from '../Album/AlbumCard.tsx';
import { ChatCard } from '../Chat/ChatCard.tsx';
import { LiveMapCard } from '../LiveMap/LiveMapCard.tsx';
import { MeetingPointSection } from '../Route/MeetingPointSection.tsx';
import { RouteSection } from '../Route/RouteSection.tsx';
import { AttendanceSection } from './AttendanceSection.tsx';
import { PeopleRow } from './PeopleRow.tsx';
import { ScheduleCard } from './ScheduleCard.tsx';
import { StatusNotice } from './StatusNotice.tsx';
import type { WalkActions } from './useWalkActions.ts';

interface WalkSectionsProps {
  walk: Walk;
  status: SpotStatus;
  now: Date;
  actions: WalkActions;
}

export function WalkSections({ walk, status, now, actions }: WalkSectionsProps): ReactElement {
  const isUpcoming = getWalkPhase(walk, now) === 'upcoming';
  const canInvite = isWalkMember(walk) && isUpcoming;
  // Until the Live Map opens, the time matters more than the members' cards.
  const isScheduleFirst = isUpcoming && !isSharingWindowOpen(walk, now);
  // On the way to the walk, a member needs the meeting point before the route.
  const isMeetingPointFirst = isWalkMember(walk) && isSharingWindowOpen(walk, now);

  return (
    <View style={styles.sections}>
      <View style={styles.group}>
        <OfflineBanner style={styles.offlineBanner} />
        <StatusNotice walk={walk} status={status} />
        <PeopleRow walk={walk} />
        {isScheduleFirst && <ScheduleCard walk={walk} now={now} />}
        {walk.status !== 'draft' && isWalkMember(walk) && <MemberCards walk={walk} />}
        {!isScheduleFirst && <ScheduleCard walk={walk} now={now} />}
      </View>
      {isMeetingPointFirst && <MeetingPointSection walk={walk} />}
      <RouteSection walk={walk} />
      {!isMeetingPointFirst && <MeetingPointSection walk={walk} />}
      {walk.description !== '' && (
        <View style={styles.description}>
          <SectionHeader title="About this walk" />
          <AppText color="bodyText" selectable>
            {walk.description}
          </AppText>
        </View>
      )}
      <AttendanceSection walk={walk} now={now} onInvite={canInvite ? () => actions.openScreen('Invite') : undefined} />
    </View>
  );
}

function MemberCards({ walk }: { walk: PublishedWalk }): ReactElement {
  return (
    <>
      <NewConnectionsCard walk={walk} />
      <LiveMapCard walk={walk} />
      <View style={styles.cardRow}>
        <ChatCard walk={walk} />
        <AlbumCard walk={walk} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 28, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  group: { gap: spacing.md },
  offlineBanner: { marginBottom: 0, paddingHorizontal: spacing.md, borderRadius: radii.smallButton },
  cardRow: { flexDirection: 'row', gap: spacing.md },
  description: { gap: spacing.sm },
});

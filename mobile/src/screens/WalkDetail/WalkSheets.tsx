import { getWalkPhase, isWalkActive, isWalkMember, type PublishedWalk } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet.tsx';
import { ReportSheet } from '../../components/people/ReportSheet.tsx';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { CancelWalkSheet } from '../Hosting/CancelWalkSheet.tsx';
import { addWalkToCalendar } from './addWalkToCalendar.ts';
import type { WalkActions } from './useWalkActions.ts';
import { getWithdrawalText, WithdrawSheet } from './WithdrawSheet.tsx';

interface WalkSheetsProps {
  walk: PublishedWalk;
  now: Date;
  actions: WalkActions;
}

function getMenuItems({ walk, now, actions }: WalkSheetsProps, isHost: boolean): MenuItem[] {
  const { openScreen, showSheet, hostAgain } = actions;
  const isUpcoming = getWalkPhase(walk, now) === 'upcoming';
  const isActive = isWalkActive(walk, now);
  const withdrawalLabel = getWithdrawalText(walk)?.confirmLabel;
  const items: MenuItem[] = [];

  if (isUpcoming) {
    items.push({ icon: 'calendar-outline', label: 'Add to calendar', onPress: () => addWalkToCalendar(walk) });
  }
  if (isUpcoming && isWalkMember(walk)) {
    items.push({ icon: 'person-add-outline', label: 'Invite', onPress: () => openScreen('Invite') });
  }
  if (isHost && walk.status === 'published') {
    items.push({ icon: 'create-outline', label: 'Edit walk', onPress: () => openScreen('WalkEditor') });
  }
  if (isHost) {
    items.push({ icon: 'people-outline', label: 'Attendee list', onPress: () => openScreen('Attendees') });
    items.push({ icon: 'repeat', label: 'Host again', description: 'A new draft with this route', onPress: hostAgain });
  } else {
    items.push({ icon: 'flag-outline', label: 'Report walk', onPress: () => showSheet('report') });
  }
  if (isActive && isHost) {
    items.push({ icon: 'close', label: 'Cancel walk', isDestructive: true, onPress: () => showSheet('cancel') });
  } else if (isActive && withdrawalLabel) {
    items.push({
      icon: 'exit-outline',
      label: withdrawalLabel,
      isDestructive: true,
      onPress: () => showSheet('withdraw'),
    });
  }
  return items;
}

export function WalkSheets(props: WalkSheetsProps): ReactElement | null {
  const { walk, actions } = props;
  const isHost = useCurrentUser().id === walk.hostId;
  const closeSheet = (): void => actions.showSheet(null);

  switch (actions.visibleSheet) {
    case 'menu':
      return <MenuSheet title={walk.title} items={getMenuItems(props, isHost)} onClose={closeSheet} />;
    case 'withdraw':
      return <WithdrawSheet walk={walk} onClose={closeSheet} />;
    case 'cancel':
      return <CancelWalkSheet walk={walk} onClose={closeSheet} />;
    case 'report':
      return <ReportSheet targetType="walk" targetId={walk.id} onClose={closeSheet} />;
    case null:
      return null;
  }
}

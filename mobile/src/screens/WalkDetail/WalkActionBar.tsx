import { getWalkPhase, isWalkMember, type Walk } from '@sidelight/contracts';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { BottomBar } from '../../components/BottomBar.tsx';
import { Button } from '../../components/Button.tsx';
import { Icon } from '../../components/Icon.tsx';
import { SPOT_STATUSES, type SpotStatus } from '../../components/walk/spotStatus.ts';
import { spacing } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { HostBar } from './HostBar.tsx';
import { RequestBar } from './RequestBar.tsx';
import { addWalkToCalendar } from './addWalkToCalendar.ts';
import type { WalkActions } from './useWalkActions.ts';

interface WalkActionBarProps {
  walk: Walk;
  status: SpotStatus;
  now: Date;
  actions: WalkActions;
}

export function WalkActionBar({ walk, status, now, actions }: WalkActionBarProps): ReactElement | null {
  const navigation = useAppNavigation();
  const isHost = useCurrentUser().id === walk.hostId;
  const { openScreen, showSheet, hostAgain, isCreatingDraft } = actions;

  if (walk.status === 'draft') {
    return <SpotBar status={status} label="Edit draft" variant="primary" onPress={() => openScreen('WalkEditor')} />;
  }
  if (status === 'hosting') return <HostBar walk={walk} now={now} actions={actions} />;
  if (isHost) {
    return (
      <SpotBar status={status} label="Host again" variant="primary" isBusy={isCreatingDraft} onPress={hostAgain} />
    );
  }

  switch (status) {
    case 'open':
    case 'full':
      return <RequestBar walk={walk} now={now} />;
    case 'requested':
      return <SpotBar status={status} label="Withdraw" onPress={() => showSheet('withdraw')} />;
    case 'waitlisted':
      return <SpotBar status={status} label="Leave waitlist" onPress={() => showSheet('withdraw')} />;
    case 'confirmed':
      // During the walk the cover shows the status, and the Live Map's card has the main action.
      if (getWalkPhase(walk, now) === 'live') return null;
      return <SpotBar status={status} label="Add to calendar" onPress={() => addWalkToCalendar(walk)} />;
  }

  if (status !== 'cancelled' && isWalkMember(walk)) {
    return <SpotBar status={status} label="Open album" variant="primary" onPress={() => openScreen('Album')} />;
  }
  return (
    <SpotBar status={status} label="Find a walk" onPress={() => navigation.popTo('Tabs', { screen: 'Discover' })} />
  );
}

/** The user's status beside one button. */
function SpotBar({ status, ...buttonProps }: { status: SpotStatus } & ComponentProps<typeof Button>): ReactElement {
  const { label, icon, color } = SPOT_STATUSES[status];
  return (
    <BottomBar>
      <View aria-live="polite" style={styles.status}>
        <Icon name={icon} color={color} />
        <AppText variant="strong" weight="bold" color={color} maxFontSizeMultiplier={1.2} style={styles.statusLabel}>
          {label}
        </AppText>
      </View>
      <Button variant="secondary" {...buttonProps} style={styles.button} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, minWidth: '40%', maxWidth: '55%' },
  statusLabel: { flexShrink: 1 },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});

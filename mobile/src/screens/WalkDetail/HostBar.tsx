import { formatCount, getWalkPhase, type PublishedWalk } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BottomBar } from '../../components/BottomBar.tsx';
import { Button } from '../../components/Button.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { colors, radii, sizes, spacing } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { getPendingReview } from '../Hosting/hostedWalkText.ts';
import { BarSummary } from './BarSummary.tsx';
import type { WalkActions } from './useWalkActions.ts';

interface HostBarProps {
  walk: PublishedWalk;
  now: Date;
  actions: WalkActions;
}

export function HostBar({ walk, now, actions: { openScreen } }: HostBarProps): ReactElement {
  const navigation = useAppNavigation();
  const isLive = getWalkPhase(walk, now) === 'live';
  const hasRequests = walk.requestCount > 0;

  function openAttendees(): void {
    const fallbackTab = walk.confirmedCount > 1 ? 'confirmed' : undefined;
    navigation.navigate('Attendees', { walkId: walk.id, tab: getPendingReview(walk, now)?.tab ?? fallbackTab });
  }

  return (
    <BottomBar>
      {isLive ? (
        <BarSummary title={`${walk.checkedInCount} of ${walk.confirmedCount}`} detail="checked in" />
      ) : (
        <BarSummary
          title={`${walk.confirmedCount} of ${walk.capacity}`}
          detail={hasRequests ? formatCount(walk.requestCount, 'request') : 'spots taken'}
          detailColor={hasRequests ? 'primaryTint' : 'secondaryText'}
        />
      )}
      <Button label={isLive ? 'Check in' : 'Attendees'} onPress={openAttendees} style={styles.button} />
      <IconButton
        icon="create-outline"
        label="Edit"
        onPress={() => openScreen('WalkEditor')}
        style={styles.editButton}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: spacing.sm },
  editButton: {
    width: sizes.field,
    height: sizes.field,
    borderWidth: 0,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
});

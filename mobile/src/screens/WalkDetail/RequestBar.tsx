import { getRemainingCapacity, type PublishedWalk } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRequestSpot } from '../../api/participations.ts';
import { BottomBar } from '../../components/BottomBar.tsx';
import { Button } from '../../components/Button.tsx';
import { formatRemainingCapacity } from '../../components/walk/spotStatus.ts';
import { spacing } from '../../config/theme.ts';
import { requestNotificationPermission } from '../../services/notification.service.ts';
import { playSuccessHaptic } from '../../utils/haptics.ts';
import { formatStartTime, formatWalkDay } from '../../utils/timeFormat.ts';
import { BarSummary } from './BarSummary.tsx';

function handleRequestSent(): void {
  playSuccessHaptic();
  void requestNotificationPermission();
}

export function RequestBar({ walk, now }: { walk: PublishedWalk; now: Date }): ReactElement {
  const spotRequest = useRequestSpot(walk.id, handleRequestSent);
  const remainingCapacity = getRemainingCapacity(walk);
  return (
    <BottomBar>
      {remainingCapacity > 0 && (
        <BarSummary
          title={formatRemainingCapacity(remainingCapacity)}
          detail={`${formatWalkDay(walk, now)}, ${formatStartTime(walk)}`}
        />
      )}
      <Button
        label={remainingCapacity > 0 ? 'Request spot' : 'Full — join waitlist'}
        isBusy={spotRequest.isPending}
        onPress={() => spotRequest.mutate()}
        style={styles.button}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: spacing.sm },
});

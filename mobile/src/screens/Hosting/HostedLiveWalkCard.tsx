import type { PublishedWalkSummary } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { Meter } from '../../components/Meter.tsx';
import { LiveWalkCard } from '../../components/walk/LiveWalkCard.tsx';
import { spacing } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { formatTimeWindow, formatWalkDay } from '../../utils/timeFormat.ts';

export function HostedLiveWalkCard({ walk, now }: { walk: PublishedWalkSummary; now: Date }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <LiveWalkCard
      walk={walk}
      subtitle={`${formatWalkDay(walk, now)} · ${formatTimeWindow(walk)}`}
      action={
        <Button
          label="Check in"
          variant="tinted"
          size="small"
          onPress={() => navigation.navigate('Attendees', { walkId: walk.id, tab: 'confirmed' })}
        />
      }
    >
      <View style={styles.checkIns}>
        <AppText variant="caption" weight="semibold">
          {walk.checkedInCount} of {walk.confirmedCount} checked in
        </AppText>
        <Meter value={walk.checkedInCount} total={walk.confirmedCount} />
      </View>
    </LiveWalkCard>
  );
}

const styles = StyleSheet.create({
  checkIns: { gap: spacing.sm, marginTop: spacing.md, marginBottom: 6 },
});

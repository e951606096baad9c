import type { PublishedWalkSummary } from '@sidelight/contracts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { WalkCover } from '../../components/walk/WalkCover.tsx';
import { radii, spacing } from '../../config/theme.ts';
import { getServerTime } from '../../utils/serverClock.ts';
import { formatStartTime, formatWalkDay } from '../../utils/timeFormat.ts';

interface UpcomingWalkRowProps {
  walk: PublishedWalkSummary;
  coverSize: number;
  trailing: ReactNode;
  /** Shown below the walk's start. */
  children: ReactNode;
}

export function UpcomingWalkRow({ walk, coverSize, trailing, children }: UpcomingWalkRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <WalkCover
        walk={walk}
        size="thumbnail"
        style={{ width: coverSize, height: coverSize, borderRadius: radii.field }}
      />
      <View style={styles.text}>
        <AppText variant="strong" weight="bold" numberOfLines={2}>
          {walk.title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {formatWalkDay(walk, getServerTime())} · {formatStartTime(walk)}
        </AppText>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

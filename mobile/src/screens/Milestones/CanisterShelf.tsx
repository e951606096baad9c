import type { Milestone, OwnMilestonePage, Page } from '@sidelight/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOwnMilestones, useUserMilestones } from '../../api/milestones.ts';
import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { Meter } from '../../components/Meter.tsx';
import { RetryNotice } from '../../components/RetryNotice.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { spacing } from '../../config/theme.ts';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus.ts';
import { formatProgress } from './milestoneText.ts';
import { ShelfGrid, ShelfGridSkeleton } from './ShelfGrid.tsx';

export function OwnCanisterShelf(): ReactElement {
  const query = useOwnMilestones();
  return <ShelfSection query={query} progress={query.data && <ShelfProgress page={query.data} />} />;
}

export function CanisterShelf({ userId }: { userId: string }): ReactElement {
  return <ShelfSection query={useUserMilestones(userId)} />;
}

interface ShelfSectionProps {
  query: UseQueryResult<Page<Milestone>>;
  progress?: ReactNode;
}

function ShelfSection({ query, progress }: ShelfSectionProps): ReactElement {
  useRefetchOnFocus(query.refetch);
  const milestones = query.data?.items;
  const earnedCount = milestones?.filter(({ isEarned }) => isEarned).length;

  return (
    <View style={styles.section}>
      <SectionHeader title="Canisters" detail={milestones && `${earnedCount} of ${milestones.length}`} />
      {!milestones && query.isError ? (
        <RetryNotice title="The canisters didn’t load" onRetry={query.refetch} />
      ) : (
        <Card isPadded={false} style={styles.card}>
          {progress}
          {milestones ? <ShelfGrid milestones={milestones} /> : <ShelfGridSkeleton />}
        </Card>
      )}
    </View>
  );
}

function ShelfProgress({ page }: { page: OwnMilestonePage }): ReactElement {
  const walkCount = page.checkedInWalkCount;
  const { shortName = '', threshold = null } = page.items.find(({ isEarned }) => !isEarned) ?? {};
  return (
    <View accessible style={styles.progress}>
      <View style={styles.progressText}>
        <AppText variant="label" style={styles.progressTitle}>
          {threshold === null ? 'Every walk milestone reached' : formatProgress(shortName, threshold, walkCount)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {threshold === null ? `${walkCount} walks` : `${walkCount} of ${threshold}`}
        </AppText>
      </View>
      <Meter value={walkCount} total={threshold ?? walkCount} color="highlight" />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  card: { gap: spacing.lg, paddingVertical: spacing.lg },
  progress: { gap: 10, paddingHorizontal: spacing.lg },
  progressText: { flexDirection: 'row', gap: spacing.md },
  progressTitle: { flex: 1 },
});

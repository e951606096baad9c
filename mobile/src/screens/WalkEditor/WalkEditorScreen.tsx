import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWalk } from '../../api/walks.ts';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { FallbackScreen } from '../../components/FallbackScreen.tsx';
import { getUsableData, QueryFallback } from '../../components/QueryContent.tsx';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton.tsx';
import { radii, spacing } from '../../config/theme.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useHostAgain } from '../Hosting/useHostAgain.ts';
import { COVER_HEIGHT } from './CoverField.tsx';
import { WalkEditor } from './WalkEditor.tsx';

const SKELETON_FIELD_HEIGHTS = [56, 98, 88, 66];

export function WalkEditorScreen({ route }: ScreenProps<'WalkEditor'>): ReactElement {
  const { walkId } = route.params;
  return walkId ? <ExistingWalkEditor walkId={walkId} /> : <WalkEditor />;
}

function ExistingWalkEditor({ walkId }: { walkId: string }): ReactElement {
  const query = useWalk(walkId);
  const walk = getUsableData(query);
  if (walk && walk.status !== 'cancelled') return <WalkEditor walk={walk} />;

  return (
    <FallbackScreen title="Edit walk">
      {walk ? <CancelledState walkId={walkId} /> : <QueryFallback query={query} skeleton={<EditorSkeleton />} />}
    </FallbackScreen>
  );
}

function CancelledState({ walkId }: { walkId: string }): ReactElement {
  const hostAgain = useHostAgain();
  return (
    <EmptyState
      picture="calendar-clear"
      title="This walk is cancelled"
      message="Only postponed? Host it again with the same route and invite the same group."
    >
      <Button label="Host again" icon="repeat" isBusy={hostAgain.isPending} onPress={() => hostAgain.mutate(walkId)} />
    </EmptyState>
  );
}

function EditorSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={COVER_HEIGHT} radius={radii.card} />
      {SKELETON_FIELD_HEIGHTS.map((height) => (
        <View key={height} style={styles.skeletonField}>
          <SkeletonBlock width={84} height={16} />
          <SkeletonBlock height={height} radius={radii.field} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 0, flexGrow: 1, gap: spacing.gutter },
  skeletonField: { gap: 10 },
});

import { isWalkMember, type PublishedWalk } from '@sidelight/contracts';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useWalk } from '../../api/walks.ts';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ErrorState } from '../../components/ErrorState.tsx';
import { getUsableData } from '../../components/QueryContent.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';
import { useAppNavigation } from '../../navigation/routes.ts';

interface AlbumAccessGuardProps {
  walkId: string;
  /** A whole screen. */
  skeleton: ReactElement;
  children: (walk: PublishedWalk) => ReactElement;
}

/** Renders `children` while the user is a member of the walk, so that cached photos go when the membership does. */
export function AlbumAccessGuard({ walkId, skeleton, children }: AlbumAccessGuardProps): ReactElement {
  const navigation = useAppNavigation();
  const walkQuery = useWalk(walkId);
  const walk = getUsableData(walkQuery);

  if (walk && walk.status !== 'draft' && isWalkMember(walk)) return children(walk);
  if (!walk && !walkQuery.error) return skeleton;
  return (
    <FallbackScreen title="Album">
      {walk ? (
        <EmptyState
          picture="lock-closed"
          title="This album is private"
          message="Only people with a spot on the walk can see its photos."
        >
          <Button label="See the walk" variant="secondary" onPress={() => navigation.popTo('WalkDetail', { walkId })} />
        </EmptyState>
      ) : (
        <ErrorState error={walkQuery.error} onRetry={() => void walkQuery.refetch()} />
      )}
    </FallbackScreen>
  );
}

export function FallbackScreen({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 64 },
});

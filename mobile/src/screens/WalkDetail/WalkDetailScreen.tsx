import type { Walk } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View, type RefreshControlProps } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWalk } from '../../api/walks.ts';
import { CoverTopBar } from '../../components/CoverTopBar.tsx';
import { ErrorState } from '../../components/ErrorState.tsx';
import { FallbackScreen } from '../../components/FallbackScreen.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { getUsableData } from '../../components/QueryContent.tsx';
import { getSpotStatus } from '../../components/walk/spotStatus.ts';
import { colors } from '../../config/theme.ts';
import { useBottomPadding } from '../../hooks/useBottomPadding.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { useRefreshControl } from '../../hooks/useRefreshControl.tsx';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { shareWalk } from '../Hosting/shareWalk.ts';
import { useWalkActions } from './useWalkActions.ts';
import { WalkActionBar } from './WalkActionBar.tsx';
import { WalkDetailSkeleton } from './WalkDetailSkeleton.tsx';
import { WalkHero } from './WalkHero.tsx';
import { WalkSections } from './WalkSections.tsx';
import { WalkSheets } from './WalkSheets.tsx';

export function WalkDetailScreen({ route }: ScreenProps<'WalkDetail'>): ReactElement {
  const query = useWalk(route.params.walkId);
  const refreshControl = useRefreshControl(query.refetch, useSafeAreaInsets().top);
  const walk = getUsableData(query);

  if (walk) return <WalkDetail walk={walk} refreshControl={refreshControl} />;
  if (!query.error) return <WalkDetailSkeleton />;
  return (
    <FallbackScreen title="Walk">
      <ErrorState error={query.error} onRetry={() => void query.refetch()} />
    </FallbackScreen>
  );
}

interface WalkDetailProps {
  walk: Walk;
  refreshControl: ReactElement<RefreshControlProps>;
}

function WalkDetail({ walk, refreshControl }: WalkDetailProps): ReactElement {
  const now = useCurrentTime();
  const status = getSpotStatus(walk, useCurrentUser().id, now);
  const actions = useWalkActions(walk);
  const paddingBottom = useBottomPadding();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  return (
    <View style={styles.screen}>
      <CoverTopBar title={walk.title} scrollOffset={scrollOffset}>
        {walk.status === 'published' && (
          <IconButton icon="share-outline" label="Share" variant="overlay" onPress={() => shareWalk(walk)} />
        )}
        {walk.status !== 'draft' && (
          <IconButton
            icon="ellipsis-horizontal"
            label="More actions"
            variant="overlay"
            isBusy={actions.isCreatingDraft}
            onPress={() => actions.showSheet('menu')}
          />
        )}
      </CoverTopBar>
      <Animated.ScrollView
        onScroll={handleScroll}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom }}
      >
        <WalkHero walk={walk} status={status} now={now} scrollOffset={scrollOffset} />
        <WalkSections walk={walk} status={status} now={now} actions={actions} />
      </Animated.ScrollView>
      <WalkActionBar walk={walk} status={status} now={now} actions={actions} />
      {walk.status !== 'draft' && <WalkSheets walk={walk} now={now} actions={actions} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});

import { getWalkPhase, MAX_PHOTOS_PER_USER, type Photo, type PublishedWalk } from '@sidelight/contracts';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAlbumSummary, usePhotoList } from '../../api/album.ts';
import { getPagedItems } from '../../api/pagedQuery.ts';
import { CoverTopBar } from '../../components/CoverTopBar.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { loadNextPage, NextPageStatus } from '../../components/PagedList.tsx';
import { getUsableData, QueryFallback } from '../../components/QueryContent.tsx';
import { colors, spacing } from '../../config/theme.ts';
import { useBottomPadding } from '../../hooks/useBottomPadding.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { useRefreshControl } from '../../hooks/useRefreshControl.tsx';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import { useUploadStore, type PhotoUpload } from '../../stores/uploadStore.ts';
import { AlbumAccessGuard } from './AlbumAccessGuard.tsx';
import { AlbumFooter } from './AlbumFooter.tsx';
import { AlbumRecap } from './AlbumRecap.tsx';
import { AlbumSkeleton, GridSkeleton } from './AlbumSkeleton.tsx';
import { EmptyAlbum } from './EmptyAlbum.tsx';
import { FailedUploadMenu } from './FailedUploadMenu.tsx';
import { COLUMN_COUNT, TILE_GAP, useTileSize } from './gridLayout.ts';
import { PhotographerFilter } from './PhotographerFilter.tsx';
import { PhotoTile } from './PhotoTile.tsx';
import { UploadTile } from './UploadTile.tsx';
import { useAlbumUploads } from './useAlbumUploads.ts';

export function AlbumScreen({ route }: ScreenProps<'Album'>): ReactElement {
  return (
    <AlbumAccessGuard walkId={route.params.walkId} skeleton={<AlbumSkeleton />}>
      {(walk) => <AlbumContent walk={walk} />}
    </AlbumAccessGuard>
  );
}

function AlbumContent({ walk }: { walk: PublishedWalk }): ReactElement {
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const phase = getWalkPhase(walk, now);
  const summaryQuery = useAlbumSummary(walk.id);
  const {
    photoCount = walk.photoCount,
    remainingPhotoCount = MAX_PHOTOS_PER_USER,
    photographers = [],
  } = summaryQuery.data ?? {};

  const [selectedId, setSelectedId] = useState<string>();
  // The filter ends when its photographer's last photo is deleted.
  const photographerId = photographers.find(({ user }) => user.id === selectedId)?.user.id;
  const listQuery = usePhotoList(walk.id, photographerId);
  const listData = getUsableData(listQuery);
  const photos = useMemo(() => getPagedItems(listData), [listData]);
  const uploads = useAlbumUploads(walk.id, photos);
  const tiles = useMemo(() => [...uploads, ...photos], [uploads, photos]);
  const hasTiles = tiles.length > 0;
  const [menuClientId, setMenuClientId] = useState<string | null>(null);

  const listRef = useRef<FlatList<PhotoUpload | Photo>>(null);
  const { top } = useSafeAreaInsets();
  const refreshControl = useRefreshControl(
    (options) => Promise.all([summaryQuery.refetch(options), listQuery.refetch(options)]),
    top,
  );
  const tileSize = useTileSize();
  const scrollOffset = useSharedValue(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = useBottomPadding();

  // Newly picked photos appear at the top of the unfiltered grid, so the grid moves there.
  useEffect(
    () =>
      useUploadStore.subscribe((state, previousState) => {
        if (state.uploads.length <= previousState.uploads.length) return;
        setSelectedId(undefined);
        listRef.current?.scrollToOffset({ offset: 0 });
      }),
    [],
  );

  return (
    <View style={styles.screen}>
      <CoverTopBar title={walk.title} scrollOffset={scrollOffset}>
        <IconButton
          icon="information-circle-outline"
          label="Walk details"
          variant="overlay"
          onPress={() => navigation.navigate('WalkDetail', { walkId: walk.id }, { pop: true })}
        />
      </CoverTopBar>
      <FlatList
        ref={listRef}
        data={tiles}
        numColumns={COLUMN_COUNT}
        keyExtractor={(tile) => ('id' in tile ? tile.id : tile.clientId)}
        renderItem={({ item }) =>
          'id' in item ? (
            <PhotoTile photo={item} size={tileSize} photographerId={photographerId} />
          ) : (
            <UploadTile upload={item} size={tileSize} onOpenMenu={() => setMenuClientId(item.clientId)} />
          )
        }
        ListHeaderComponent={
          <View style={styles.header}>
            <AlbumRecap walk={walk} phase={phase} photoCount={photoCount} now={now} />
            <OfflineBanner style={styles.offlineBanner} />
            {photographers.length > 0 && (
              <PhotographerFilter photographers={photographers} selectedId={photographerId} onSelect={setSelectedId} />
            )}
          </View>
        }
        ListEmptyComponent={
          listData ? (
            <EmptyAlbum walk={walk} phase={phase} />
          ) : (
            <QueryFallback query={listQuery} skeleton={<GridSkeleton />} />
          )
        }
        ListFooterComponent={<NextPageStatus query={listQuery} />}
        refreshControl={refreshControl}
        onEndReached={() => loadNextPage(listQuery)}
        onEndReachedThreshold={1.5}
        onScroll={({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.y)}
        scrollEventThrottle={16}
        initialNumToRender={6}
        windowSize={7}
        columnWrapperStyle={styles.row}
        contentContainerStyle={[styles.content, { paddingBottom: hasTiles ? footerHeight : bottomPadding }]}
      />
      {hasTiles && (
        <AlbumFooter
          walk={walk}
          remainingCount={remainingPhotoCount - uploads.length}
          onHeightChange={setFooterHeight}
        />
      )}
      <FailedUploadMenu uploads={uploads} clientId={menuClientId} onClose={() => setMenuClientId(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  header: { gap: spacing.md, paddingBottom: 10 },
  offlineBanner: { marginBottom: 0 },
  row: { gap: TILE_GAP, paddingHorizontal: spacing.gutter, paddingBottom: TILE_GAP },
});

import type { Photo, PublishedWalk } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeletePhoto } from '../../api/album.ts';
import { FallbackScreen } from '../../components/FallbackScreen.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { QueryFallback } from '../../components/QueryContent.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';
import { RowListSkeleton, SkeletonBlock } from '../../components/Skeleton.tsx';
import { spacing } from '../../config/theme.ts';
import { useAppNavigation, type MainStackParams, type ScreenProps } from '../../navigation/routes.ts';
import { showSuccessToast } from '../../stores/toastStore.ts';
import { AlbumAccessGuard } from './AlbumAccessGuard.tsx';
import { CommentThread } from './CommentThread.tsx';
import { FullScreenPhoto } from './FullScreenPhoto.tsx';
import { PhotoDetails } from './PhotoDetails.tsx';
import { useContentMenu } from './useContentMenu.tsx';
import { usePhotoSequence } from './usePhotoSequence.ts';

export function PhotoViewScreen({ route: { params } }: ScreenProps<'PhotoView'>): ReactElement {
  const skeleton = (
    <FallbackScreen title="Photo">
      <PhotoSkeleton />
    </FallbackScreen>
  );
  return (
    <AlbumAccessGuard walkId={params.walkId} skeleton={skeleton}>
      {(walk) => <PhotoViewContent walk={walk} params={params} />}
    </AlbumAccessGuard>
  );
}

interface PhotoViewContentProps {
  walk: PublishedWalk;
  params: MainStackParams['PhotoView'];
}

function PhotoViewContent({ walk, params }: PhotoViewContentProps): ReactElement {
  const navigation = useAppNavigation();
  // A notification opens a photo directly, and Back then does not lead to its album.
  const [isOpenedFromAlbum] = useState(() => navigation.getState().routes.at(-2)?.name === 'Album');
  const { sequence, photoQuery, positionLabel } = usePhotoSequence(params);
  const [isFullScreen, setIsFullScreen] = useState(false);

  const deletePhoto = useDeletePhoto(() => {
    showSuccessToast('Photo removed from the album.');
    const neighbor = sequence?.nextPhoto ?? sequence?.previousPhoto;
    if (sequence && neighbor) sequence.onSelect(neighbor.id);
    else navigation.goBack();
  });
  const menu = useContentMenu<Photo>({
    type: 'photo',
    walk,
    isDeleting: deletePhoto.isPending,
    onDelete: (photo, closeSheet) => deletePhoto.mutate(photo, { onSuccess: closeSheet }),
  });

  if (!sequence) {
    return (
      <FallbackScreen title={walk.title}>
        <QueryFallback query={photoQuery} skeleton={<PhotoSkeleton />} />
      </FallbackScreen>
    );
  }

  if (isFullScreen) {
    return <FullScreenPhoto sequence={sequence} positionLabel={positionLabel} onClose={() => setIsFullScreen(false)} />;
  }

  return (
    <Screen>
      <ScreenHeader title={walk.title} subtitle={positionLabel}>
        {!isOpenedFromAlbum && (
          <IconButton
            icon="images-outline"
            label="See the album"
            onPress={() => navigation.popTo('Album', { walkId: walk.id })}
          />
        )}
        <IconButton icon="ellipsis-horizontal" label="Photo options" onPress={() => menu.openMenu(sequence.photo)} />
      </ScreenHeader>
      <OfflineBanner style={styles.offlineBanner} />
      <CommentThread
        walk={walk}
        photo={sequence.photo}
        header={<PhotoDetails sequence={sequence} onOpenFullScreen={() => setIsFullScreen(true)} />}
      />
      {menu.sheet}
    </Screen>
  );
}

function PhotoSkeleton(): ReactElement {
  return (
    <>
      <View style={styles.photoSkeleton}>
        <SkeletonBlock height={260} radius={0} />
      </View>
      <RowListSkeleton rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({
  offlineBanner: { marginBottom: 0 },
  photoSkeleton: { marginHorizontal: -spacing.gutter, marginBottom: 10 },
});

import type { Photo, PublishedWalk } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeletePhoto } from '../../api/album.ts';
import { IconButton } from '../../components/IconButton.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { QueryFallback } from '../../components/QueryContent.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';
import { RowListSkeleton, SkeletonBlock } from '../../components/Skeleton.tsx';
import { spacing } from '../../config/theme.ts';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation.tsx';
import { useAppNavigation, type MainStackParams, type ScreenProps } from '../../navigation/routes.ts';
import { showSuccessToast } from '../../stores/toastStore.ts';
import { AlbumAccessGuard, FallbackScreen } from './AlbumAccessGuard.tsx';
import { CommentThread } from './CommentThread.tsx';
import { FullScreenPhoto } from './FullScreenPhoto.tsx';
import { PhotoDetails } from './PhotoDetails.tsx';
import { useCommentDrafts, type CommentDrafts } from './useCommentDrafts.ts';
import { useContentMenu } from './useContentMenu.tsx';
import { usePhotoSequence } from './usePhotoSequence.ts';

export function PhotoViewScreen({ route: { params } }: ScreenProps<'PhotoView'>): ReactElement {
  const drafts = useCommentDrafts();
  const { discardSheet, allowRemoval } = useDiscardConfirmation(drafts.hasUnsentText);
  const navigation = useAppNavigation();

  function closeScreen(): void {
    allowRemoval();
    navigation.goBack();
  }

  const skeleton = (
    <FallbackScreen title="Photo">
      <PhotoSkeleton />
    </FallbackScreen>
  );
  return (
    <>
      <AlbumAccessGuard walkId={params.walkId} skeleton={skeleton}>
        {(walk) => <PhotoViewContent walk={walk} params={params} drafts={drafts} onLastPhotoDeleted={closeScreen} />}
      </AlbumAccessGuard>
      {discardSheet}
    </>
  );
}

interface PhotoViewContentProps {
  walk: PublishedWalk;
  params: MainStackParams['PhotoView'];
  drafts: CommentDrafts;
  onLastPhotoDeleted: () => void;
}

function PhotoViewContent({ walk, params, drafts, onLastPhotoDeleted }: PhotoViewContentProps): ReactElement {
  const { sequence, photoQuery, positionLabel } = usePhotoSequence(params);
  const [isFullScreen, setIsFullScreen] = useState(false);

  const deletePhoto = useDeletePhoto((photo) => {
    showSuccessToast('Photo removed from the album');
    drafts.setDraft(photo, '');
    const neighbor = sequence?.nextPhoto ?? sequence?.previousPhoto;
    if (sequence && neighbor) sequence.onSelect(neighbor.id);
    else onLastPhotoDeleted();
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
        <IconButton icon="ellipsis-horizontal" label="Photo options" onPress={() => menu.openMenu(sequence.photo)} />
      </ScreenHeader>
      <OfflineBanner style={styles.offlineBanner} />
      <CommentThread
        walk={walk}
        photo={sequence.photo}
        drafts={drafts}
        header={<PhotoDetails sequence={sequence} onOpenFullScreen={() => setIsFullScreen(true)} />}
      />
      {menu.sheet}
    </Screen>
  );
}

function PhotoSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock height={260} radius={0} />
      <View style={styles.skeletonRows}>
        <RowListSkeleton rowCount={2} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  offlineBanner: { marginBottom: 0 },
  skeletonRows: { paddingHorizontal: spacing.gutter, paddingTop: 10 },
});

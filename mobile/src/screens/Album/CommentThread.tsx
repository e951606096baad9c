import { useIsFocused } from '@react-navigation/native';
import { formatCount, type Photo, type PhotoComment, type PublishedWalk } from '@sidelight/contracts';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useComments, useDeleteComment } from '../../api/album.ts';
import { getPagedItems, type PagedQuery } from '../../api/pagedQuery.ts';
import { getErrorMessage } from '../../api/requestError.ts';
import { AppText } from '../../components/AppText.tsx';
import { KeyboardAvoidingBody } from '../../components/KeyboardAvoidingBody.tsx';
import { loadNextPage, NextPageStatus } from '../../components/PagedList.tsx';
import { ReadOnlyBar } from '../../components/people/ReadOnlyBar.tsx';
import { RetryNotice } from '../../components/RetryNotice.tsx';
import { RowListSkeleton } from '../../components/Skeleton.tsx';
import { spacing } from '../../config/theme.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { useRefreshControl } from '../../hooks/useRefreshControl.tsx';
import { CommentComposer } from './CommentComposer.tsx';
import { CommentRow } from './CommentRow.tsx';
import { useContentMenu } from './useContentMenu.tsx';

interface CommentThreadProps {
  walk: PublishedWalk;
  photo: Photo;
  /** Scrolls with the comments, above them. */
  header: ReactElement;
}

export function CommentThread({ walk, photo, header }: CommentThreadProps): ReactElement {
  const now = useCurrentTime();
  const isFocused = useIsFocused();
  const query = useComments(photo.id);
  const refreshControl = useRefreshControl(query.refetch);
  const deleteComment = useDeleteComment(walk.id);
  const menu = useContentMenu<PhotoComment>({
    type: 'comment',
    walk,
    isDeleting: deleteComment.isPending,
    onDelete: (comment, closeSheet) => deleteComment.mutate(comment, { onSuccess: closeSheet }),
  });

  const listRef = useRef<FlatList<PhotoComment>>(null);
  // After a send, the list follows the end of that photo's comments until the user drags it.
  const followedPhotoId = useRef<string | null>(null);

  // The keyboard leaves little of the list in view, and that part should be the latest comments.
  // React Native's own event precedes the keyboard's animation on Android, when the list still has its full height.
  useEffect(() => {
    if (!isFocused) return;
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => listRef.current?.scrollToEnd());
    return () => subscription.remove();
  }, [isFocused]);

  function handleContentSizeChange(_width: number, height: number): void {
    if (followedPhotoId.current === photo.id) listRef.current?.scrollToOffset({ offset: height });
    else followedPhotoId.current = null;
  }

  return (
    <KeyboardAvoidingBody>
      <FlatList
        ref={listRef}
        data={getPagedItems(query.data)}
        renderItem={({ item }) => <CommentRow comment={item} now={now} onOpenMenu={() => menu.openMenu(item)} />}
        ListHeaderComponent={
          <>
            {header}
            <AppText role="heading" variant="overline" color="secondaryText" style={styles.heading}>
              {photo.commentCount > 0 ? formatCount(photo.commentCount, 'comment') : 'Comments'}
            </AppText>
          </>
        }
        ListEmptyComponent={
          <View style={styles.status}>
            <CommentListStatus query={query} commentCount={photo.commentCount} />
          </View>
        }
        ListFooterComponent={<NextPageStatus query={query} />}
        ListFooterComponentStyle={styles.footer}
        refreshControl={refreshControl}
        onEndReached={() => loadNextPage(query)}
        onContentSizeChange={handleContentSizeChange}
        onScrollBeginDrag={() => (followedPhotoId.current = null)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {walk.status === 'cancelled' ? (
        <ReadOnlyBar reason="This walk was cancelled, so comments are closed." />
      ) : (
        <CommentComposer photo={photo} onSend={() => (followedPhotoId.current = photo.id)} />
      )}
      {menu.sheet}
    </KeyboardAvoidingBody>
  );
}

function CommentListStatus({
  query,
  commentCount,
}: {
  query: PagedQuery<unknown>;
  commentCount: number;
}): ReactElement {
  if (commentCount > 0 && query.isFetching)
    return <RowListSkeleton rowCount={Math.min(commentCount, 3)} pictureSize={32} />;
  if (commentCount > 0 && query.error) {
    return <RetryNotice title="Comments didn’t load" message={getErrorMessage(query.error)} onRetry={query.refetch} />;
  }
  return <AppText color="secondaryText">No comments yet.</AppText>;
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter, paddingBottom: spacing.xs },
  status: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  footer: { paddingBottom: spacing.md },
});

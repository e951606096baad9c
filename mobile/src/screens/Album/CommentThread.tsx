import {
  formatCount,
  MAX_COMMENT_LENGTH,
  type Photo,
  type PhotoComment,
  type PublishedWalk,
} from '@sidelight/contracts';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useComments, useDeleteComment } from '../../api/album.ts';
import { getPagedItems, type PagedQuery } from '../../api/pagedQuery.ts';
import { getErrorMessage } from '../../api/requestError.ts';
import { AppText } from '../../components/AppText.tsx';
import { BottomBar } from '../../components/BottomBar.tsx';
import { Button } from '../../components/Button.tsx';
import { Composer } from '../../components/Composer.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Notice } from '../../components/Notice.tsx';
import { loadNextPage, NextPageStatus } from '../../components/PagedList.tsx';
import { RowListSkeleton } from '../../components/Skeleton.tsx';
import { spacing } from '../../config/theme.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { useRefreshControl } from '../../hooks/useRefreshControl.tsx';
import { CommentRow } from './CommentRow.tsx';
import type { CommentDrafts } from './useCommentDrafts.ts';
import { useContentMenu } from './useContentMenu.tsx';

interface CommentThreadProps {
  walk: PublishedWalk;
  photo: Photo;
  drafts: CommentDrafts;
  /** Scrolls with the comments, above them. */
  header: ReactElement;
}

export function CommentThread({ walk, photo, drafts, header }: CommentThreadProps): ReactElement {
  const now = useCurrentTime();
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
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => listRef.current?.scrollToEnd());
    return () => subscription.remove();
  }, []);

  function sendComment(): void {
    followedPhotoId.current = photo.id;
    drafts.sendDraft(photo);
  }

  function handleContentSizeChange(_width: number, height: number): void {
    if (followedPhotoId.current === photo.id) listRef.current?.scrollToOffset({ offset: height });
    else followedPhotoId.current = null;
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.flexible}>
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
        <BottomBar>
          <Icon name="lock-closed" size={16} color="secondaryText" />
          <AppText variant="caption" color="secondaryText" style={styles.flexible}>
            This walk was cancelled, so comments are closed.
          </AppText>
        </BottomBar>
      ) : (
        <Composer
          label="Comment"
          placeholder="Add a comment"
          value={drafts.getDraft(photo)}
          maxLength={MAX_COMMENT_LENGTH}
          onChangeText={(text) => drafts.setDraft(photo, text)}
          onSend={sendComment}
          isBusy={drafts.isSending}
        />
      )}
      {menu.sheet}
    </KeyboardAvoidingView>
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
    return (
      <Notice
        icon="alert-circle"
        color="warning"
        title="Comments didn’t load"
        message={getErrorMessage(query.error)}
        action={<Button label="Retry" variant="secondary" size="small" onPress={() => void query.refetch()} />}
      />
    );
  }
  return <AppText color="secondaryText">No comments yet.</AppText>;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  heading: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter, paddingBottom: spacing.xs },
  status: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  footer: { paddingBottom: spacing.md },
});

import {
  formatCount,
  type Connection,
  type PublishedWalk,
  type UserSummary,
  type WalkInvitations,
} from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSendInvitations } from '../../api/invitations.ts';
import { getPagedItems } from '../../api/pagedQuery.ts';
import { BottomBar } from '../../components/BottomBar.tsx';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { KeyboardAvoidingBody } from '../../components/KeyboardAvoidingBody.tsx';
import { PagedList } from '../../components/PagedList.tsx';
import { SearchField } from '../../components/SearchField.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { RowListSkeleton } from '../../components/Skeleton.tsx';
import { spacing } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { showSuccessToast } from '../../stores/toastStore.ts';
import { shareWalk } from '../Hosting/shareWalk.ts';
import { InviteeRow } from './InviteeRow.tsx';
import { NoMatchesState } from './NoMatchesState.tsx';
import { useConnectionSearch } from './useConnectionSearch.ts';
import { useInviteeSelection, type InviteeSelection } from './useInviteeSelection.ts';

export function InviteForm({ walk, invitations }: { walk: PublishedWalk; invitations: WalkInvitations }): ReactElement {
  const navigation = useAppNavigation();
  const { connections, query, searchFieldProps, clearSearch } = useConnectionSearch('walks');
  const selection = useInviteeSelection(walk, invitations);
  const invitation = useSendInvitations(walk.id);

  const { selectedIds } = selection;
  const groupUsers = query === '' ? invitations.sourceWalkUsers : [];
  const isInGroup = ({ user }: Connection): boolean => groupUsers.some(({ id }) => id === user.id);
  const hasNoConnections =
    query === '' && !connections.isPlaceholderData && connections.data?.pages[0].totalCount === 0;

  function sendInvitations(): void {
    const message = `${formatCount(selectedIds.length, 'invitation')} sent.`;
    invitation.mutate(selectedIds, {
      onSuccess: () => {
        showSuccessToast(message);
        navigation.goBack();
      },
    });
  }

  function renderInvitee(user: UserSummary, connection?: Connection): ReactElement {
    return (
      <InviteeRow
        key={user.id}
        user={user}
        connection={connection}
        state={selection.getState(user.id)}
        isSelected={selectedIds.includes(user.id)}
        onToggle={selection.toggleUser}
      />
    );
  }

  if (hasNoConnections && groupUsers.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <EmptyState
          picture="paper-plane"
          title="Nobody to invite yet"
          message="You can invite people you’ve walked with. Until then, send friends the link."
        >
          <Button label="Share the link" icon="share-outline" onPress={() => shareWalk(walk)} />
        </EmptyState>
      </ScrollView>
    );
  }

  return (
    <KeyboardAvoidingBody>
      <SearchField {...searchFieldProps} style={styles.searchField} />
      <PagedList
        key={query}
        query={connections}
        keyExtractor={({ user }) => user.id}
        renderItem={({ item }) => (isInGroup(item) ? null : renderInvitee(item.user, item))}
        ListHeaderComponent={
          groupUsers.length > 0 ? (
            <View>
              <GroupHeader users={groupUsers} selection={selection} />
              {groupUsers.map((user) => renderInvitee(user))}
              {!getPagedItems(connections.data).every(isInGroup) && (
                <View style={styles.connectionsHeader}>
                  <SectionHeader title="More Connections" />
                </View>
              )}
            </View>
          ) : null
        }
        skeleton={<RowListSkeleton />}
        emptyState={query === '' ? <View /> : <NoMatchesState onClear={clearSearch} />}
      />
      <BottomBar>
        <Button
          label={
            selectedIds.length === 0
              ? 'Choose who to invite'
              : `Invite ${formatCount(selectedIds.length, 'person', 'people')}`
          }
          icon="paper-plane"
          isDisabled={selectedIds.length === 0}
          isBusy={invitation.isPending}
          onPress={sendInvitations}
          style={styles.submitButton}
        />
      </BottomBar>
    </KeyboardAvoidingBody>
  );
}

function GroupHeader({ users, selection }: { users: UserSummary[]; selection: InviteeSelection }): ReactElement {
  const availableIds = users.map((user) => user.id).filter((id) => selection.getState(id) === 'available');
  const isEveryoneSelected = availableIds.every((id) => selection.selectedIds.includes(id));
  return (
    <SectionHeader title="From last time">
      {availableIds.length > 0 && (
        <Button
          label={isEveryoneSelected ? 'Select none' : 'Select all'}
          variant="link"
          size="small"
          onPress={() => selection.setUsersSelected(availableIds, !isEveryoneSelected)}
        />
      )}
    </SectionHeader>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  searchField: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  connectionsHeader: { marginTop: spacing.xl, marginBottom: spacing.xs },
  submitButton: { flex: 1 },
});

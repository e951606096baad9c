import type { UserSummary } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBlockedUsers } from '../../api/blocks.ts';
import { AppText } from '../../components/AppText.tsx';
import { Avatar } from '../../components/Avatar.tsx';
import { Button } from '../../components/Button.tsx';
import { Divider } from '../../components/Divider.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { PagedList } from '../../components/PagedList.tsx';
import { UnblockSheet } from '../../components/people/BlockSheets.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';
import { RowListSkeleton } from '../../components/Skeleton.tsx';
import { spacing } from '../../config/theme.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { formatDate } from '../../utils/timeFormat.ts';

export function BlockedUsersScreen({ navigation }: ScreenProps<'BlockedUsers'>): ReactElement {
  const blockedUsers = useBlockedUsers();
  const [userToUnblock, setUserToUnblock] = useState<UserSummary | null>(null);

  return (
    <Screen>
      <ScreenHeader title="Blocked people" />
      <OfflineBanner />
      <PagedList
        query={blockedUsers}
        keyExtractor={({ user }) => user.id}
        renderItem={({ item: { user, blockedAt } }) => (
          <View style={styles.row}>
            <ListRow
              leading={<Avatar user={user} />}
              title={user.displayName}
              subtitle={`Since ${formatDate(blockedAt, 'd MMM yyyy')}`}
              onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
              style={styles.person}
            />
            <Button
              label="Unblock"
              accessibilityLabel={`Unblock ${user.displayName}`}
              variant="secondary"
              size="small"
              onPress={() => setUserToUnblock(user)}
            />
          </View>
        )}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={
          blockedUsers.data?.pages[0].totalCount ? (
            <AppText color="secondaryText" style={styles.explanation}>
              You and these people can’t find each other’s walks or see each other on a live map. They haven’t been
              told.
            </AppText>
          ) : null
        }
        skeleton={<RowListSkeleton rowCount={3} />}
        emptyState={
          <EmptyState
            picture="shield-checkmark"
            title="Nobody is blocked"
            message="If someone makes you uncomfortable, you can block them from their profile."
          >
            <Button
              label="Read the community rules"
              variant="secondary"
              onPress={() => navigation.navigate('CommunityRules')}
            />
          </EmptyState>
        }
      />
      {userToUnblock && <UnblockSheet user={userToUnblock} onClose={() => setUserToUnblock(null)} />}
    </Screen>
  );
}

function RowSeparator(): ReactElement {
  return <Divider leftInset={56} />;
}

const styles = StyleSheet.create({
  explanation: { marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  person: { flex: 1, minHeight: 70 },
});

import { MINUTE_MS, type UserNotification } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';
import { getUnreadNotificationCount, useNotifications } from '../../api/notifications.ts';
import { getPagedItems } from '../../api/pagedQuery.ts';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { Divider } from '../../components/Divider.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { PagedList } from '../../components/PagedList.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';
import { RowListSkeleton } from '../../components/Skeleton.tsx';
import { radii, spacing } from '../../config/theme.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { MarkAllReadButton } from './MarkAllReadButton.tsx';
import { getAgeGroup } from './notificationAge.ts';
import { NotificationRow, PICTURE_GAP, PICTURE_SIZE } from './NotificationRow.tsx';
import { PermissionNotice } from './PermissionNotice.tsx';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const query = useNotifications();
  const now = useCurrentTime(MINUTE_MS);
  const ageGroups = getPagedItems(query.data).map(({ createdAt }) => getAgeGroup(createdAt, now));

  function renderNotification({ item, index }: ListRenderItemInfo<UserNotification>): ReactElement {
    return (
      <>
        {ageGroups[index] === ageGroups[index - 1] ? (
          <Divider leftInset={PICTURE_SIZE + PICTURE_GAP} />
        ) : (
          <AppText role="heading" variant="overline" color="secondaryText" style={styles.groupHeading}>
            {ageGroups[index]}
          </AppText>
        )}
        <NotificationRow notification={item} now={now} />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Notifications">
        {getUnreadNotificationCount(query) > 0 && <MarkAllReadButton />}
      </ScreenHeader>
      <OfflineBanner />
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={renderNotification}
        ListHeaderComponent={PermissionNotice}
        skeleton={<RowListSkeleton rowCount={7} pictureSize={PICTURE_SIZE} pictureRadius={radii.smallButton} />}
        emptyState={
          <EmptyState
            picture="notifications"
            title="All quiet"
            message="Confirmed spots, invitations and changes of plan will show up here."
          >
            <Button
              label="Find a walk"
              icon="compass"
              onPress={() => navigation.popTo('Tabs', { screen: 'Discover' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  groupHeading: { marginTop: spacing.md, marginBottom: spacing.xs },
});

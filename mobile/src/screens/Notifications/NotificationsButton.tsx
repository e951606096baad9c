import type { ReactElement } from 'react';
import { getUnreadNotificationCount, useNotifications } from '../../api/notifications.ts';
import { IconButton } from '../../components/IconButton.tsx';
import { useAppNavigation } from '../../navigation/routes.ts';

export function NotificationsButton(): ReactElement {
  const navigation = useAppNavigation();
  const unreadCount = getUnreadNotificationCount(useNotifications());
  return (
    <IconButton
      icon="notifications-outline"
      label="Notifications"
      unreadCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

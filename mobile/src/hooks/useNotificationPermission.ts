import { useQuery } from '@tanstack/react-query';
import { getDevice } from '../device/device.ts';
import type { PermissionState } from '../device/permissionState.ts';
import { requestNotificationPermission } from '../services/notification.service.ts';
import { showErrorToast } from '../stores/toastStore.ts';

interface NotificationPermission {
  /** Undefined until the first read. It is read again whenever the app returns to the foreground. */
  permission: PermissionState | undefined;
  /** Shows the system prompt, or the system settings once the prompt is no longer available. */
  enableNotifications: () => void;
}

export function useNotificationPermission(): NotificationPermission {
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => getDevice().notifications.getPermission(),
    meta: { isTransient: true },
  });

  function enableNotifications(): void {
    if (permission === 'promptable') void requestNotificationPermission().then(() => refetch());
    else getDevice().system.openSettings().catch(showErrorToast);
  }

  return { permission, enableNotifications };
}

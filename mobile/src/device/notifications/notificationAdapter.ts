import type { PermissionState } from '../permissionState.ts';

export interface NotificationAdapter {
  getPermission: () => Promise<PermissionState>;
}

import type { ColorName } from '../../config/theme.ts';
import type { LocationAccess } from '../../device/location/locationAdapter.ts';
import type { PermissionState } from '../../device/permissionState.ts';

export interface PermissionStatus {
  label: string;
  color: ColorName;
  description: string;
}

export function getNotificationStatus(permission: PermissionState): PermissionStatus {
  if (permission !== 'granted') return getMissingPermissionStatus(permission);
  return { label: 'On', color: 'success', description: 'Your spot and walk updates' };
}

export function getLocationStatus(access: LocationAccess): PermissionStatus {
  if (access.foreground !== 'granted') return getMissingPermissionStatus(access.foreground);
  if (!access.isServiceEnabled) return { label: 'Off', color: 'danger', description: 'Off for the whole phone' };
  if (!access.isPrecise) return { label: 'Rough', color: 'warning', description: 'Precise location is off' };
  if (access.background !== 'granted')
    return { label: 'While open', color: 'warning', description: 'Pauses when locked' };
  return { label: 'Always', color: 'success', description: 'Can share when locked' };
}

function getMissingPermissionStatus(permission: 'promptable' | 'denied'): PermissionStatus {
  return permission === 'promptable'
    ? { label: 'Off', color: 'bodyText', description: 'Tap to turn on' }
    : { label: 'Off', color: 'danger', description: 'Turn on in phone settings' };
}

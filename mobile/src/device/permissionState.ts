/** `promptable`: not granted, and the app can still ask. `denied`: only the system settings can grant it. */
export type PermissionState = 'granted' | 'promptable' | 'denied';

export function toPermissionState(response: { granted: boolean; canAskAgain: boolean }): PermissionState {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'promptable' : 'denied';
}

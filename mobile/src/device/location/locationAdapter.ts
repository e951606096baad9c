import type { Point } from '@sidelight/contracts';
import type { PermissionState } from '../permissionState.ts';

export interface LocationAccess {
  foreground: PermissionState;
  background: PermissionState;
  /** False when the user allowed only an approximate location. */
  isPrecise: boolean;
  /** False when location is switched off for the whole phone. */
  isServiceEnabled: boolean;
}

export interface DevicePosition extends Point {
  accuracyM: number;
  /** Epoch milliseconds by the phone's clock. */
  timestampMs: number;
}

export interface LocationAdapter {
  getAccess: () => Promise<LocationAccess>;
  requestForegroundPermission: () => Promise<PermissionState>;
  getCurrentPosition: () => Promise<DevicePosition>;
}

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

/** Receives a batch of positions in no fixed order. The batch is empty when the system reported an error. */
type BackgroundTask = (positions: DevicePosition[]) => Promise<void>;

export interface LocationAdapter {
  getAccess: () => Promise<LocationAccess>;
  requestForegroundPermission: () => Promise<PermissionState>;
  /** Requires the foreground permission. */
  requestBackgroundPermission: () => Promise<PermissionState>;
  /** Opens the switch for the whole phone on Android, and the app's settings on iOS, which has no link to it. */
  openServiceSettings: () => Promise<void>;
  getCurrentPosition: () => Promise<DevicePosition>;
  /** Reports positions while the app is open, also when the phone is stationary. Returns a function that stops it. */
  watchPosition: (listener: (position: DevicePosition) => void) => () => void;
  /** Must be called at module scope: the system unregisters a task that is undefined when its first event arrives. */
  defineBackgroundTask: (task: BackgroundTask) => void;
  /** `notification` is shown on Android for as long as the updates run. They continue after a relaunch. */
  startBackgroundUpdates: (notification: { title: string; body: string }) => Promise<void>;
  stopBackgroundUpdates: () => Promise<void>;
}

export function canReadPosition(access: LocationAccess | undefined): boolean {
  return access?.foreground === 'granted' && access.isServiceEnabled;
}

import { getDistanceM, SECOND_MS } from '@sidelight/contracts';
import type { DevicePosition } from '../device/location/locationAdapter.ts';

/** 10 s less an allowance for jitter, without which every second position that Android delivers would be dropped. */
const MIN_FIX_INTERVAL_MS = 9 * SECOND_MS;
const MIN_FIX_DISTANCE_M = 15;

export function isFixDue(position: DevicePosition, lastSentPosition: DevicePosition | null): boolean {
  if (!lastSentPosition) return true;
  const elapsedMs = position.timestampMs - lastSentPosition.timestampMs;
  // The absolute value keeps fixes flowing after the phone's clock is set back.
  if (Math.abs(elapsedMs) >= MIN_FIX_INTERVAL_MS) return true;
  return elapsedMs > 0 && getDistanceM(position, lastSentPosition) >= MIN_FIX_DISTANCE_M;
}

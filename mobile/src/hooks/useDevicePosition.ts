import { MINUTE_MS } from '@sidelight/contracts';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { queryClient } from '../api/queryClient.ts';
import { getDevice } from '../device/device.ts';
import { canReadPosition, type DevicePosition } from '../device/location/locationAdapter.ts';
import type { PermissionState } from '../device/permissionState.ts';
import { requestForegroundAccess } from '../stores/locationAccessStore.ts';
import { useLocationAccess } from './useLocationAccess.ts';

interface DevicePositionState {
  /** Undefined until first read. */
  permission: PermissionState | undefined;
  /** Null without permission, with location switched off, and when the phone found no position. */
  position: DevicePosition | null;
  /** True while the permission or the first position is being read. */
  isLocating: boolean;
  /** Prompts for permission if that is possible, then reads a new position. Resolves with null on any failure. */
  requestPosition: () => Promise<DevicePosition | null>;
}

const positionQuery = queryOptions({
  queryKey: ['devicePosition'],
  queryFn: () => getDevice().location.getCurrentPosition(),
  retry: false,
  meta: { isTransient: true },
});

async function requestPosition(): Promise<DevicePosition | null> {
  if (!canReadPosition(await requestForegroundAccess())) return null;
  return queryClient.fetchQuery(positionQuery).catch(() => null);
}

/** The phone's position, read once and again on return to the app. Only `requestPosition` shows a prompt. */
export function useDevicePosition(): DevicePositionState {
  const access = useLocationAccess();
  const isEnabled = canReadPosition(access);
  const { data, isFetched } = useQuery({ ...positionQuery, enabled: isEnabled, staleTime: MINUTE_MS });
  return {
    permission: access?.foreground,
    position: isEnabled ? (data ?? null) : null,
    isLocating: access === undefined || (isEnabled && !isFetched),
    requestPosition,
  };
}

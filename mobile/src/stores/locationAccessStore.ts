import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { getDevice } from '../device/device.ts';
import type { LocationAccess } from '../device/location/locationAdapter.ts';

export const useLocationAccessStore = create<{ access: LocationAccess | undefined }>(() => ({ access: undefined }));

/** Reads the permissions again, without a prompt. */
export async function refreshLocationAccess(): Promise<LocationAccess> {
  const access = await getDevice().location.getAccess();
  if (!shallow(access, useLocationAccessStore.getState().access)) useLocationAccessStore.setState({ access });
  return access;
}

/** Shows the system's prompt, unless the permission is granted or only the system settings can grant it. */
export async function requestForegroundAccess(): Promise<LocationAccess> {
  const { foreground } = await refreshLocationAccess();
  if (foreground === 'promptable') await getDevice().location.requestForegroundPermission();
  return refreshLocationAccess();
}

/** Asks for the foreground permission first, because Android ignores a request for both at once. */
export async function requestBackgroundAccess(): Promise<LocationAccess> {
  const { foreground, background } = await requestForegroundAccess();
  if (foreground === 'granted' && background !== 'granted') await getDevice().location.requestBackgroundPermission();
  return refreshLocationAccess();
}

import type { LocationAccess } from '../device/location/locationAdapter.ts';
import { useLocationAccessStore } from '../stores/locationAccessStore.ts';

/** Undefined until first read. The location service reads it again whenever the app returns to the foreground. */
export function useLocationAccess(): LocationAccess | undefined {
  return useLocationAccessStore((state) => state.access);
}

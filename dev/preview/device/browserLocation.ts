import type { LocationAdapter } from '../../../mobile/src/device/location/locationAdapter.ts';

export const browserLocation = {} as LocationAdapter;

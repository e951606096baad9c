import type { MapAdapter } from '../../../mobile/src/device/map/mapAdapter.ts';

export const browserMap = {} as MapAdapter;

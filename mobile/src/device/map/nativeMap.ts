import type { MapAdapter } from './mapAdapter.ts';

export const nativeMap = {} as MapAdapter;

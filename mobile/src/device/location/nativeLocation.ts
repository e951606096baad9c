import type { LocationAdapter } from './locationAdapter.ts';

export const nativeLocation = {} as LocationAdapter;

import type { FeatureService } from './featureService.ts';

export const walkCacheService: FeatureService = { start: () => undefined };

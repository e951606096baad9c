import type { FeatureService } from './featureService.ts';

export const locationService: FeatureService = { start: () => undefined };

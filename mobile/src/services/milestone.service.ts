import type { FeatureService } from './featureService.ts';

export const milestoneService: FeatureService = { start: () => undefined };

import type { FeatureService } from './featureService.ts';

export const notificationService: FeatureService = { start: () => undefined };

import type { FeatureService } from './featureService.ts';

export const chatService: FeatureService = { start: () => undefined };

import type { FeatureService } from './featureService.ts';

export const albumService: FeatureService = { start: () => undefined };

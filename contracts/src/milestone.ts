import { z } from 'zod';
import type { Page } from './api.ts';

/** In shelf order, which is also the order of rank. */
export const MILESTONE_KEYS = [
  'walk_1',
  'walk_2',
  'walk_5',
  'walk_10',
  'walk_25',
  'walk_50',
  'walk_100',
  'secret',
] as const;
export type MilestoneKey = (typeof MILESTONE_KEYS)[number];

export interface MilestoneDefinition {
  key: MilestoneKey;
  /** The number of checked-in walks that earns it; null for the secret. */
  threshold: number | null;
  stockName: string;
  shortName: string;
  storyTitle: string;
  story: string;
  facts: { label: string; value: string }[];
}

/** What any user sees. It has no time and no cover, because either would reveal a walk that its owner attended. */
export interface Milestone extends MilestoneDefinition {
  isEarned: boolean;
}

export interface OwnMilestone extends Milestone {
  awardedAt: string | null;
  seen: boolean;
  /** For the share card: the last two covers among the counted walks up to `awardedAt`, oldest first. */
  coverUrls: string[];
}

export interface OwnMilestonePage extends Page<OwnMilestone> {
  checkedInWalkCount: number;
}

export const seenMilestonesSchema = z.object({
  keys: z
    .array(z.enum(MILESTONE_KEYS, 'This milestone doesn’t exist.'), 'The milestones must be a list.')
    .max(MILESTONE_KEYS.length, 'That is more milestones than there are.'),
});

export interface MilestoneServerEvents {
  'milestone:awarded': () => void;
}

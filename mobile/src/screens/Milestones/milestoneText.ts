import { formatCount, type Milestone, type MilestoneKey } from '@sidelight/contracts';
import { formatOrdinal } from '../../utils/numberFormat.ts';

export const CELEBRATION_TEXTS: Record<MilestoneKey, { headline: string; summary: string }> = {
  walk_1: { headline: 'Your first roll!', summary: 'One walk in.' },
  walk_2: { headline: 'You’re on a roll!', summary: 'Two walks in.' },
  walk_5: { headline: 'You’re a regular!', summary: 'Five walks in.' },
  walk_10: { headline: 'Double figures!', summary: 'Ten walks in.' },
  walk_25: { headline: 'A familiar face!', summary: '25 walks in.' },
  walk_50: { headline: 'In full colour!', summary: '50 walks in.' },
  walk_100: { headline: 'You’re a classic!', summary: '100 walks in.' },
  secret: { headline: 'You found it!', summary: 'Sharp eyes.' },
};

/** "2nd walk", or "Secret find". */
export function formatAchievement({ threshold, isEarned }: Milestone): string {
  if (threshold !== null) return `${formatOrdinal(threshold)} walk`;
  return isEarned ? 'Secret find' : 'Hidden';
}

/** "3 more walks to Tri-X 400". */
export function formatProgress(shortName: string, threshold: number, walkCount: number): string {
  if (threshold === 1) return `Your first check-in earns ${shortName}`;
  return `${formatCount(threshold - walkCount, 'more walk')} to ${shortName}`;
}

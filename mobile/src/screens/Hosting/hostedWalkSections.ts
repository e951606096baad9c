import { getWalkPhase, type WalkPhase, type WalkSummary } from '@sidelight/contracts';

const SECTIONS: { title: string; phases: WalkPhase[] }[] = [
  { title: 'Live', phases: ['live'] },
  { title: 'Published', phases: ['upcoming'] },
  { title: 'Draft', phases: ['draft'] },
  { title: 'Ended', phases: ['ended', 'cancelled'] },
];

export interface HostedWalkSection {
  key: string;
  title: string;
  data: WalkSummary[];
}

/** Grouped on the phone, so that a walk changes its section as time passes, also offline. Omits empty sections. */
export function groupHostedWalks(walks: WalkSummary[], now: Date): HostedWalkSection[] {
  // A walk that ends between the requests of two pages is in both.
  const uniqueWalks = [...new Map(walks.map((walk) => [walk.id, walk])).values()];
  return SECTIONS.map(({ title, phases }) => ({
    key: title,
    title,
    data: uniqueWalks.filter((walk) => phases.includes(getWalkPhase(walk, now))),
  })).filter((section) => section.data.length > 0);
}

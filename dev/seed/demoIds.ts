import { createHash } from 'node:crypto';
import type { DemoWalkKey } from './demoWalks.ts';

/** A fixed id per demo walk, by which a later run of the seed recognizes its own rows. */
export function getDemoWalkId(walkKey: DemoWalkKey): string {
  return `5eed0000-0000-4000-8000-${createHash('sha256').update(walkKey).digest('hex').slice(0, 12)}`;
}

import { join } from 'node:path';
import type { ServiceContext } from '../../backend/src/context.ts';
import type { DemoAccountKey } from './demoAccounts.ts';

export const IMAGE_DIRECTORY = join(import.meta.dirname, 'images');

export type DemoUserIds = Record<DemoAccountKey, string>;

export interface SeedContext extends ServiceContext {
  userIds: DemoUserIds;
  now: Date;
}

export function getDemoImagePath(imageName: string): string {
  return join(IMAGE_DIRECTORY, `${imageName}.jpg`);
}

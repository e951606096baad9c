import AsyncStorage from '@react-native-async-storage/async-storage';
import type { MilestoneKey, OwnMilestone } from '@sidelight/contracts';
import { invalidateOwnMilestones, markMilestonesSeen } from '../api/milestones.ts';
import { ignoreError } from '../api/requestError.ts';
import { getSessionToken } from '../stores/sessionStore.ts';
import type { FeatureService } from './featureService.ts';

const CELEBRATED_STORAGE_KEY = 'celebratedMilestones';

export const milestoneService: FeatureService = {
  start(socket) {
    socket.on('milestone:awarded', () => void invalidateOwnMilestones());
  },
  clearUserData: () => AsyncStorage.removeItem(CELEBRATED_STORAGE_KEY),
};

/**
 * Marks every unseen award as seen and returns the highest one that this phone has not celebrated. The phone keeps its
 * own record, so a failed request repeats no celebration; the next call sends the request again.
 */
export async function claimCelebration(milestones: OwnMilestone[]): Promise<OwnMilestone | undefined> {
  const unseenAwards = milestones.filter(({ isEarned, seen }) => isEarned && !seen);
  if (unseenAwards.length === 0) return undefined;

  const celebratedKeys = JSON.parse((await AsyncStorage.getItem(CELEBRATED_STORAGE_KEY)) ?? '[]') as MilestoneKey[];
  // The user can sign out during the read.
  if (getSessionToken() === null) return undefined;

  const newAwards = unseenAwards.filter(({ key }) => !celebratedKeys.includes(key));
  const newKeys = newAwards.map(({ key }) => key);
  await AsyncStorage.setItem(CELEBRATED_STORAGE_KEY, JSON.stringify([...celebratedKeys, ...newKeys]));
  markMilestonesSeen(unseenAwards.map(({ key }) => key)).catch(ignoreError);
  return newAwards.at(-1);
}

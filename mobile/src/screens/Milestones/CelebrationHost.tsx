import type { OwnMilestone } from '@sidelight/contracts';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useOwnMilestones } from '../../api/milestones.ts';
import { useIsAppActive } from '../../hooks/useIsAppActive.ts';
import { claimCelebration } from '../../services/milestone.service.ts';
import { Celebration } from './Celebration.tsx';

export function CelebrationHost(): ReactElement | null {
  const [milestone, setMilestone] = useState<OwnMilestone | null>(null);
  const { data, dataUpdatedAt } = useOwnMilestones();
  const isAppActive = useIsAppActive();

  // `dataUpdatedAt` runs this after every fetch, which retries marking the awards as seen.
  useEffect(() => {
    // Location sharing keeps the app running on a locked phone, and can launch it there without an `AppState` event.
    if (!data || !isAppActive || AppState.currentState === 'background') return;
    void claimCelebration(data.items).then((award) => award && setMilestone(award));
  }, [data, dataUpdatedAt, isAppActive]);

  return milestone && <Celebration key={milestone.key} milestone={milestone} onClose={() => setMilestone(null)} />;
}
